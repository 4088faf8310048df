import { describe, expect, it } from 'vitest';
import { createClaimParties, createSubmittedClaim } from '../factories/claims.js';
import { createRestrictedDocument } from '../factories/documents.js';
import { EVENT_INPUT } from '../factories/events.js';
import { createMember } from '../factories/members.js';

async function fetchUnreadTypes(member) {
  const { body } = await member.client.get('/notifications');
  return body.items.filter(({ readAt }) => readAt === null).map(({ type }) => type);
}

describe('a notification becomes read', () => {
  it('when its task is deleted', async () => {
    const manager = await createMember({ role: 'manager' });
    const assignee = await createMember({ domain: manager.domain });
    const { body: task } = await manager.client.post('/tasks', {
      title: 'Task',
      assigneeId: assignee.userId,
    });

    await manager.client.delete(`/tasks/${task.id}`).expect(204);

    expect(await fetchUnreadTypes(assignee)).toEqual([]);
  });

  it('when its claim is withdrawn', async () => {
    const { owner, manager } = await createClaimParties();
    const claim = await createSubmittedClaim(owner);

    await owner.client.post(`/claims/${claim.id}/withdraw`);

    expect(await fetchUnreadTypes(manager)).toEqual([]);
  });

  it.each([
    ['deleted', () => ''],
    ['no longer shared', (team) => `/shares/${team.id}`],
  ])('when its document is %s', async (_description, buildSuffix) => {
    const { admin, outsider, outsiderTeam, document } = await createRestrictedDocument();
    await admin.client.put(`/documents/${document.id}/shares/${outsiderTeam.id}`).expect(200);

    await admin.client.delete(`/documents/${document.id}${buildSuffix(outsiderTeam)}`);

    expect(await fetchUnreadTypes(outsider)).toEqual([]);
  });

  it.each([
    ['is deleted', 'delete'],
    ['loses the attendee', 'patch'],
  ])('when its event %s', async (_description, method) => {
    const creator = await createMember();
    const attendee = await createMember({ domain: creator.domain });
    const { body: event } = await creator.client.post('/events', {
      ...EVENT_INPUT,
      attendeeIds: [attendee.userId],
    });

    await creator.client[method](`/events/${event.id}`, { attendeeIds: [] });

    expect(await fetchUnreadTypes(attendee)).toEqual(['event_cancelled']);
  });
});
