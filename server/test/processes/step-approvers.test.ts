import { describe, expect, it } from 'vitest';
import { createMember } from '../factories/members.js';
import { createProcess, createProcessCompany, listProcessIds } from '../factories/processes.js';

describe.each([
  ['manager', 'starter', 'manager', true],
  ['manager', 'starter', 'admin', true],
  ['manager', 'starter', 'otherManager', false],
  ['manager', 'starter', 'starter', false],
  ['manager', 'manager', 'manager', false],
  ['manager', 'manager', 'otherManager', true],
  ['manager', 'admin', 'admin', false],
  ['admin', 'starter', 'admin', true],
  ['admin', 'starter', 'manager', false],
  ['admin', 'admin', 'admin', true],
  ['member', 'starter', 'teammate', true],
  ['member', 'starter', 'otherManager', true],
  ['member', 'starter', 'starter', false],
])('a step for the role %s, started by %s, as %s', (role, starterName, callerName, isApprover) => {
  async function createCase() {
    const company = await createProcessCompany();
    const { id, path } = await createProcess({ starter: company[starterName], approvers: [role] });
    return { id, path, caller: company[callerName] };
  }

  it(`can be approved: ${isApprover}`, async () => {
    const { path, caller } = await createCase();

    const response = await caller.client.post(`${path}/approve`, { expectedStep: 1 });

    expect({ isApproved: response.ok, isRefused: response.clientError }).toEqual({
      isApproved: isApprover,
      isRefused: !isApprover,
    });
  });

  it(`is listed as waiting: ${isApprover}`, async () => {
    const { id, caller } = await createCase();

    const waitingIds = await listProcessIds(caller, 'filter=waiting');

    expect(waitingIds.includes(id)).toBe(isApprover);
  });
});

describe('the starter as approver', () => {
  it('decides a step that names them', async () => {
    const { starter } = await createProcessCompany();
    const { path } = await createProcess({ starter, approvers: [starter] });

    const response = await starter.client.post(`${path}/approve`, { expectedStep: 1 });

    expect(response.body.status).toBe('approved');
  });

  it.each(['member', 'manager', 'admin'])(
    'decides a step for the role %s as the only person in the domain',
    async (role) => {
      const admin = await createMember({ role: 'admin' });
      const { path } = await createProcess({ starter: admin, approvers: [role] });

      const response = await admin.client.get(path);

      expect(response.body.permissions.canDecide).toBe(true);
    },
  );

  it('does not decide an admin step when there is another admin', async () => {
    const admin = await createMember({ role: 'admin' });
    await createMember({ domain: admin.domain, role: 'admin' });
    const { path } = await createProcess({ starter: admin, approvers: ['admin'] });

    const response = await admin.client.post(`${path}/approve`, { expectedStep: 1 });

    expect(response.status).toBe(403);
  });
});

describe('a step whose named approver was removed', () => {
  async function createCase() {
    const company = await createProcessCompany();
    const { admin, manager, starter, teammate } = company;
    const { path } = await createProcess({ starter, approvers: ['manager', teammate] });
    await admin.client.delete(`/members/${teammate.userId}`).expect(204);
    await manager.client.post(`${path}/approve`, { expectedStep: 1 }).expect(200);
    return { ...company, path };
  }

  it('keeps waiting', async () => {
    const { admin, path } = await createCase();

    const response = await admin.client.get(path);

    expect(response.body).toMatchObject({
      status: 'running',
      currentStep: 2,
      permissions: { canDecide: false },
    });
  });

  it('continues after an admin reassigns it', async () => {
    const { admin, otherManager, path } = await createCase();
    await admin.client.post(`${path}/reassign`, { approverId: otherManager.userId });

    const response = await otherManager.client.post(`${path}/approve`, { expectedStep: 2 });

    expect(response.body.status).toBe('approved');
  });
});

describe('a disabled admin', () => {
  it('does not stop the only other admin from deciding their own step', async () => {
    const starter = await createMember({ role: 'admin' });
    const { user } = await createMember({ domain: starter.domain, role: 'admin' });
    await user.update({ disabledAt: new Date() });
    const { path } = await createProcess({ starter, approvers: ['admin'] });

    expect((await starter.client.post(`${path}/approve`, { expectedStep: 1 })).status).toBe(200);
  });
});
