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

const MAX_AMOUNT = 100_000;

/** `amount` is the typed text. */
export type ClaimFormValues = Omit<ClaimFields, 'category'> & {
  category: Claim['category'] | null;
};

function createFieldsSchema(currency: string, isDraft: boolean): z.ZodType<ClaimFields> {
  return z.object({
    amount: createAmountSchema(currency).refine(
      (amount) => Number(amount) <= MAX_AMOUNT,
      t('claims.form.amountTooLarge', { limit: formatMoney(String(MAX_AMOUNT), currency) }),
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

export function createClaimFormSchema({
  isDraft,
}: {
  isDraft: boolean;
}): z.ZodType<ClaimFields, ClaimFormValues> {
  // The fields' schema is built from the values, because the amount's rules depend on the currency.
  return z.custom<ClaimFormValues>().transform((values, context) => {
    const result = createFieldsSchema(values.currency, isDraft).safeParse(values);
    for (const { path, message } of result.error?.issues ?? []) {
      context.addIssue({ code: 'custom', path, message });
    }
    return result.data ?? z.NEVER;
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
