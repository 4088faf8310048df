import { describe, expect, it } from 'vitest';
import { createMember } from '../factories/members.js';
import { createEndedProcess, createProcess, createProcessCompany } from '../factories/processes.js';

async function createCase(approvers) {
  const company = await createProcessCompany();
  const { path } = await createProcess({ starter: company.starter, approvers });
  return { ...company, path };
}

describe('POST /processes/{id}/approve', () => {
  it('moves to the next step, which waits from then on', async () => {
    const { manager, path } = await createCase();

    const { body } = await manager.client.post(`${path}/approve`, { expectedStep: 1 });

    expect(body).toMatchObject({
      status: 'running',
      currentStep: 2,
      waitingSince: body.history[0].createdAt,
      permissions: { canDecide: false },
    });
  });

  it('records who decided, with the comment', async () => {
    const { manager, path } = await createCase();

    const response = await manager.client.post(`${path}/approve`, {
      expectedStep: 1,
      comment: 'Go ahead',
    });

    expect(response.body.history).toMatchObject([
      { type: 'approved', step: 1, actorId: manager.userId, comment: 'Go ahead' },
    ]);
  });

  it('sets approved at the last step', async () => {
    const { manager, path } = await createCase(['manager']);

    const response = await manager.client.post(`${path}/approve`, { expectedStep: 1 });

    expect(response.body).toMatchObject({ status: 'approved', currentStep: 1, waitingSince: null });
  });

  it('does not apply a late approval to the next step', async () => {
    const { admin, manager, path } = await createCase();
    await manager.client.post(`${path}/approve`, { expectedStep: 1 });

    const response = await admin.client.post(`${path}/approve`, { expectedStep: 1 });

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('stale_decision');
  });

  it('records one decision when two approvers act at once', async () => {
    const { manager, teammate, starter, path } = await createCase(['member', 'admin']);

    const responses = await Promise.all([
      manager.client.post(`${path}/approve`, { expectedStep: 1 }),
      teammate.client.post(`${path}/reject`, { expectedStep: 1, comment: 'Over budget' }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await starter.client.get(path)).body.history).toHaveLength(1);
  });
});

describe('POST /processes/{id}/reject', () => {
  it.each([undefined, null, '  '])('refuses the comment %j', async (comment) => {
    const { manager, path } = await createCase();

    const response = await manager.client.post(`${path}/reject`, { expectedStep: 1, comment });

    expect(response.status).toBe(422);
    expect(response.body.code).toBe('comment_required');
  });

  it('sets rejected at the current step', async () => {
    const { manager, path } = await createCase();

    const response = await manager.client.post(`${path}/reject`, {
      expectedStep: 1,
      comment: 'Over budget',
    });

    expect(response.body).toMatchObject({
      status: 'rejected',
      currentStep: 1,
      history: [{ type: 'rejected', comment: 'Over budget' }],
    });
  });

  it('returns 403 for an admin when the step names someone else', async () => {
    const { admin, manager, starter } = await createProcessCompany();
    const { path } = await createProcess({ starter, approvers: [manager] });

    const response = await admin.client.post(`${path}/reject`, { expectedStep: 1, comment: 'No' });

    expect(response.status).toBe(403);
  });
});

describe('POST /processes/{id}/cancel', () => {
  it.each(['starter', 'admin'])('is open to the %s', async (callerName) => {
    const { path, ...company } = await createCase();

    const response = await company[callerName].client.post(`${path}/cancel`);

    expect(response.body.status).toBe('cancelled');
  });

  it('returns 403 for an approver', async () => {
    const { manager, path } = await createCase();

    const response = await manager.client.post(`${path}/cancel`);

    expect(response.status).toBe(403);
  });
});

describe('POST /processes/{id}/reassign', () => {
  it('changes only the current step', async () => {
    const { admin, teammate, path } = await createCase();

    const response = await admin.client.post(`${path}/reassign`, { approverId: teammate.userId });

    expect(response.body.steps).toMatchObject([
      { approverId: teammate.userId },
      { approverId: null },
    ]);
  });

  it('records a repeated reassignment once', async () => {
    const { admin, teammate, path } = await createCase();
    await admin.client.post(`${path}/reassign`, { approverId: teammate.userId });

    const response = await admin.client.post(`${path}/reassign`, { approverId: teammate.userId });

    expect(response.body.history).toMatchObject([
      { type: 'reassigned', step: 1, actorId: admin.userId, approverId: teammate.userId },
    ]);
  });

  it('stops the previous approver from deciding', async () => {
    const { admin, manager, teammate, path } = await createCase();
    await admin.client.post(`${path}/reassign`, { approverId: teammate.userId });

    const response = await manager.client.post(`${path}/approve`, { expectedStep: 1 });

    expect(response.status).toBe(403);
  });

  it.each(['starter', 'manager'])('returns 403 for the %s', async (callerName) => {
    const { path, ...company } = await createCase();

    const response = await company[callerName].client.post(`${path}/reassign`, {
      approverId: company.starter.userId,
    });

    expect(response.status).toBe(403);
  });

  it('refuses an approver from another domain', async () => {
    const { admin, path } = await createCase();
    const outsider = await createMember();

    const response = await admin.client.post(`${path}/reassign`, { approverId: outsider.userId });

    expect(response.body.code).toBe('member_unknown');
  });

  it('does not apply a late reassignment to the next step', async () => {
    const { admin, manager, path } = await createCase();
    await manager.client.post(`${path}/approve`, { expectedStep: 1 });

    const response = await admin.client.post(`${path}/reassign`, {
      approverId: manager.userId,
      expectedStep: 1,
    });

    expect(response.body.code).toBe('stale_decision');
  });
});

describe.each(['approved', 'rejected', 'cancelled'])('a process that is %s', (status) => {
  it.each([
    ['approve', 409, 'stale_decision'],
    ['reject', 409, 'stale_decision'],
    ['cancel', 422, 'invalid_transition'],
    ['reassign', 422, 'invalid_transition'],
  ])('refuses %s with %i %s', async (action, expectedStatus, expectedCode) => {
    const admin = await createMember({ role: 'admin' });
    const { path } = await createEndedProcess({ starter: admin, admin, status });

    const response = await admin.client.post(`${path}/${action}`, {
      expectedStep: 1,
      comment: 'Late',
      approverId: admin.userId,
    });

    expect(response.status).toBe(expectedStatus);
    expect(response.body.code).toBe(expectedCode);
  });
});
