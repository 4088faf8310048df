import { describe, expect, it } from 'vitest';
import { createAccount, createMember } from '../factories/members.js';
import { createNotification } from '../factories/notifications.js';

async function getUnreadCount(member) {
  return (await member.client.get('')).body.unreadCount;
}

async function joinSecondDomain(member) {
  const { domain } = await createMember();
  await member.rootClient.post('/domains/join', { code: domain.inviteCode });
  return domain.id;
}

describe('listing notifications', () => {
  it('describes an assignment', async () => {
    const manager = await createMember({ role: 'manager' });
    const member = await createMember({ domain: manager.domain });
    const task = await manager.client.post('/tasks', { title: 'Pump', assigneeId: member.userId });

    const response = await member.client.get('/notifications');

    expect(response.body.items).toMatchObject([
      {
        type: 'task_assigned',
        recordType: 'task',
        recordId: task.body.id,
        title: 'Pump',
        actorId: manager.userId,
        readAt: null,
      },
    ]);
  });

  it('pages from newest to oldest', async () => {
    const recipient = await createMember();
    await createNotification({ recipient, title: 'Older', createdAt: '2026-01-01T00:00:00Z' });
    await createNotification({ recipient, title: 'Newer', createdAt: '2026-01-02T00:00:00Z' });

    const { body: firstPage } = await recipient.client.get('/notifications?limit=1');
    const response = await recipient.client.get(`/notifications?cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toMatchObject([{ title: 'Newer' }]);
    expect(response.body).toMatchObject({ items: [{ title: 'Older' }], nextCursor: null });
  });

  it('omits the notifications of other users and other domains', async () => {
    const member = await createMember();
    await createNotification({ recipient: await createMember({ domain: member.domain }) });
    await createNotification({ recipient: member, domainId: await joinSecondDomain(member) });

    expect((await member.client.get('/notifications')).body.items).toEqual([]);
  });
});

describe('unreadCount', () => {
  it('rises when a task is assigned', async () => {
    const manager = await createMember({ role: 'manager' });
    const member = await createMember({ domain: manager.domain });

    await manager.client.post('/tasks', { title: 'Pump', assigneeId: member.userId });

    expect(await getUnreadCount(member)).toBe(1);
  });

  it('is counted per domain', async () => {
    const recipient = await createMember();
    const domainId = await joinSecondDomain(recipient);
    await createNotification({ recipient, domainId });
    await createNotification({ recipient, domainId });

    const response = await recipient.rootClient.get('/domains');

    expect(response.body.items.map((domain) => domain.unreadCount)).toEqual([0, 2]);
  });
});

describe('marking notifications read', () => {
  it('marks only the named notification', async () => {
    const recipient = await createMember();
    const { id } = await createNotification({ recipient });
    await createNotification({ recipient });

    await recipient.client.post(`/notifications/${id}/read`);

    expect(await getUnreadCount(recipient)).toBe(1);
  });

  it("returns 404 for a colleague's notification", async () => {
    const recipient = await createMember();
    const admin = await createMember({ domain: recipient.domain, role: 'admin' });
    const { id } = await createNotification({ recipient });

    expect((await admin.client.post(`/notifications/${id}/read`)).status).toBe(404);
  });

  it("marks all of the caller's notifications, and none of a colleague's", async () => {
    const recipient = await createMember();
    const colleague = await createMember({ domain: recipient.domain });
    await createNotification({ recipient });
    await createNotification({ recipient: colleague });

    await recipient.client.post('/notifications/read-all');

    expect([await getUnreadCount(recipient), await getUnreadCount(colleague)]).toEqual([0, 1]);
  });

  it('leaves a notification unread that was created after createdUntil', async () => {
    const recipient = await createMember();
    const createdUntil = '2026-01-01T00:00:00.000Z';
    await createNotification({ recipient, createdAt: createdUntil });
    await createNotification({ recipient, createdAt: '2026-01-01T00:00:00.001Z' });

    await recipient.client.post('/notifications/read-all', { createdUntil });

    expect(await getUnreadCount(recipient)).toBe(1);
  });
});

describe('push settings', () => {
  it('keeps concurrent changes to different toggles', async () => {
    const { rootClient } = await createAccount();

    await Promise.all([
      rootClient.patch('/me/notification-settings', { tasks: false }),
      rootClient.patch('/me/notification-settings', { fleet: false }),
    ]);

    const response = await rootClient.get('/me/notification-settings');
    expect(response.body).toMatchObject({ tasks: false, fleet: false, calendar: true });
  });

  it.each(['', 'device-token', 'ExponentPushToken[\0]', `ExponentPushToken[${'x'.repeat(201)}]`])(
    'returns 422 for malformed pushToken %#',
    async (pushToken) => {
      const { rootClient } = await createAccount();

      expect((await rootClient.put('/me/push-token', { pushToken })).status).toBe(422);
    },
  );

  it('accepts concurrent registrations of one token', async () => {
    const accounts = [await createAccount(), await createAccount()];
    const body = { pushToken: 'ExponentPushToken[concurrent]' };

    const responses = await Promise.all(
      [...accounts, ...accounts].map(({ rootClient }) => rootClient.put('/me/push-token', body)),
    );

    expect(responses.map((response) => response.status)).toEqual([204, 204, 204, 204]);
  });
});
