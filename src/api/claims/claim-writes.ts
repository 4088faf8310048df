import { t } from 'i18next';
import type { OperationName } from '../../i18n/en';
import { formatMoney } from '../../i18n/format-numbers';
import type { FileInfo } from '../files/file-info';
import { buildRequest, type Schemas } from '../request';
import type { DomainScope } from '../scope';
import type { Write } from '../writes';
import type { Claim } from './claim-queries';

export type ClaimFields = Pick<
  Claim,
  'date' | 'category' | 'amount' | 'currency' | 'description' | 'receipts' | 'bookingId'
>;
type ClaimDecision = 'approve' | 'reject';

const CLAIM_PATH = '/domains/{domainId}/claims/{claimId}';
const OWNER_PERMISSIONS: Claim['permissions'] = {
  canEdit: true,
  canReview: false,
  canMarkPaid: false,
};

export function getClaimFields(claim: Claim): ClaimFields {
  const { date, category, amount, currency, description, receipts, bookingId } = claim;
  return { date, category, amount, currency, description, receipts, bookingId };
}

function getClaimPath(claim: Claim): { domainId: string; claimId: string } {
  return { domainId: claim.domainId, claimId: claim.id };
}

function getStorageKey(receipt: FileInfo): string {
  return receipt.storageKey;
}

function formatWriteTitle({ description, amount, currency }: ClaimFields): string {
  return t('claims.summary', { description, amount: formatMoney(amount, currency) });
}

/** The uploads and the trip that must reach the server before a request with `fields`. */
function getPrerequisites(
  fields: Partial<ClaimFields>,
): Pick<Write<Claim>, 'files' | 'referencedIds'> {
  return { files: fields.receipts, referencedIds: fields.bookingId ? [fields.bookingId] : [] };
}

function buildChangesBody({
  receipts,
  ...fields
}: Partial<ClaimFields>): Schemas['UpdateClaimInput'] {
  return { ...fields, receiptKeys: receipts?.map(getStorageKey) };
}

/** A status change is sent only if the claim's earlier writes succeed. */
function buildStatusWrite(
  op: OperationName,
  claim: Claim,
  patch: Partial<Claim>,
  request: Write<Claim>['request'],
): Write<Claim> {
  return {
    op,
    effect: 'update',
    title: formatWriteTitle({ ...claim, ...patch }),
    record: claim,
    patch: { ...patch, updatedAt: new Date().toISOString() },
    request,
    requiresEarlierWrites: true,
  };
}

export function buildClaimCreate(
  { domainId, userId }: DomainScope,
  { isSubmitted, ...input }: ClaimFields & { id: string; isSubmitted: boolean },
): Write<Claim> {
  const { receipts, ...fields } = input;
  const receiptKeys = receipts.map(getStorageKey);
  const now = new Date().toISOString();
  return {
    ...getPrerequisites(input),
    op: 'claim.create',
    effect: 'create',
    title: formatWriteTitle(input),
    subtitle: t('claims.receiptCount', { count: receipts.length }),
    record: {
      ...input,
      domainId,
      userId,
      receiptKeys,
      status: isSubmitted ? 'submitted' : 'draft',
      hasReviewer: true,
      withdrawals: [],
      submittedAt: isSubmitted ? now : null,
      reviewerId: null,
      reviewNote: null,
      reviewedAt: null,
      paidBy: null,
      paidAt: null,
      createdAt: now,
      updatedAt: now,
      permissions: OWNER_PERMISSIONS,
    },
    request: buildRequest('post', '/domains/{domainId}/claims', {
      path: { domainId },
      body: { ...fields, receiptKeys, isSubmitted },
    }),
    supersededOps: ['claim.update', 'claim.submit', 'claim.withdraw'],
  };
}

export function buildClaimUpdate(claim: Claim, changes: Partial<ClaimFields>): Write<Claim> {
  return {
    ...getPrerequisites(changes),
    op: 'claim.update',
    effect: 'update',
    title: formatWriteTitle({ ...claim, ...changes }),
    record: claim,
    patch: changes,
    request: buildRequest('patch', CLAIM_PATH, {
      path: getClaimPath(claim),
      body: buildChangesBody(changes),
    }),
  };
}

/** The server applies `changes` and submits the claim in one transaction. */
export function buildClaimSubmit(claim: Claim, changes: Partial<ClaimFields> = {}): Write<Claim> {
  const write = buildStatusWrite(
    'claim.submit',
    claim,
    { ...changes, status: 'submitted', submittedAt: new Date().toISOString() },
    buildRequest('post', `${CLAIM_PATH}/submit`, {
      path: getClaimPath(claim),
      body: buildChangesBody(changes),
    }),
  );
  return { ...write, ...getPrerequisites(changes) };
}

export function buildClaimWithdraw(claim: Claim): Write<Claim> {
  const withdrawnAt = new Date().toISOString();
  const withdrawal = { submittedAt: claim.submittedAt ?? withdrawnAt, withdrawnAt };
  return buildStatusWrite(
    'claim.withdraw',
    claim,
    { status: 'draft', submittedAt: null, withdrawals: [...claim.withdrawals, withdrawal] },
    buildRequest('post', `${CLAIM_PATH}/withdraw`, { path: getClaimPath(claim) }),
  );
}

export function buildClaimDecision(
  { userId }: DomainScope,
  claim: Claim,
  decision: ClaimDecision,
  note: string,
): Write<Claim> {
  const { submittedAt } = claim;
  if (submittedAt === null) {
    throw new Error(`Claim ${claim.id} has no submittedAt, so it cannot be decided`);
  }
  const reviewNote = note || null;
  return buildStatusWrite(
    `claim.${decision}`,
    claim,
    {
      status: decision === 'approve' ? 'approved' : 'rejected',
      reviewerId: userId,
      reviewNote,
      reviewedAt: new Date().toISOString(),
    },
    buildRequest('post', `${CLAIM_PATH}/${decision}`, {
      path: getClaimPath(claim),
      body: { submittedAt, reviewNote },
    }),
  );
}

export function buildClaimMarkPaid({ userId }: DomainScope, claim: Claim): Write<Claim> {
  return buildStatusWrite(
    'claim.markPaid',
    claim,
    { status: 'paid', paidBy: userId, paidAt: new Date().toISOString() },
    buildRequest('post', `${CLAIM_PATH}/mark-paid`, { path: getClaimPath(claim) }),
  );
}

export function buildClaimDelete(claim: Claim): Write<Claim> {
  return {
    op: 'claim.delete',
    effect: 'delete',
    title: formatWriteTitle(claim),
    record: claim,
    request: buildRequest('delete', CLAIM_PATH, { path: getClaimPath(claim) }),
  };
}
