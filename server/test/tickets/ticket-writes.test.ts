import { describe, expect, it } from 'vitest';
import { createMember } from '../factories/members.js';
import { createTicket, fetchThread } from '../factories/tickets.js';

const TICKET_INPUT = { customerName: 'Pine Bakery', subject: 'Quote', channel: 'walk_in' };

describe('creating a ticket', () => {
  it('starts as new and unassigned', async () => {
    const member = await createMember();

    const response = await member.client.post('/tickets', TICKET_INPUT);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({ ...TICKET_INPUT, status: 'new', assigneeId: null });
  });

  it('starts as open when it has an assignee', async () => {
    const member = await createMember();

    const response = await member.client.post('/tickets', {
      ...TICKET_INPUT,
      assigneeId: member.userId,
    });

    expect(response.body.status).toBe('open');
  });

  it("stores firstComment as the customer's message", async () => {
    const member = await createMember();

    const { body: ticket } = await member.client.post('/tickets', {
      ...TICKET_INPUT,
      firstComment: { body: 'A new hood' },
    });

    expect(await fetchThread(member, ticket)).toMatchObject([
      { id: ticket.firstComment.id, body: 'A new hood', isFromCustomer: true },
    ]);
  });

  it('gives simultaneous tickets distinct numbers', async () => {
    const member = await createMember();

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => member.client.post('/tickets', TICKET_INPUT)),
    );

    expect(responses.map(({ body }) => body.number).sort()).toEqual([1, 2, 3, 4, 5]);
  });

  it('counts numbers per domain', async () => {
    const otherDomainMember = await createMember();
    await otherDomainMember.client.post('/tickets', TICKET_INPUT);
    const member = await createMember();

    expect((await member.client.post('/tickets', TICKET_INPUT)).body.number).toBe(1);
  });

  it('uses no number for a refused ticket', async () => {
    const member = await createMember();
    await member.client.post('/tickets', { ...TICKET_INPUT, assigneeId: crypto.randomUUID() });

    expect((await member.client.post('/tickets', TICKET_INPUT)).body.number).toBe(1);
  });

  it.each([
    ['customerName', { customerName: ' ' }],
    ['customerContact', { customerContact: 'a'.repeat(255) }],
    ['subject', { subject: 'a'.repeat(121) }],
    ['channel', { channel: 'fax' }],
    ['firstComment.body', { firstComment: { body: 'a\0' } }],
  ])('returns 422 for an invalid %s', async (path, fields) => {
    const member = await createMember();

    const response = await member.client.post('/tickets', { ...TICKET_INPUT, ...fields });

    expect(response.status).toBe(422);
    expect(response.body.details.fields).toMatchObject([{ path }]);
  });
});

describe('editing a ticket', () => {
  it("keeps two members' simultaneous edits to different fields", async () => {
    const creator = await createMember();
    const colleague = await createMember({ domain: creator.domain });
    const ticket = await createTicket({ creator });

    await Promise.all([
      creator.client.patch(`/tickets/${ticket.id}`, { subject: 'New subject' }),
      colleague.client.patch(`/tickets/${ticket.id}`, { customerContact: '07700 900148' }),
    ]);

    expect((await creator.client.get(`/tickets/${ticket.id}`)).body).toMatchObject({
      subject: 'New subject',
      customerContact: '07700 900148',
      channel: 'phone',
    });
  });

  it('returns 422 for an assignee from another domain', async () => {
    const member = await createMember();
    const { userId: assigneeId } = await createMember();
    const ticket = await createTicket({ creator: member });

    const response = await member.client.patch(`/tickets/${ticket.id}`, { assigneeId });

    expect(response.status).toBe(422);
    expect(response.body.code).toBe('member_unknown');
  });
});

describe("another domain's ticket", () => {
  it.each([
    ['get', '', undefined],
    ['patch', '', { subject: 'Changed' }],
    ['get', '/comments', undefined],
    ['post', '/comments', { body: 'Reply' }],
  ])('returns 404 for %s /tickets/{id}%s', async (method, pathSuffix, body) => {
    const member = await createMember();
    const ticket = await createTicket({ creator: await createMember() });

    const response = await member.client[method](`/tickets/${ticket.id}${pathSuffix}`, body);

    expect(response.status).toBe(404);
  });
});
