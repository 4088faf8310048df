import { col, fn, Op, type WhereOptions } from 'sequelize';
import { Claim, type ClaimRow, type ClaimStatus } from '../../database/models/claim.js';
import { buildSearchCondition } from '../../database/text-search.js';
import type { CallerMembership } from '../../http/authentication.js';
import { findPage, NEWEST_FIRST, type Page, type PageOrder } from '../../http/pagination.js';
import { idSchema, instantInputSchema } from '../../http/schemas.js';
import {
  buildClaimReviewCondition,
  buildClaimVisibilityScope,
  buildRevieweeScope,
} from './claims.policy.js';
import type { ClaimFilter, ClaimResponse, ClaimTotals, ListClaimsQuery } from './claims.schemas.js';
import { serializeClaims } from './serialize-claims.js';

const SUBMISSION_ORDER: PageOrder = {
  direction: 'ASC',
  keys: { submittedAt: instantInputSchema, id: idSchema },
};
const LAST_UPDATED_FIRST: PageOrder = {
  direction: 'DESC',
  keys: { updatedAt: instantInputSchema, id: idSchema },
};

interface ClaimSelection {
  scope: WhereOptions<ClaimRow>;
  order: PageOrder;
}

function buildSelection(membership: CallerMembership, filter?: ClaimFilter): ClaimSelection {
  const { domainId, userId } = membership;
  switch (filter) {
    case 'mine':
      return { scope: { domainId, userId }, order: NEWEST_FIRST };
    case 'open':
      return {
        scope: { domainId, userId, status: ['draft', 'submitted', 'approved'] },
        order: NEWEST_FIRST,
      };
    case 'closed':
      return {
        scope: { domainId, userId, status: ['rejected', 'paid'] },
        order: LAST_UPDATED_FIRST,
      };
    case 'review':
      return { scope: buildClaimReviewCondition(membership), order: SUBMISSION_ORDER };
    case 'payable':
      return {
        scope: { status: 'approved', [Op.and]: buildClaimVisibilityScope(membership) },
        order: SUBMISSION_ORDER,
      };
    case 'decided':
      return {
        scope: { reviewedAt: { [Op.ne]: null }, [Op.and]: buildRevieweeScope(membership) },
        order: LAST_UPDATED_FIRST,
      };
    case undefined:
      return { scope: buildClaimVisibilityScope(membership), order: NEWEST_FIRST };
  }
}

export async function listClaims(
  membership: CallerMembership,
  query: ListClaimsQuery,
): Promise<Page<ClaimResponse>> {
  const { scope, order } = buildSelection(membership, query.filter);
  const where = {
    ...(query.status && { status: query.status }),
    [Op.and]: [scope, buildSearchCondition(query.q)],
  };
  const { items, nextCursor } = await findPage(Claim, { where, order, page: query });
  return { items: await serializeClaims(membership, items), nextCursor };
}

/** Sums the submitted and the approved claims of the list `filter`, per currency. */
export async function getClaimTotals(
  membership: CallerMembership,
  filter: ClaimFilter,
): Promise<ClaimTotals> {
  const groups = await Claim.findAll({
    attributes: [
      'status',
      'currency',
      [fn('sum', col('amount')), 'amount'],
      [fn('count', col('id')), 'claimCount'],
    ],
    where: {
      status: ['submitted', 'approved'],
      [Op.and]: buildSelection(membership, filter).scope,
    },
    group: ['status', 'currency'],
    order: ['currency'],
  });
  const getTotals = (status: ClaimStatus): ClaimTotals['awaitingApproval'] =>
    groups
      .filter((group) => group.status === status)
      .map((group) => ({
        currency: group.currency,
        amount: group.amount,
        claimCount: Number(group.get('claimCount')),
      }));
  return { awaitingApproval: getTotals('submitted'), awaitingPayment: getTotals('approved') };
}
