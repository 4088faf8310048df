import { describe, expect, it } from 'vitest';
import { createEvent, createInvitation } from '../factories/events.js';
import { createMember, createTeam } from '../factories/members.js';

async function listTitles(member, query = '') {
  const response = await member.client.get(`/events?${query}`);
  return response.body.items.map((event) => event.title);
}

async function createTeamEvent() {
  const admin = await createMember({ role: 'admin' });
  const teammate = await createMember({ domain: admin.domain });
  const team = await createTeam({ domain: admin.domain, members: [teammate] });
  await createEvent({ creator: admin, team });
  return { admin, teammate, team };
}

describe('event visibility', () => {
  it.each(['creator', 'attendee'])('lists an event for its %s', async (viewer) => {
    const invitation = await createInvitation();

    expect(await listTitles(invitation[viewer])).toEqual(['Test event']);
  });

  it("lists a team's event for its members", async () => {
    const { teammate } = await createTeamEvent();

    expect(await listTitles(teammate)).toEqual(['Test event']);
  });

  it.each(['member', 'manager', 'admin'])(
    'hides an event from an uninvited %s outside its team',
    async (role) => {
      const { admin } = await createTeamEvent();
      const viewer = await createMember({ domain: admin.domain, role });

      expect(await listTitles(viewer)).toEqual([]);
    },
  );

  it("leaves a deleted team's event visible to its creator only", async () => {
    const { admin, teammate, team } = await createTeamEvent();

    await admin.client.delete(`/teams/${team.id}`);

    expect(await listTitles(admin)).toEqual(['Test event']);
    expect(await listTitles(teammate)).toEqual([]);
  });

  it("does not list the caller's events from another domain", async () => {
    const { attendee } = await createInvitation();
    const { domain } = await createMember();
    await attendee.rootClient.post('/domains/join', { code: domain.inviteCode });

    const response = await attendee.rootClient.get(`/domains/${domain.id}/events`);

    expect(response.body.items).toEqual([]);
  });
});

describe('event periods', () => {
  it.each([
    ['contains it', 'from=2027-05-10T00:00:00Z&to=2027-05-11T00:00:00Z', ['Test event']],
    ['lies within it', 'from=2027-05-10T09:15:00Z&to=2027-05-10T09:30:00Z', ['Test event']],
    ['starts when it ends', 'from=2027-05-10T10:00:00Z', []],
    ['ends when it starts', 'to=2027-05-10T09:00:00Z', []],
  ])('selects an event by a period that %s', async (_description, query, expectedTitles) => {
    const { creator } = await createInvitation();

    expect(await listTitles(creator, query)).toEqual(expectedTitles);
  });

  it('returns 422 when to is before from', async () => {
    const member = await createMember();

    const response = await member.client.get(
      '/events?from=2027-05-11T00:00:00Z&to=2027-05-10T00:00:00Z',
    );

    expect(response.status).toBe(422);
  });

  it('pages in order of start', async () => {
    const creator = await createMember();
    await createEvent({ creator, title: 'Second' });
    await createEvent({ creator, title: 'First', startAt: '2027-05-10T08:00:00Z' });

    const { body: firstPage } = await creator.client.get('/events?limit=1');

    expect(firstPage.items).toMatchObject([{ title: 'First' }]);
    expect(await listTitles(creator, `cursor=${firstPage.nextCursor}`)).toEqual(['Second']);
  });
});
