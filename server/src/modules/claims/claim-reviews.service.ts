import type { Claim } from '../../database/models/claim.js';
import type { CallerMembership } from '../../http/authentication.js';
import { ApiError, assertAllowed } from '../../http/errors.js';
import { notifyOwner } from './claim-notifications.js';
import { getClaimPermissions } from './claims.policy.js';
import type { ClaimDecisionInput, ClaimResponse } from './claims.schemas.js';
import { assertClaimStatus, findClaimForUpdate } from './claims.service.js';
import { serializeClaim } from './serialize-claims.js';

function assertCurrentSubmission(claim: Claim, submittedAt: Date): void {
  if (claim.status !== 'submitted' || claim.submittedAt?.getTime() !== submittedAt.getTime()) {
    throw new ApiError(
      409,
      'stale_decision',
      `Claim ${claim.id} has no undecided submission with submittedAt ${submittedAt.toISOString()}`,
    );
  }
}

export async function decideClaim(
  membership: CallerMembership,
  claimId: string,
  status: 'approved' | 'rejected',
  { submittedAt, reviewNote }: ClaimDecisionInput,
): Promise<ClaimResponse> {
  const claim = await findClaimForUpdate(membership, claimId);
  assertAllowed(getClaimPermissions(membership, claim).canReview, `review claim ${claimId}`);
  assertCurrentSubmission(claim, submittedAt);
  if (status === 'rejected' && !reviewNote) {
    throw new ApiError(422, 'comment_required', 'reviewNote is required to reject a claim');
  }

  await claim.update({
    status,
    reviewerId: membership.userId,
    reviewNote: reviewNote || null,
    reviewedAt: new Date(),
  });
  await notifyOwner(membership, claim, `claim_${status}`);
  return serializeClaim(membership, claim.get());
}

export async function markClaimPaid(
  membership: CallerMembership,
  claimId: string,
): Promise<ClaimResponse> {
  const claim = await findClaimForUpdate(membership, claimId);
  assertAllowed(
    getClaimPermissions(membership, claim).canMarkPaid,
    `mark claim ${claimId} as paid`,
  );
  assertClaimStatus(claim, 'approved');

  await claim.update({ status: 'paid', paidBy: membership.userId, paidAt: new Date() });
  await notifyOwner(membership, claim, 'claim_paid');
  return serializeClaim(membership, claim.get());
}
