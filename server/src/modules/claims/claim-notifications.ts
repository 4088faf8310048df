import type { Claim } from '../../database/models/claim.js';
import type { CallerMembership } from '../../http/authentication.js';
import { findReviewerIds } from '../members/reviewers.js';
import { notifyUsers } from '../notifications/notify-users.js';

function buildTitle({ description }: Claim): string {
  return description.replace(/\s+/g, ' ');
}

export async function notifyReviewers(membership: CallerMembership, claim: Claim): Promise<void> {
  await notifyUsers(membership, {
    type: 'claim_submitted',
    userIds: await findReviewerIds(claim.domainId, claim.userId),
    recordId: claim.id,
    title: buildTitle(claim),
  });
}

export function notifyOwner(
  membership: CallerMembership,
  claim: Claim,
  type: 'claim_approved' | 'claim_rejected' | 'claim_paid',
): Promise<void> {
  return notifyUsers(membership, {
    type,
    userIds: [claim.userId],
    recordId: claim.id,
    title: buildTitle(claim),
  });
}
