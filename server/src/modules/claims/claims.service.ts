import { Op, Transaction, type FindOptions } from 'sequelize';
import { Booking } from '../../database/models/booking.js';
import { Claim, type ClaimStatus } from '../../database/models/claim.js';
import type { FileInfo } from '../../database/models/stored-file.js';
import type { CallerMembership } from '../../http/authentication.js';
import {
  ApiError,
  assertAllowed,
  createTransitionError,
  requireRecord,
} from '../../http/errors.js';
import { assertCurrencyPrecision } from '../../http/money.js';
import { detachFiles, replaceReceipts } from '../files/file-references.js';
import { dismissNotifications } from '../notifications/dismiss-notifications.js';
import { notifyReviewers } from './claim-notifications.js';
import { buildClaimVisibilityScope, getClaimPermissions } from './claims.policy.js';
import type { ClaimResponse, CreateClaimInput, UpdateClaimInput } from './claims.schemas.js';
import { serializeClaim } from './serialize-claims.js';

const RETAINED_WITHDRAWAL_COUNT = 20;

async function findClaim(
  membership: CallerMembership,
  claimId: string,
  options: FindOptions,
): Promise<Claim> {
  const where = { id: claimId, [Op.and]: buildClaimVisibilityScope(membership) };
  return requireRecord(await Claim.findOne({ ...options, where }), `Claim ${claimId}`);
}

export function findClaimForUpdate(membership: CallerMembership, claimId: string): Promise<Claim> {
  return findClaim(membership, claimId, { lock: Transaction.LOCK.UPDATE });
}

export function assertClaimStatus(claim: Claim, expectedStatus: ClaimStatus): void {
  if (claim.status !== expectedStatus) {
    throw createTransitionError(
      `Claim ${claim.id} has the status ${claim.status}; expected ${expectedStatus}`,
    );
  }
}

async function findOwnClaimForUpdate(
  membership: CallerMembership,
  claimId: string,
  expectedStatus: ClaimStatus,
): Promise<Claim> {
  const claim = await findClaimForUpdate(membership, claimId);
  assertAllowed(getClaimPermissions(membership, claim).canEdit, `change claim ${claimId}`);
  assertClaimStatus(claim, expectedStatus);
  return claim;
}

async function requireOwnTrip(
  { domainId, userId }: CallerMembership,
  bookingId: string,
): Promise<void> {
  const tripCount = await Booking.count({
    where: { id: bookingId, domainId, userId, status: { [Op.ne]: 'cancelled' } },
  });
  if (tripCount === 0) {
    throw new ApiError(
      422,
      'trip_unknown',
      `bookingId ${bookingId} is not a trip of user ${userId} in this domain`,
    );
  }
}

function replaceClaimReceipts(
  membership: CallerMembership,
  claimId: string,
  receiptKeys: string[],
): Promise<FileInfo[]> {
  return replaceReceipts(membership, { recordType: 'claim', recordId: claimId }, receiptKeys);
}

async function saveDraftChanges(
  membership: CallerMembership,
  claim: Claim,
  { receiptKeys, ...fields }: UpdateClaimInput,
): Promise<void> {
  if (fields.bookingId && fields.bookingId !== claim.bookingId) {
    await requireOwnTrip(membership, fields.bookingId);
  }
  claim.set(fields);
  assertCurrencyPrecision(claim.amount, claim.currency);
  if (receiptKeys) {
    claim.set({ receipts: await replaceClaimReceipts(membership, claim.id, receiptKeys) });
  }
  // `returning` reads the amount back with two decimals.
  await claim.save({ returning: true });
}

async function submitDraft(membership: CallerMembership, claim: Claim): Promise<void> {
  if (claim.receipts.length === 0) {
    throw new ApiError(422, 'receipt_required', `Claim ${claim.id} has no receipt`);
  }
  await claim.update({ status: 'submitted', submittedAt: new Date() });
  await notifyReviewers(membership, claim);
}

export async function getClaim(
  membership: CallerMembership,
  claimId: string,
): Promise<ClaimResponse> {
  return serializeClaim(membership, await findClaim(membership, claimId, { raw: true }));
}

export async function createClaim(
  membership: CallerMembership,
  input: CreateClaimInput,
): Promise<ClaimResponse> {
  const { receiptKeys, isSubmitted, ...fields } = input;
  assertCurrencyPrecision(fields.amount, fields.currency);
  if (fields.bookingId) {
    await requireOwnTrip(membership, fields.bookingId);
  }

  const claim = await Claim.create({
    ...fields,
    domainId: membership.domainId,
    userId: membership.userId,
    status: 'draft',
  });
  await claim.update({ receipts: await replaceClaimReceipts(membership, claim.id, receiptKeys) });
  if (isSubmitted) {
    await submitDraft(membership, claim);
  }
  return serializeClaim(membership, claim.get());
}

export async function updateClaim(
  membership: CallerMembership,
  claimId: string,
  changes: UpdateClaimInput,
): Promise<ClaimResponse> {
  const claim = await findOwnClaimForUpdate(membership, claimId, 'draft');

  await saveDraftChanges(membership, claim, changes);
  return serializeClaim(membership, claim.get());
}

/** Applies the final `changes` and submits the claim, or does neither. */
export async function submitClaim(
  membership: CallerMembership,
  claimId: string,
  changes: UpdateClaimInput,
): Promise<ClaimResponse> {
  const claim = await findOwnClaimForUpdate(membership, claimId, 'draft');

  await saveDraftChanges(membership, claim, changes);
  await submitDraft(membership, claim);
  return serializeClaim(membership, claim.get());
}

export async function withdrawClaim(
  membership: CallerMembership,
  claimId: string,
): Promise<ClaimResponse> {
  const claim = await findOwnClaimForUpdate(membership, claimId, 'submitted');
  const withdrawal = {
    submittedAt: requireRecord(claim.submittedAt, `Submission of claim ${claimId}`).toISOString(),
    withdrawnAt: new Date().toISOString(),
  };

  await claim.update({
    status: 'draft',
    submittedAt: null,
    withdrawals: [...claim.withdrawals, withdrawal].slice(-RETAINED_WITHDRAWAL_COUNT),
  });
  await dismissNotifications('claim', claimId);
  return serializeClaim(membership, claim.get());
}

export async function deleteClaim(membership: CallerMembership, claimId: string): Promise<void> {
  const claim = await findOwnClaimForUpdate(membership, claimId, 'draft');

  await detachFiles({ recordType: 'claim', recordId: claimId });
  await claim.destroy();
}
