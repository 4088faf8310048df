import { JPEG_CONTENT, uploadFile } from './files.js';
import { createMember, createTeam } from './members.js';

/** A domain in which `manager` and `admin` review `owner`, and `otherManager` and `colleague` don't. */
export async function createClaimParties() {
  const admin = await createMember({ role: 'admin' });
  const { domain } = admin;
  const manager = await createMember({ domain, role: 'manager' });
  const owner = await createMember({ domain });
  const colleague = await createMember({ domain });
  const otherManager = await createMember({ domain, role: 'manager' });
  await createTeam({ domain, managers: [manager], members: [owner, colleague] });
  return { admin, manager, owner, colleague, otherManager };
}

export function buildClaimInput(fields) {
  return {
    date: '2027-03-01',
    category: 'meals',
    amount: '42.80',
    currency: 'EUR',
    description: 'Lunch on site',
    ...fields,
  };
}

export function uploadReceipt(member) {
  return uploadFile(member, { name: 'receipt.jpg', content: JPEG_CONTENT });
}

export async function createDraftClaim(owner, fields) {
  const input = buildClaimInput({ receiptKeys: [await uploadReceipt(owner)], ...fields });
  return (await owner.client.post('/claims', input).expect(201)).body;
}

export function createSubmittedClaim(owner, fields) {
  return createDraftClaim(owner, { ...fields, isSubmitted: true });
}

export function sendDecision(reviewer, claim, action, reviewNote) {
  return reviewer.client.post(`/claims/${claim.id}/${action}`, {
    submittedAt: claim.submittedAt,
    reviewNote,
  });
}

export async function createApprovedClaim(owner, reviewer, fields) {
  const claim = await createSubmittedClaim(owner, fields);
  return (await sendDecision(reviewer, claim, 'approve').expect(200)).body;
}
