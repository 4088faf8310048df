import { literal, Op, type WhereOptions } from 'sequelize';
import { Claim, type ClaimRow } from '../../database/models/claim.js';
import type { CallerMembership } from '../../http/authentication.js';
import { isAdmin, isManagerOrAdmin } from '../domains/domains.policy.js';
import { buildRevieweeIdsSql } from '../members/reviewers.js';
import type { ClaimResponse } from './claims.schemas.js';

/** The claims, other than drafts, of the people whom the caller reviews. */
export function buildRevieweeScope(membership: CallerMembership): WhereOptions<ClaimRow> {
  // EXISTS instead of IN: for a single claim, PostgreSQL then evaluates the view for one owner.
  // IS TRUE prevents a join, which would sort every matching claim instead of stopping at a full page.
  const isReviewee = literal(
    `EXISTS (SELECT FROM ${buildRevieweeIdsSql(membership)} AS reviewee WHERE reviewee.user_id = "Claim".user_id) IS TRUE`,
  );
  return { domainId: membership.domainId, status: { [Op.ne]: 'draft' }, [Op.and]: isReviewee };
}

/** Every claim that the caller can read. */
export function buildClaimVisibilityScope(membership: CallerMembership): WhereOptions<ClaimRow> {
  const { domainId, userId } = membership;
  return isManagerOrAdmin(membership)
    ? { domainId, [Op.or]: [{ userId }, buildRevieweeScope(membership)] }
    : { domainId, userId };
}

/** The claims that wait for the caller's decision. */
export function buildClaimReviewCondition(membership: CallerMembership): WhereOptions<ClaimRow> {
  return { status: 'submitted', [Op.and]: buildRevieweeScope(membership) };
}

export async function canReadAnyClaim(
  membership: CallerMembership,
  claimIds: string[],
): Promise<boolean> {
  const visibleCount = await Claim.count({
    where: { id: claimIds, [Op.and]: buildClaimVisibilityScope(membership) },
  });
  return visibleCount > 0;
}

/** `claim` must be in the caller's visibility scope, so the caller is its owner or a reviewer. */
export function getClaimPermissions(
  membership: CallerMembership,
  claim: ClaimRow,
): ClaimResponse['permissions'] {
  const isOwner = claim.userId === membership.userId;
  return { canEdit: isOwner, canReview: !isOwner, canMarkPaid: isAdmin(membership) };
}
