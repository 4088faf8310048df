import { describe, expect, it } from 'vitest';
import { createMember } from '../factories/members.js';
import { createTicket } from '../factories/tickets.js';

const COMMENT_INPUTS = {
  reply: { body: 'Text' },
  note: { body: 'Text', internal: true },
  'customer message': { body: 'Text', isFromCustomer: true },
};

async function arrangeTicket(status) {
  const member = await createMember();
  const ticket = await createTicket({
    creator: member,
    status,
    statusChangedAt: new Date('2026-01-01T09:00:00Z'),
  });
  return { client: member.client, userId: member.userId, ticket, path: `/tickets/${ticket.id}` };
}

describe('changing the status', () => {
  it.each([
    ['new', 'open'],
    ['new', 'waiting'],
    ['new', 'resolved'],
    ['new', 'closed'],
    ['open', 'waiting'],
    ['open', 'resolved'],
    ['open', 'closed'],
    ['waiting', 'open'],
    ['waiting', 'resolved'],
    ['waiting', 'closed'],
    ['resolved', 'open'],
    ['resolved', 'waiting'],
    ['resolved', 'closed'],
  ])('changes %s to %s', async (initialStatus, status) => {
    const { client, path } = await arrangeTicket(initialStatus);

    expect((await client.patch(path, { status })).body.status).toBe(status);
  });

  it.each([
    ['open', 'new', 422, 'invalid_transition'],
    ['waiting', 'new', 422, 'invalid_transition'],
    ['resolved', 'new', 422, 'invalid_transition'],
    ['closed', 'new', 409, 'ticket_closed'],
    ['closed', 'open', 409, 'ticket_closed'],
    ['closed', 'waiting', 409, 'ticket_closed'],
    ['closed', 'resolved', 409, 'ticket_closed'],
  ])('refuses %s to %s with %i %s', async (initialStatus, status, expectedStatus, expectedCode) => {
    const { client, path } = await arrangeTicket(initialStatus);

    const response = await client.patch(path, { status });

    expect(response.status).toBe(expectedStatus);
    expect(response.body.code).toBe(expectedCode);
  });

  it.each([
    ['sets', 'open', 'resolved', expect.any(String)],
    ['clears', 'resolved', 'open', null],
    ['keeps', 'resolved', 'closed', '2026-01-01T09:00:00.000Z'],
    ['keeps', 'resolved', 'resolved', '2026-01-01T09:00:00.000Z'],
    ['does not set', 'open', 'closed', null],
  ])('%s resolvedAt from %s to %s', async (_effect, initialStatus, status, expectedResolvedAt) => {
    const { client, path } = await arrangeTicket(initialStatus);

    expect((await client.patch(path, { status })).body.resolvedAt).toEqual(expectedResolvedAt);
  });
});

describe('the status after other writes', () => {
  it.each([
    ['reply', 'new', 'open'],
    ['reply', 'waiting', 'waiting'],
    ['reply', 'resolved', 'open'],
    ['customer message', 'new', 'new'],
    ['customer message', 'waiting', 'open'],
    ['customer message', 'resolved', 'open'],
    ['note', 'new', 'new'],
    ['note', 'waiting', 'waiting'],
    ['note', 'resolved', 'resolved'],
  ])('a %s leaves a %s ticket %s', async (kind, initialStatus, expectedStatus) => {
    const { client, path, ticket } = await arrangeTicket(initialStatus);

    await client.post(`${path}/comments`, COMMENT_INPUTS[kind]).expect(201);

    expect((await ticket.reload()).status).toBe(expectedStatus);
  });

  it('returns the reopened ticket with the reply', async () => {
    const { client, path } = await arrangeTicket('resolved');

    const response = await client.post(`${path}/comments`, COMMENT_INPUTS.reply);

    expect(response.body.ticket).toMatchObject({ status: 'open', resolvedAt: null });
  });

  it.each([
    ['new', 'open'],
    ['waiting', 'waiting'],
    ['resolved', 'resolved'],
  ])('an assignment leaves a %s ticket %s', async (initialStatus, expectedStatus) => {
    const { client, path, userId } = await arrangeTicket(initialStatus);

    expect((await client.patch(path, { assigneeId: userId })).body.status).toBe(expectedStatus);
  });
});

describe('a closed ticket', () => {
  it.each([
    ['an edit', 'patch', '', { subject: 'Changed' }],
    ['an assignment', 'patch', '', { assigneeId: null }],
    ['a reply', 'post', '/comments', COMMENT_INPUTS.reply],
    ['a note', 'post', '/comments', COMMENT_INPUTS.note],
    ['a customer message', 'post', '/comments', COMMENT_INPUTS['customer message']],
  ])('refuses %s', async (_description, method, pathSuffix, body) => {
    const { client, path } = await arrangeTicket('closed');

    const response = await client[method](path + pathSuffix, body);

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('ticket_closed');
  });

  it('stays closed when a reply arrives at the same moment', async () => {
    const { client, path, ticket } = await arrangeTicket('resolved');

    await Promise.all([
      client.patch(path, { status: 'closed' }),
      client.post(`${path}/comments`, COMMENT_INPUTS.reply),
    ]);

    expect((await ticket.reload()).status).toBe('closed');
  });
});
