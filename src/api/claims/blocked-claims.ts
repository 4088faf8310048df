import type { OutboxItem } from '../../offline/outbox-item';
import { overlayPendingItems } from '../../offline/pending-overlay';
import type { Account } from '../account';
import { hasStalledCreate, queueWrite } from '../writes';
import type { Claim } from './claim-queries';
import {
  buildClaimCreate,
  buildClaimSubmit,
  buildClaimUpdate,
  getClaimFields,
} from './claim-writes';

function findRecordItems(account: Account, claimId: string): OutboxItem[] {
  return account.outbox.getItems().filter((item) => item.recordId === claimId);
}

/** Returns the claim, with its unsent writes applied, if only its trip's booking blocks them. */
export function findClaimBlockedByTrip(account: Account, claimId: string): Claim | undefined {
  const recordItems = findRecordItems(account, claimId);
  const states = recordItems.map((item) => item.state);
  // The booking is the only other record that a claim's writes depend on.
  const isBlockedByTrip = states.includes('blocked') && !states.includes('rejected');
  return isBlockedByTrip ? overlayPendingItems<Claim>([], recordItems)[0] : undefined;
}

/** Replaces the claim's blocked writes with writes that have the same result, but no trip. */
export async function queueClaimWithoutTrip(account: Account, claim: Claim): Promise<void> {
  const scope = { account, domainId: claim.domainId, userId: claim.userId };
  const fields = { ...getClaimFields(claim), bookingId: null };
  const isSubmitted = claim.status === 'submitted';
  if (hasStalledCreate(scope, claim.id)) {
    await queueWrite(scope, buildClaimCreate(scope, { ...fields, id: claim.id, isSubmitted }));
    return;
  }

  const blockedItems = findRecordItems(account, claim.id).filter(
    ({ state }) => state === 'blocked',
  );
  // The replacement is persisted first, so that an interruption loses no edit.
  await queueWrite(scope, buildClaimUpdate(claim, fields));
  await account.outbox.discardItems(blockedItems.map((item) => item.id));
  if (isSubmitted) {
    await queueWrite(scope, buildClaimSubmit(claim, fields));
  }
}
