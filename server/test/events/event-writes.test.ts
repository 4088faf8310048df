import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createInvitation, EVENT_INPUT } from '../factories/events.js';
import { createMember, createTeam } from '../factories/members.js';

// 10–12 May in Berlin.
const ALL_DAY_TIMES = {
  allDay: true,
  startAt: '2027-05-09T22:00:00.000Z',
  endAt: '2027-05-12T22:00:00.000Z',
  startDate: '2027-05-10',
  endDate: '2027-05-12',
};

async function postEvent(fields) {
  const member = await createMember();
  return member.client.post('/events', { ...EVENT_INPUT, ...fields });
}

describe('creating an event', () => {
  it("stores the fields under the client's id", async () => {
    const fields = { id: randomUUID(), location: 'Depot', reminderMin: 15 };

    const response = await postEvent(fields);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      ...EVENT_INPUT,
      ...fields,
      allDay: false,
      attendees: [],
    });
  });

  it.each([
    ['endAt before startAt', { endAt: '2027-05-10T08:00:00Z' }, 'invalid_time_range'],
    ['endAt equal to startAt', { endAt: EVENT_INPUT.startAt }, 'invalid_time_range'],
    ['endDate before startDate', { ...ALL_DAY_TIMES, endDate: '2027-05-09' }, 'invalid_time_range'],
    [
      'an endDate that contradicts endAt',
      { ...ALL_DAY_TIMES, endDate: '2027-06-12' },
      'validation_failed',
    ],
    ['a blank title', { title: ' ' }, 'validation_failed'],
    ['a negative reminderMin', { reminderMin: -1 }, 'validation_failed'],
    ['a reminderMin over four weeks', { reminderMin: 40_321 }, 'validation_failed'],
    [
      '501 attendees',
      { attendeeIds: Array.from({ length: 501 }, () => randomUUID()) },
      'validation_failed',
    ],
  ])('returns 422 for %s', async (_description, fields, expectedCode) => {
    const response = await postEvent(fields);

    expect(response.status).toBe(422);
    expect(response.body.code).toBe(expectedCode);
  });

  it('refuses an attendee from another domain', async () => {
    const { userId } = await createMember();

    const response = await postEvent({ attendeeIds: [userId] });

    expect(response.body.code).toBe('member_unknown');
  });

  it('refuses a team from another domain', async () => {
    const team = await createTeam(await createMember());

    const response = await postEvent({ teamId: team.id });

    expect(response.body.code).toBe('team_unknown');
  });

  it.each([
    ['Honolulu', '2027-01-10T00:00:00-10:00', '2027-01-11T00:00:00-10:00', '2027-01-10'],
    ['Auckland', '2027-01-10T00:00:00+13:00', '2027-01-11T00:00:00+13:00', '2027-01-10'],
    [
      'Berlin on a 23-hour day',
      '2027-03-28T00:00:00+01:00',
      '2027-03-29T00:00:00+02:00',
      '2027-03-28',
    ],
    [
      'Berlin on a 25-hour day',
      '2027-10-31T00:00:00+02:00',
      '2027-11-01T00:00:00+01:00',
      '2027-10-31',
    ],
  ])('derives the date of an all-day event in %s', async (_zone, startAt, endAt, expectedDate) => {
    const response = await postEvent({ allDay: true, startAt, endAt });

    expect(response.body).toMatchObject({ startDate: expectedDate, endDate: expectedDate });
  });
});

describe('editing an event', () => {
  it('keeps the times of an all-day event when its title changes', async () => {
    const { creator, eventPath } = await createInvitation(ALL_DAY_TIMES);

    await creator.client.patch(eventPath, { title: 'Trade fair' });

    const { body } = await creator.client.get('/events');
    expect(body.items).toMatchObject([{ title: 'Trade fair', ...ALL_DAY_TIMES }]);
  });

  it('moves endDate with endAt', async () => {
    const { creator, eventPath } = await createInvitation(ALL_DAY_TIMES);

    const response = await creator.client.patch(eventPath, { endAt: '2027-05-14T22:00:00Z' });

    expect(response.body).toMatchObject({ startDate: '2027-05-10', endDate: '2027-05-14' });
  });

  it('clears the dates when allDay becomes false', async () => {
    const { creator, eventPath } = await createInvitation(ALL_DAY_TIMES);

    const response = await creator.client.patch(eventPath, { allDay: false });

    expect(response.body).toMatchObject({ allDay: false, startDate: null, endDate: null });
  });

  it('refuses a startAt after the stored endAt', async () => {
    const { creator, eventPath } = await createInvitation();

    const response = await creator.client.patch(eventPath, { startAt: '2027-05-10T11:00:00Z' });

    expect(response.body.code).toBe('invalid_time_range');
  });

  it('refuses a team from another domain', async () => {
    const { creator, eventPath } = await createInvitation();
    const team = await createTeam(await createMember());

    const response = await creator.client.patch(eventPath, { teamId: team.id });

    expect(response.body.code).toBe('team_unknown');
  });

  it('keeps concurrent edits to different fields', async () => {
    const { creator, attendee, eventPath } = await createInvitation({ role: 'manager' });

    await Promise.all([
      creator.client.patch(eventPath, { title: 'Review' }),
      attendee.client.patch(eventPath, { location: 'Depot' }),
    ]);

    const response = await creator.client.get(eventPath);
    expect(response.body).toMatchObject({ title: 'Review', location: 'Depot' });
  });
});

describe('event permissions', () => {
  it.each([
    ['patch', 'member', 403],
    ['patch', 'manager', 200],
    ['patch', 'admin', 200],
    ['delete', 'member', 403],
    ['delete', 'manager', 204],
    ['delete', 'admin', 204],
  ])('answers %s by an attending %s with %i', async (method, role, expectedStatus) => {
    const { attendee, eventPath } = await createInvitation({ role });

    const response = await attendee.client[method](eventPath, { title: 'Review' });

    expect(response.status).toBe(expectedStatus);
  });

  it.each(['get', 'patch', 'delete'])(
    'answers %s by an uninvited admin with 404',
    async (method) => {
      const { creator, eventPath } = await createInvitation();
      const admin = await createMember({ domain: creator.domain, role: 'admin' });

      const response = await admin.client[method](eventPath);

      expect(response.status).toBe(404);
    },
  );
});
