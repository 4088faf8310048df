import { describe, expect, it } from 'vitest';
import { Comment } from '../../src/database/models/comment.js';
import { createMember } from '../factories/members.js';
import { findNotificationTypes } from '../factories/notifications.js';
import { createTicket, fetchThread } from '../factories/tickets.js';

async function arrangeTicket(status = 'open') {
  const creator = await createMember({ role: 'admin' });
  const assignee = await createMember({ domain: creator.domain });
  const colleague = await createMember({ domain: creator.domain });
  const ticket = await createTicket({ creator, assignee, status });
  return { creator, assignee, colleague, ticket, path: `/tickets/${ticket.id}` };
}

describe('the thread', () => {
  it('records who changed the assignee and the status', async () => {
    const { colleague, creator, ticket, path } = await arrangeTicket();

    await colleague.client.patch(path, { assigneeId: creator.userId, status: 'waiting' });

    expect(await fetchThread(creator, ticket)).toMatchObject([
      {
        authorId: colleague.userId,
        activity: { kind: 'assignee_changed', assigneeId: creator.userId },
      },
      { authorId: colleague.userId, activity: { kind: 'status_changed', status: 'waiting' } },
    ]);
  });

  it('records nothing for unchanged values', async () => {
    const { assignee, ticket, path } = await arrangeTicket();

    await assignee.client.patch(path, { assigneeId: assignee.userId, status: 'open' }).expect(200);

    expect(await fetchThread(assignee, ticket)).toEqual([]);
  });

  it('lists a reopening after the reply that caused it', async () => {
    const { colleague, ticket, path } = await arrangeTicket('resolved');

    await colleague.client.post(`${path}/comments`, { body: 'One more thing' });

    expect(await fetchThread(colleague, ticket)).toMatchObject([
      { body: 'One more thing', activity: null },
      { activity: { kind: 'status_changed', status: 'open' } },
    ]);
  });

  it('appends after an entry from a server whose clock is ahead', async () => {
    const { colleague, ticket, path } = await arrangeTicket();
    await colleague.client.post(`${path}/comments`, { body: 'First' });
    await Comment.update(
      { createdAt: new Date(Date.now() + 60_000) },
      { where: { parentId: ticket.id } },
    );

    await colleague.client.post(`${path}/comments`, { body: 'Second' });

    expect(await fetchThread(colleague, ticket)).toMatchObject([
      { body: 'First' },
      { body: 'Second' },
    ]);
  });

  it('returns 422 for an internal note from the customer', async () => {
    const { colleague, path } = await arrangeTicket();

    const response = await colleague.client.post(`${path}/comments`, {
      body: 'Text',
      internal: true,
      isFromCustomer: true,
    });

    expect(response.status).toBe(422);
  });
});

describe('ticket notifications', () => {
  it('notifies a new assignee', async () => {
    const { assignee, colleague, path } = await arrangeTicket();

    await assignee.client.patch(path, { assigneeId: colleague.userId });

    expect(await findNotificationTypes(colleague)).toEqual(['ticket_assigned']);
  });

  it.each([
    ['creator', ['ticket_commented']],
    ['assignee', ['ticket_commented']],
    ['colleague', []],
  ])("a colleague's reply gives the %s %j", async (recipient, expectedTypes) => {
    const fixture = await arrangeTicket();

    await fixture.colleague.client.post(`${fixture.path}/comments`, { body: 'Reply' });

    expect(await findNotificationTypes(fixture[recipient])).toEqual(expectedTypes);
  });

  it('notifies the author of an earlier note', async () => {
    const { assignee, colleague, path } = await arrangeTicket();
    await colleague.client.post(`${path}/comments`, { body: 'Note', internal: true });

    await assignee.client.post(`${path}/comments`, { body: 'Reply' });

    expect(await findNotificationTypes(colleague)).toEqual(['ticket_commented']);
  });

  it('does not notify someone who only changed the status', async () => {
    const { assignee, colleague, path } = await arrangeTicket();
    await colleague.client.patch(path, { status: 'waiting' });

    await assignee.client.post(`${path}/comments`, { body: 'Reply' });

    expect(await findNotificationTypes(colleague)).toEqual([]);
  });
});

describe("when the assignee's membership ends", () => {
  it.each(['open', 'waiting'])('unassigns a ticket that is %s', async (status) => {
    const { assignee, ticket } = await arrangeTicket(status);

    await assignee.client.post('/leave');

    expect((await ticket.reload()).assigneeId).toBeNull();
  });

  it('records the reason in the thread', async () => {
    const { creator, assignee, ticket } = await arrangeTicket();

    await creator.client.delete(`/members/${assignee.userId}`);

    expect(await fetchThread(creator, ticket)).toMatchObject([
      { authorId: assignee.userId, activity: { kind: 'assignee_left' } },
    ]);
  });

  it.each(['resolved', 'closed'])('keeps their name on a %s ticket', async (status) => {
    const { assignee, ticket } = await arrangeTicket(status);

    await assignee.client.post('/leave');

    expect((await ticket.reload()).assigneeId).toBe(assignee.userId);
  });

  it('unassigns their resolved ticket when it is reopened', async () => {
    const { creator, assignee, ticket, path } = await arrangeTicket('resolved');
    await assignee.client.post('/leave');

    await creator.client.post(`${path}/comments`, { body: 'Reply' });

    expect((await ticket.reload()).assigneeId).toBeNull();
  });

  it('leaves no ticket with someone who is assigned while leaving', async () => {
    const { creator, colleague, ticket, path } = await arrangeTicket();

    await Promise.all([
      creator.client.patch(path, { assigneeId: colleague.userId }),
      colleague.client.post('/leave'),
    ]);

    expect((await ticket.reload()).assigneeId).not.toBe(colleague.userId);
  });
});
