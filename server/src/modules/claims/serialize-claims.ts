import type { ClaimRow } from '../../database/models/claim.js';
import type { CallerMembership } from '../../http/authentication.js';
import { findReviewerIds } from '../members/reviewers.js';
import { getClaimPermissions } from './claims.policy.js';
import type { ClaimResponse } from './claims.schemas.js';

/** Runs one query, and returns a function that serializes any claim visible to the caller. */
async function createSerializer(
  membership: CallerMembership,
): Promise<(claim: ClaimRow) => ClaimResponse> {
  const callerReviewerIds = await findReviewerIds(membership.domainId, membership.userId);
  return (claim) => {
    const permissions = getClaimPermissions(membership, claim);
    return {
      ...claim,
      receiptKeys: claim.receipts.map((receipt) => receipt.storageKey),
      hasReviewer: permissions.canReview || callerReviewerIds.length > 0,
      permissions,
    };
  };
}

/** Serializes plain rows from the caller's visibility scope, with one query for any number of them. */
export async function serializeClaims(
  membership: CallerMembership,
  claims: ClaimRow[],
): Promise<ClaimResponse[]> {
  return claims.map(await createSerializer(membership));
}

export async function serializeClaim(
  membership: CallerMembership,
  claim: ClaimRow,
): Promise<ClaimResponse> {
  const serializeRow = await createSerializer(membership);
  return serializeRow(claim);
}
