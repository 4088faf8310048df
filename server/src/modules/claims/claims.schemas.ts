import { z } from 'zod';
import { CLAIM_CATEGORIES, CLAIM_STATUSES } from '../../database/models/claim.js';
import { amountSchema } from '../../http/money.js';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  createIdListSchema,
  currencySchema,
  dateSchema,
  domainParamsSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  longTextSchema,
  searchTextSchema,
} from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';
import { fileInfoSchema } from '../files/files.schemas.js';

const categorySchema = z.enum(CLAIM_CATEGORIES);
const statusSchema = z.enum(CLAIM_STATUSES);
const filterSchema = z.enum(['mine', 'open', 'closed', 'review', 'payable', 'decided']).meta({
  description:
    "`mine`: the caller's claims, which are `closed` once paid or rejected and `open` until then. " +
    "`review`: waiting for the caller's decision. `payable`: approved and unpaid. " +
    '`decided`: the approved, paid and rejected claims of the people whom the caller reviews.',
});

export const claimParamsSchema = domainParamsSchema.extend({ claimId: idSchema });

export const claimSchema = z
  .object({
    id: z.uuid(),
    domainId: z.uuid(),
    userId: z.uuid(),
    date: z.iso.date(),
    category: categorySchema,
    amount: z.string(),
    currency: z.string(),
    description: z.string(),
    receiptKeys: z.array(z.string()),
    receipts: z.array(fileInfoSchema),
    bookingId: z.uuid().nullable(),
    status: statusSchema,
    hasReviewer: z.boolean().meta({ description: 'Whether anyone can review the owner.' }),
    withdrawals: z.array(
      z.object({ submittedAt: z.iso.datetime(), withdrawnAt: z.iso.datetime() }),
    ),
    submittedAt: instantSchema.nullable(),
    reviewerId: z.uuid().nullable(),
    reviewNote: z.string().nullable(),
    reviewedAt: instantSchema.nullable(),
    paidBy: z.uuid().nullable(),
    paidAt: instantSchema.nullable(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    permissions: z.object({
      canEdit: z.boolean(),
      canReview: z.boolean(),
      canMarkPaid: z.boolean(),
    }),
  })
  .meta({ id: 'Claim' });

export const listClaimsQuerySchema = pageQuerySchema.extend({
  filter: filterSchema.optional(),
  status: statusSchema.optional(),
  q: searchTextSchema.optional(),
});

export const claimTotalsQuerySchema = z.object({ filter: filterSchema.default('mine') });

const currencyTotalSchema = z
  .object({ currency: z.string(), amount: z.string(), claimCount: z.int() })
  .meta({ id: 'CurrencyTotal' });

export const claimTotalsSchema = z
  .object({
    awaitingApproval: z.array(currencyTotalSchema),
    awaitingPayment: z.array(currencyTotalSchema),
  })
  .meta({ id: 'ClaimTotals' });

const receiptKeysSchema = createIdListSchema(LIMITS.attachmentCount);

const editableFieldsSchema = z.object({
  date: dateSchema,
  category: categorySchema,
  amount: amountSchema.refine(
    (amount) => Number(amount) > 0 && Number(amount) <= LIMITS.claimAmount,
    `Expected more than 0 and at most ${LIMITS.claimAmount}`,
  ),
  currency: currencySchema,
  description: longTextSchema.min(1),
  receiptKeys: receiptKeysSchema,
  bookingId: idSchema.nullish(),
});

export const createClaimSchema = editableFieldsSchema
  .extend({
    id: idSchema.optional(),
    receiptKeys: receiptKeysSchema.default([]),
    isSubmitted: z
      .boolean()
      .default(false)
      .meta({ description: 'Submits the new claim in the same transaction.' }),
  })
  .meta({ id: 'CreateClaimInput' });

export const updateClaimSchema = editableFieldsSchema.partial().meta({ id: 'UpdateClaimInput' });

export const claimDecisionSchema = z
  .object({
    submittedAt: instantInputSchema.meta({ description: 'The value that the reviewer saw.' }),
    reviewNote: longTextSchema.nullish(),
  })
  .meta({ id: 'ClaimDecisionInput' });

export type ClaimResponse = z.infer<typeof claimSchema>;
export type ClaimFilter = z.infer<typeof filterSchema>;
export type ClaimTotals = z.infer<typeof claimTotalsSchema>;
export type ListClaimsQuery = z.infer<typeof listClaimsQuerySchema>;
export type CreateClaimInput = z.infer<typeof createClaimSchema>;
export type UpdateClaimInput = z.infer<typeof updateClaimSchema>;
export type ClaimDecisionInput = z.infer<typeof claimDecisionSchema>;
