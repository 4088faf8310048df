import { describe, expect, it } from 'vitest';
import { createClaimParties, createDraftClaim, createSubmittedClaim } from '../factories/claims.js';
import { createRestrictedDocument } from '../factories/documents.js';
import { createEvent } from '../factories/events.js';
import { createVehicle } from '../factories/fleet.js';
import { createMember } from '../factories/members.js';
import { createProcess } from '../factories/processes.js';
import { createTask } from '../factories/tasks.js';
import { createTicket } from '../factories/tickets.js';

async function countMatches(member, group, q) {
  return (await member.client.get('/search').query({ q })).body[group].length;
}

describe('search visibility', () => {
  it.each([
    ['tasks', 'test task', 'nonMember', (creator) => createTask({ creator })],
    ['tickets', 'test customer', 'nonMember', (creator) => createTicket({ creator })],
    ['vehicles', 'test van', 'nonMember', ({ domain }) => createVehicle({ domain })],
    [
      'people',
      'wojcik',
      'nonMember',
      ({ domain }) => createMember({ domain, displayName: 'Ewa Wójcik' }),
    ],
    ['events', 'test event', 'admin', (creator) => createEvent({ creator })],
    ['processes', 'purchase', 'otherManager', (starter) => createProcess({ starter })],
    ['claims', 'lunch', 'admin', createDraftClaim],
    ['claims', 'lunch', 'otherManager', createSubmittedClaim],
  ])(
    'finds %s by "%s" for the owner but not for the %s',
    async (group, q, excludedName, createRecord) => {
      const people = {
        ...(await createClaimParties()),
        nonMember: await createMember({ role: 'admin' }),
      };
      await createRecord(people.owner);

      expect([
        await countMatches(people.owner, group, q),
        await countMatches(people[excludedName], group, q),
      ]).toEqual([1, 0]);
    },
  );

  it("finds a restricted document only for its folder's team", async () => {
    const { insider, outsider } = await createRestrictedDocument();

    expect([
      await countMatches(insider, 'documents', 'plan'),
      await countMatches(outsider, 'documents', 'plan'),
    ]).toEqual([1, 0]);
  });

  it('does not find a former member', async () => {
    const member = await createMember();
    const formerMember = await createMember({ domain: member.domain, displayName: 'Zoltan' });
    await formerMember.client.post('/leave');

    expect(await countMatches(member, 'people', 'zoltan')).toBe(0);
  });
});

describe('search text', () => {
  it.each(['CAFE', 'ürg', '%', '_', "'", '"'])(
    '%s matches only the customer that contains it',
    async (q) => {
      const creator = await createMember();
      await createTicket({ creator, customerName: `Jürgen's "100%_Café"` });
      await createTicket({ creator, customerName: 'Pine Bakery' });

      expect(await countMatches(creator, 'tickets', q)).toBe(1);
    },
  );

  it('searches only the group named by type', async () => {
    const creator = await createMember();
    await Promise.all([createTask({ creator }), createTicket({ creator })]);

    expect((await creator.client.get('/search?q=test&type=tickets')).body).toMatchObject({
      tasks: [],
      tickets: [{ subject: 'Test ticket' }],
    });
  });
});
