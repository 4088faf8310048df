import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildClaimInput,
  createClaimParties,
  createDraftClaim,
  createSubmittedClaim,
  sendDecision,
  uploadReceipt,
} from '../factories/claims.js';
import { uploadFile } from '../factories/files.js';
import { createMember } from '../factories/members.js';

describe('creating a claim', () => {
  it('stores a draft of the caller', async () => {
    const owner = await createMember();

    const response = await owner.client.post('/claims', buildClaimInput());

    expect(response.body).toMatchObject({
      ...buildClaimInput(),
      userId: owner.userId,
      status: 'draft',
      receiptKeys: [],
    });
  });

  it.each([
    ['0.01', '0.01'],
    ['12.5', '12.50'],
    ['100000', '100000.00'],
  ])('stores the amount %s as %s', async (amount, expectedAmount) => {
    const claim = await createDraftClaim(await createMember(), { amount });

    expect(claim.amount).toBe(expectedAmount);
  });

  it.each([
    ['amount', { amount: '0.00' }],
    ['amount', { amount: '-5' }],
    ['amount', { amount: '100000.01' }],
    ['amount', { amount: 12.5 }],
    ['amount', { amount: '12.345', currency: 'KWD' }],
    ['currency', { currency: 'EURO' }],
    ['date', { date: '2027-02-30' }],
    ['category', { category: 'gifts' }],
    ['description', { description: '  ' }],
    ['receiptKeys', { receiptKeys: Array.from({ length: 21 }, () => randomUUID()) }],
  ])('names the invalid field %s (case %#)', async (expectedPath, fields) => {
    const owner = await createMember();

    const response = await owner.client.post('/claims', buildClaimInput(fields));

    expect(response.status).toBe(422);
    expect(response.body.details.fields[0].path).toBe(expectedPath);
  });

  it('refuses a fraction of a currency that has none', async () => {
    const owner = await createMember();

    const response = await owner.client.post('/claims', buildClaimInput({ currency: 'JPY' }));

    expect(response.body.code).toBe('amount_not_whole');
  });

  it("refuses someone else's upload as a receipt", async () => {
    const { owner, colleague } = await createClaimParties();
    const receiptKeys = [await uploadReceipt(colleague)];

    const response = await owner.client.post('/claims', buildClaimInput({ receiptKeys }));

    expect(response.body.code).toBe('file_unknown');
  });

  it('refuses a receipt that is neither a photo nor a PDF', async () => {
    const owner = await createMember();
    const receiptKeys = [
      await uploadFile(owner, { name: 'note.txt', content: Buffer.from('Text') }),
    ];

    const response = await owner.client.post('/claims', buildClaimInput({ receiptKeys }));

    expect(response.body.code).toBe('file_type_unsupported');
  });

  it('refuses the id of an existing claim', async () => {
    const { owner, colleague } = await createClaimParties();
    const { id } = await createDraftClaim(owner);

    const response = await colleague.client.post('/claims', buildClaimInput({ id }));

    expect(response.body.code).toBe('id_conflict');
  });

  it('accepts the receipts of a rejected claim for its revision', async () => {
    const { owner, manager } = await createClaimParties();
    const claim = await createSubmittedClaim(owner);
    await sendDecision(manager, claim, 'reject', 'Wrong amount');

    const revision = await createDraftClaim(owner, { receiptKeys: claim.receiptKeys });

    expect(revision.receipts).toEqual(claim.receipts);
  });
});

describe('changing a claim', () => {
  it('keeps the fields that an edit leaves out', async () => {
    const owner = await createMember();
    const { id, receiptKeys } = await createDraftClaim(owner);

    const response = await owner.client.patch(`/claims/${id}`, { amount: '12' });

    expect(response.body).toMatchObject({ amount: '12.00', date: '2027-03-01', receiptKeys });
  });

  it('checks the stored amount against a new currency', async () => {
    const owner = await createMember();
    const claim = await createDraftClaim(owner, { amount: '42.80' });

    const response = await owner.client.patch(`/claims/${claim.id}`, { currency: 'JPY' });

    expect(response.body.code).toBe('amount_not_whole');
  });

  it('deletes a draft', async () => {
    const owner = await createMember();
    const claim = await createDraftClaim(owner);

    await owner.client.delete(`/claims/${claim.id}`);

    expect((await owner.client.get(`/claims/${claim.id}`)).status).toBe(404);
  });

  it.each([
    ['patch', ''],
    ['delete', ''],
    ['post', '/submit'],
  ])('refuses %s %s on a submitted claim', async (method, suffix) => {
    const owner = await createMember();
    const claim = await createSubmittedClaim(owner);

    const response = await owner.client[method](`/claims/${claim.id}${suffix}`);

    expect(response.status).toBe(422);
    expect(response.body.code).toBe('invalid_transition');
  });

  it.each([
    ['patch', ''],
    ['delete', ''],
    ['post', '/submit'],
    ['post', '/withdraw'],
  ])("forbids an admin to %s %s someone else's claim", async (method, suffix) => {
    const { owner, admin } = await createClaimParties();
    const claim = await createSubmittedClaim(owner);

    const response = await admin.client[method](`/claims/${claim.id}${suffix}`);

    expect(response.status).toBe(403);
  });
});

describe('submitting a claim', () => {
  it('requires a receipt', async () => {
    const owner = await createMember();
    const claim = await createDraftClaim(owner, { receiptKeys: [] });

    const response = await owner.client.post(`/claims/${claim.id}/submit`);

    expect(response.status).toBe(422);
    expect(response.body.code).toBe('receipt_required');
  });

  it('stores nothing when a new claim is submitted without a receipt', async () => {
    const owner = await createMember();

    await owner.client.post('/claims', buildClaimInput({ isSubmitted: true })).expect(422);

    expect((await owner.client.get('/claims')).body.items).toEqual([]);
  });

  it('applies the final changes with the submission', async () => {
    const owner = await createMember();
    const claim = await createDraftClaim(owner);

    const response = await owner.client.post(`/claims/${claim.id}/submit`, { amount: '12' });

    expect(response.body).toMatchObject({ status: 'submitted', amount: '12.00' });
  });

  it('reports that a sole admin has no reviewer', async () => {
    const claim = await createSubmittedClaim(await createMember({ role: 'admin' }));

    expect(claim).toMatchObject({ status: 'submitted', hasReviewer: false });
  });

  it('records a withdrawal and returns the claim to draft', async () => {
    const owner = await createMember();
    const { id, submittedAt } = await createSubmittedClaim(owner);

    const response = await owner.client.post(`/claims/${id}/withdraw`);

    expect(response.body).toMatchObject({
      status: 'draft',
      submittedAt: null,
      withdrawals: [{ submittedAt }],
    });
  });
});
