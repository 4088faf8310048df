import { describe, expect, it } from 'vitest';
import { findNotificationTypes } from '../factories/notifications.js';
import { createProcess, createProcessCompany, createTemplate } from '../factories/processes.js';

const MEMBER_NAMES = ['admin', 'manager', 'otherManager', 'starter', 'teammate'];

/** The notification types by member name, for those who have any. */
async function findNotifications(company) {
  const entries = await Promise.all(
    MEMBER_NAMES.map(async (name) => [name, await findNotificationTypes(company[name])]),
  );
  return Object.fromEntries(entries.filter(([, types]) => types.length > 0));
}

describe('process notifications', () => {
  it('notifies the approvers of step 1 of a start', async () => {
    const company = await createProcessCompany();
    const template = await createTemplate({ domain: company.domain });

    await company.starter.client.post('/processes', { templateId: template.id });

    expect(await findNotifications(company)).toEqual({
      admin: ['process_waiting'],
      manager: ['process_waiting'],
    });
  });

  it.each([
    [
      'approve',
      'manager',
      { expectedStep: 1 },
      { starter: ['process_step_approved'], admin: ['process_waiting'] },
    ],
    ['reject', 'manager', { expectedStep: 1, comment: 'No' }, { starter: ['process_rejected'] }],
    ['cancel', 'admin', {}, { starter: ['process_cancelled'], manager: ['process_cancelled'] }],
    [
      'comments',
      'admin',
      { body: 'Why?' },
      { starter: ['process_commented'], manager: ['process_commented'] },
    ],
  ])(
    'notifies those concerned by POST /%s as %s',
    async (action, callerName, body, expectedNotifications) => {
      const company = await createProcessCompany();
      const { path } = await createProcess({ starter: company.starter });

      await company[callerName].client.post(`${path}/${action}`, body);

      expect(await findNotifications(company)).toEqual(expectedNotifications);
    },
  );

  it('notifies only the starter of the last approval', async () => {
    const company = await createProcessCompany();
    const { path } = await createProcess({ starter: company.starter, approvers: ['manager'] });

    await company.manager.client.post(`${path}/approve`, { expectedStep: 1 });

    expect(await findNotifications(company)).toEqual({ starter: ['process_approved'] });
  });

  it('notifies only the new approver of a reassignment', async () => {
    const company = await createProcessCompany();
    const { path } = await createProcess({ starter: company.starter });

    await company.admin.client.post(`${path}/reassign`, { approverId: company.teammate.userId });

    expect(await findNotifications(company)).toEqual({ teammate: ['process_waiting'] });
  });

  it.each([
    ['manager', ['process_commented']],
    ['member', []],
  ])('sends an earlier commenter who is now a %s %j', async (role, expectedTypes) => {
    const { admin, manager, starter } = await createProcessCompany();
    const { path } = await createProcess({ starter });
    await manager.client.post(`${path}/comments`, { body: 'Why?' }).expect(201);
    await admin.client.patch(`/members/${manager.userId}`, { role });

    await starter.client.post(`${path}/comments`, { body: 'It broke.' });

    expect(await findNotificationTypes(manager)).toEqual(expectedTypes);
  });

  it('notifies a past approver who has commented', async () => {
    const { manager, starter } = await createProcessCompany();
    const { path } = await createProcess({ starter });
    await manager.client.post(`${path}/comments`, { body: 'Why?' });
    await manager.client.post(`${path}/approve`, { expectedStep: 1 });

    await starter.client.post(`${path}/comments`, { body: 'It broke.' });

    expect(await findNotificationTypes(manager)).toEqual(['process_commented']);
  });
});

describe('a named approver who is removed', () => {
  it('is reported to the admins while their step is waiting', async () => {
    const company = await createProcessCompany();
    await createProcess({ starter: company.starter, approvers: [company.teammate] });

    await company.admin.client.delete(`/members/${company.teammate.userId}`);

    expect(await findNotifications(company)).toEqual({ admin: ['process_approver_left'] });
  });

  it('is reported to the admins when their step is reached', async () => {
    const { admin, starter, teammate } = await createProcessCompany();
    const { path } = await createProcess({ starter, approvers: ['admin', teammate] });
    await admin.client.delete(`/members/${teammate.userId}`);

    await admin.client.post(`${path}/approve`, { expectedStep: 1 });

    expect(await findNotificationTypes(admin)).toEqual(['process_approver_left']);
  });
});
