import { describe, expect, it } from 'vitest';
import {
  createApprovedClaim,
  createClaimParties,
  createSubmittedClaim,
  sendDecision,
} from '../factories/claims.js';
import { findNotificationTypes } from '../factories/notifications.js';

describe('deciding a claim', () => {
  it.each([
    ['approve', 'approved'],
    ['reject', 'rejected'],
  ])('%s stores the status %s with the reviewer and the note', async (action, status) => {
    const { owner, manager } = await createClaimParties();
    const claim = await createSubmittedClaim(owner);

    const response = await sendDecision(manager, claim, action, 'Checked');

    expect(response.body).toMatchObject({
      status,
      reviewerId: manager.userId,
      reviewNote: 'Checked',
    });
  });

  it.each([undefined, '  '])('refuses a rejection with the note %j', async (reviewNote) => {
    const { owner, manager } = await createClaimParties();
    const claim = await createSubmittedClaim(owner);

    const response = await sendDecision(manager, claim, 'reject', reviewNote);

    expect(response.body.code).toBe('comment_required');
  });

  it.each(['manager', 'admin'])('forbids the %s to approve their own claim', async (name) => {
    const reviewer = (await createClaimParties())[name];
    const claim = await createSubmittedClaim(reviewer);

    expect((await sendDecision(reviewer, claim, 'approve')).status).toBe(403);
  });

  it.each(['colleague', 'otherManager'])('answers 404 to the %s', async (name) => {
    const parties = await createClaimParties();
    const claim = await createSubmittedClaim(parties.owner);

    expect((await sendDecision(parties[name], claim, 'approve')).status).toBe(404);
  });

  it('refuses a decision on an earlier submission', async () => {
    const { owner, manager } = await createClaimParties();
    const claim = await createSubmittedClaim(owner);
    await owner.client.post(`/claims/${claim.id}/withdraw`);
    await owner.client.post(`/claims/${claim.id}/submit`, { amount: '4280' });

    const response = await sendDecision(manager, claim, 'approve');

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('stale_decision');
  });

  it('accepts one of two simultaneous decisions', async () => {
    const { owner, manager, admin } = await createClaimParties();
    const claim = await createSubmittedClaim(owner);

    const responses = await Promise.all([
      sendDecision(manager, claim, 'approve'),
      sendDecision(admin, claim, 'reject', 'Private'),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('accepts either an approval or a simultaneous withdrawal', async () => {
    const { owner, manager } = await createClaimParties();
    const claim = await createSubmittedClaim(owner);

    const responses = await Promise.all([
      sendDecision(manager, claim, 'approve'),
      owner.client.post(`/claims/${claim.id}/withdraw`),
    ]);

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  });
});

describe('marking a claim paid', () => {
  it('stores who paid and when', async () => {
    const { owner, manager, admin } = await createClaimParties();
    const claim = await createApprovedClaim(owner, manager);

    const response = await admin.client.post(`/claims/${claim.id}/mark-paid`);

    expect(response.body).toMatchObject({
      status: 'paid',
      paidBy: admin.userId,
      paidAt: expect.any(String),
    });
  });

  it.each(['owner', 'manager'])('is forbidden to the %s', async (name) => {
    const parties = await createClaimParties();
    const claim = await createApprovedClaim(parties.owner, parties.manager);

    expect((await parties[name].client.post(`/claims/${claim.id}/mark-paid`)).status).toBe(403);
  });

  it('requires an approval first', async () => {
    const { owner, admin } = await createClaimParties();
    const claim = await createSubmittedClaim(owner);

    const response = await admin.client.post(`/claims/${claim.id}/mark-paid`);

    expect(response.body.code).toBe('invalid_transition');
  });

  it('accepts one of two simultaneous payments', async () => {
    const { owner, admin } = await createClaimParties();
    const path = `/claims/${(await createApprovedClaim(owner, admin)).id}/mark-paid`;

    const responses = await Promise.all([admin.client.post(path), admin.client.post(path)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 422]);
  });

  it("still works for a former member's submitted claim", async () => {
    const { owner, admin } = await createClaimParties();
    const claim = await createSubmittedClaim(owner);
    await owner.client.post('/leave').expect(204);
    await sendDecision(admin, claim, 'approve');

    const response = await admin.client.post(`/claims/${claim.id}/mark-paid`);

    expect(response.body.status).toBe('paid');
  });
});

describe('claim notifications', () => {
  it.each([
    ['manager', ['claim_submitted']],
    ['admin', ['claim_submitted']],
    ['otherManager', []],
    ['owner', []],
  ])('a submission sends the %s %j', async (name, expectedTypes) => {
    const parties = await createClaimParties();

    await createSubmittedClaim(parties.owner);

    expect(await findNotificationTypes(parties[name])).toEqual(expectedTypes);
  });

  it('tells the owner of the approval and the payment', async () => {
    const { owner, admin } = await createClaimParties();
    const claim = await createApprovedClaim(owner, admin);

    await admin.client.post(`/claims/${claim.id}/mark-paid`);

    expect(await findNotificationTypes(owner)).toEqual(['claim_approved', 'claim_paid']);
  });

  it('tells the owner of a rejection', async () => {
    const { owner, manager } = await createClaimParties();

    await sendDecision(manager, await createSubmittedClaim(owner), 'reject', 'Private');

    expect(await findNotificationTypes(owner)).toEqual(['claim_rejected']);
  });
});
