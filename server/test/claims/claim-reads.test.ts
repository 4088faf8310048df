import { beforeAll, describe, expect, it } from 'vitest';
import {
  createApprovedClaim,
  createClaimParties,
  createDraftClaim,
  createSubmittedClaim,
  sendDecision,
} from '../factories/claims.js';
import { downloadFile } from '../factories/files.js';
import { createMember } from '../factories/members.js';

describe.each([
  ['a draft', 'owner', 200, createDraftClaim],
  ['a draft', 'manager', 404, createDraftClaim],
  ['a draft', 'admin', 404, createDraftClaim],
  ['a submitted claim', 'manager', 200, createSubmittedClaim],
  ['a submitted claim', 'admin', 200, createSubmittedClaim],
  ['a submitted claim', 'otherManager', 404, createSubmittedClaim],
  ['a submitted claim', 'colleague', 404, createSubmittedClaim],
])('%s, read by the %s, answers %i', (_description, name, expectedStatus, createClaim) => {
  it('for the record', async () => {
    const parties = await createClaimParties();
    const claim = await createClaim(parties.owner);

    expect((await parties[name].client.get(`/claims/${claim.id}`)).status).toBe(expectedStatus);
  });

  it('for its receipt', async () => {
    const parties = await createClaimParties();
    const claim = await createClaim(parties.owner);

    expect((await downloadFile(parties[name], claim.receiptKeys[0])).status).toBe(expectedStatus);
  });
});

it("hides a claim from another domain's admin", async () => {
  const claim = await createSubmittedClaim(await createMember());
  const otherAdmin = await createMember({ role: 'admin' });

  expect((await otherAdmin.client.get(`/claims/${claim.id}`)).status).toBe(404);
});

describe('claim lists', () => {
  let parties;

  async function listDescriptions(name, query) {
    const response = await parties[name].client.get(`/claims?${query}`);
    return response.body.items.map((claim) => claim.description);
  }

  beforeAll(async () => {
    parties = await createClaimParties();
    const { owner, manager } = parties;
    await createDraftClaim(owner, { description: 'Draft café' });
    await createSubmittedClaim(owner, { description: 'Submitted café' });
    await createApprovedClaim(owner, manager, { description: 'Approved' });
    await sendDecision(
      manager,
      await createSubmittedClaim(owner, { description: 'Rejected' }),
      'reject',
      'Private',
    );
    await createSubmittedClaim(manager, { description: 'By the manager' });
  });

  it.each([
    ['owner', 'filter=open', ['Approved', 'Submitted café', 'Draft café']],
    ['owner', 'filter=closed', ['Rejected']],
    ['owner', 'filter=review', []],
    ['owner', 'status=draft', ['Draft café']],
    ['manager', 'filter=mine', ['By the manager']],
    ['manager', 'filter=review', ['Submitted café']],
    ['manager', 'filter=decided', ['Rejected', 'Approved']],
    ['manager', 'q=CAFE', ['Submitted café']],
    ['admin', 'filter=review', ['Submitted café', 'By the manager']],
    ['admin', 'filter=payable', ['Approved']],
    ['admin', 'status=draft', []],
    ['otherManager', '', ['By the manager']],
    ['colleague', '', []],
    ['colleague', 'filter=payable', []],
  ])('the %s, with "%s", gets %j', async (name, query, expectedDescriptions) => {
    expect(await listDescriptions(name, query)).toEqual(expectedDescriptions);
  });

  it.each([
    ['review', ['By the manager']],
    ['decided', ['Approved']],
  ])('continues the %s list from a cursor', async (filter, expectedDescriptions) => {
    const { body } = await parties.admin.client.get(`/claims?filter=${filter}&limit=1`);

    expect(await listDescriptions('admin', `filter=${filter}&cursor=${body.nextCursor}`)).toEqual(
      expectedDescriptions,
    );
  });
});

describe('claim totals', () => {
  it('sums exactly, per status and currency', async () => {
    const { owner, manager } = await createClaimParties();
    await createDraftClaim(owner);
    await createSubmittedClaim(owner, { amount: '0.10' });
    await createSubmittedClaim(owner, { amount: '0.20' });
    await createSubmittedClaim(owner, { amount: '5', currency: 'GBP' });
    await createApprovedClaim(owner, manager, { amount: '7.50' });

    const response = await owner.client.get('/claim-totals');

    expect(response.body).toEqual({
      awaitingApproval: [
        { currency: 'EUR', amount: '0.30', claimCount: 2 },
        { currency: 'GBP', amount: '5.00', claimCount: 1 },
      ],
      awaitingPayment: [{ currency: 'EUR', amount: '7.50', claimCount: 1 }],
    });
  });

  it.each([
    ['admin', [{ currency: 'EUR', amount: '42.80', claimCount: 1 }]],
    ['colleague', []],
  ])('sums only the payable claims that the %s can read', async (name, expectedTotals) => {
    const parties = await createClaimParties();
    await createApprovedClaim(parties.owner, parties.manager);

    const response = await parties[name].client.get('/claim-totals?filter=payable');

    expect(response.body.awaitingPayment).toEqual(expectedTotals);
  });
});
