import { t } from 'i18next';
import { z } from 'zod';
import { CLAIM_CATEGORIES, type Claim } from '../../api/claims/claim-queries';
import { getClaimFields, type ClaimFields } from '../../api/claims/claim-writes';
import type { FileInfo } from '../../api/files/file-info';
import type { Booking } from '../../api/fleet/booking-queries';
import { LIMITS } from '../../api/limits';
import { createAmountSchema } from '../../components/forms/number-schemas';
import { createRequiredTextSchema } from '../../components/forms/text-schemas';
import { formatIsoDate, parseDate } from '../../i18n/format-dates';
import { formatMoney, formatNumberInput } from '../../i18n/format-numbers';

/** `amount` is the typed text. */
export type ClaimFormValues = Omit<ClaimFields, 'category'> & {
  category: Claim['category'] | null;
};

/** The amount's rules depend on the currency, and only a draft may lack a receipt. */
export function createClaimFormSchema(
  { currency }: ClaimFormValues,
  { isDraft }: { isDraft: boolean },
): z.ZodType<ClaimFields> {
  return z.object({
    amount: createAmountSchema(currency).refine(
      (amount) => Number(amount) <= LIMITS.claimAmount,
      t('claims.form.amountTooLarge', { limit: formatMoney(String(LIMITS.claimAmount), currency) }),
    ),
    currency: z.string(),
    receipts: z.array(z.custom<FileInfo>()).min(isDraft ? 0 : 1, t('errors.receipt_required')),
    category: z.enum(CLAIM_CATEGORIES, t('claims.form.categoryRequired')),
    description: createRequiredTextSchema(
      LIMITS.longTextLength,
      t('claims.form.descriptionRequired'),
    ),
    date: z.string(),
    bookingId: z.string().nullable(),
  });
}

export function getNewClaimValues(currency: string): ClaimFormValues {
  return {
    amount: '',
    currency,
    receipts: [],
    category: null,
    description: '',
    date: formatIsoDate(new Date()),
    bookingId: null,
  };
}

export function getTripClaimValues(trip: Booking, currency: string): ClaimFormValues {
  return {
    ...getNewClaimValues(currency),
    category: 'travel',
    description: t('claims.trip.description', { plate: trip.vehiclePlate }),
    date: formatIsoDate(parseDate(trip.tripStartedAt ?? trip.startAt)),
    bookingId: trip.id,
  };
}

export function getClaimValues(claim: Claim): ClaimFormValues {
  return { ...getClaimFields(claim), amount: formatNumberInput(claim.amount) };
}
