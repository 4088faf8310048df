import { describe, expect, it } from 'vitest';
import { createMember } from '../factories/members.js';
import { createTicket } from '../factories/tickets.js';

const PAST = new Date('2020-01-01T09:00:00Z');

async function listSubjects(member, query) {
  const response = await member.client.get('/tickets').query(query);
  return response.body.items.map((ticket) => ticket.subject);
}

describe('ticket lists', () => {
  it.each([
    ['open', ['Colleague', 'New', 'Own']],
    ['mine', ['Own']],
    ['unassigned', ['New']],
    ['resolved', ['Closed', 'Resolved']],
  ])('filter=%s lists %j', async (filter, expectedSubjects) => {
    const creator = await createMember();
    const colleague = await createMember({ domain: creator.domain });
    await createTicket({ creator, subject: 'New', status: 'new' });
    await createTicket({ creator, subject: 'Own', assignee: creator, status: 'waiting' });
    await createTicket({ creator, subject: 'Colleague', assignee: colleague });
    await createTicket({ creator, subject: 'Resolved', assignee: creator, status: 'resolved' });
    await createTicket({ creator, subject: 'Closed', status: 'closed' });

    expect((await listSubjects(creator, { filter })).sort()).toEqual(expectedSubjects);
  });

  it.each([
    ['open', 'createdAt'],
    ['resolved', 'statusChangedAt'],
  ])('pages %s tickets from the latest %s', async (status, sortField) => {
    const creator = await createMember();
    await createTicket({ creator, status, subject: 'Later' });
    await createTicket({ creator, status, subject: 'Earlier', [sortField]: PAST });

    const { body: firstPage } = await creator.client.get(`/tickets?filter=${status}&limit=1`);

    expect(await listSubjects(creator, { filter: status, cursor: firstPage.nextCursor })).toEqual([
      'Earlier',
    ]);
  });

  it("never lists another domain's tickets", async () => {
    await createTicket({ creator: await createMember() });

    expect(await listSubjects(await createMember(), {})).toEqual([]);
  });

  it.each(['cafe', 'OVEN', 'oven pine', '#148', '148'])('q=%s finds the ticket', async (q) => {
    const creator = await createMember();
    await createTicket({ creator, number: 148, customerName: 'Pine Café', subject: 'Oven hood' });
    await createTicket({ creator, number: 149 });

    expect(await listSubjects(creator, { q })).toEqual(['Oven hood']);
  });
});
