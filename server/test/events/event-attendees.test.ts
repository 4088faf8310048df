import { describe, expect, it } from 'vitest';
import { createEvent, createInvitation, EVENT_INPUT } from '../factories/events.js';
import { createMember, createTeam } from '../factories/members.js';
import { findNotificationTypes } from '../factories/notifications.js';

const LATER_END = { endAt: '2027-05-10T11:00:00.000Z' };

async function getResponses(member, eventPath) {
  const { body: event } = await member.client.get(eventPath);
  return event.attendees.map((attendee) => attendee.response);
}

describe('responses', () => {
  it('starts as accepted for the creator and pending for the others', async () => {
    const creator = await createMember();
    const attendee = await createMember({ domain: creator.domain });
    const attendeeIds = [creator.userId, attendee.userId];

    const { body: event } = await creator.client.post('/events', { ...EVENT_INPUT, attendeeIds });

    expect(event.attendees).toContainEqual({ userId: creator.userId, response: 'accepted' });
    expect(event.attendees).toContainEqual({ userId: attendee.userId, response: 'pending' });
  });

  it.each(['accepted', 'declined'])('stores the response %s', async (response) => {
    const { attendee, eventPath } = await createInvitation();

    await attendee.client.put(`${eventPath}/response`, { response });

    expect(await getResponses(attendee, eventPath)).toEqual([response]);
  });

  it('returns 403 for a team member who is not an attendee', async () => {
    const creator = await createMember();
    const teammate = await createMember({ domain: creator.domain });
    const team = await createTeam({ domain: creator.domain, members: [teammate] });
    const event = await createEvent({ creator, team });

    const response = await teammate.client.put(`/events/${event.id}/response`, {
      response: 'accepted',
    });

    expect(response.status).toBe(403);
  });

  it.each([
    ['a new time', LATER_END, 'pending'],
    ['the same time', EVENT_INPUT, 'accepted'],
    ['a new location', { location: 'Depot' }, 'accepted'],
  ])(
    'after an edit with %s (%j), an acceptance is %s',
    async (_description, changes, expectedResponse) => {
      const { creator, eventPath } = await createInvitation({ response: 'accepted' });

      await creator.client.patch(eventPath, changes);

      expect(await getResponses(creator, eventPath)).toEqual([expectedResponse]);
    },
  );

  it('keeps the response of the attendee who changes the time', async () => {
    const { attendee, eventPath } = await createInvitation({
      role: 'manager',
      response: 'accepted',
    });

    await attendee.client.patch(eventPath, LATER_END);

    expect(await getResponses(attendee, eventPath)).toEqual(['accepted']);
  });

  it('keeps a response when another attendee is added', async () => {
    const { creator, attendee, eventPath } = await createInvitation({ response: 'declined' });

    const { body: event } = await creator.client.patch(eventPath, {
      attendeeIds: [attendee.userId, creator.userId],
    });

    expect(event.attendees).toContainEqual({ userId: attendee.userId, response: 'declined' });
  });

  it('returns 409 for a response to a time that has since changed', async () => {
    const { attendee, eventPath } = await createInvitation(LATER_END);

    const response = await attendee.client.put(`${eventPath}/response`, {
      response: 'accepted',
      expectedEndAt: EVENT_INPUT.endAt,
    });

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('stale_decision');
  });

  it('ends as pending when an acceptance races with a change of time', async () => {
    const { creator, attendee, eventPath } = await createInvitation();

    await Promise.all([
      creator.client.patch(eventPath, LATER_END),
      attendee.client.put(`${eventPath}/response`, {
        response: 'accepted',
        expectedEndAt: EVENT_INPUT.endAt,
      }),
    ]);

    expect(await getResponses(creator, eventPath)).toEqual(['pending']);
  });
});

describe('leaving the domain', () => {
  it.each([
    ['removes the attendee from an upcoming event', '2999', []],
    ['keeps the attendee of a past event', '2020', ['pending']],
  ])('%s', async (_description, year, expectedResponses) => {
    const { creator, attendee, eventPath } = await createInvitation({
      startAt: `${year}-05-10T09:00:00Z`,
      endAt: `${year}-05-10T10:00:00Z`,
    });

    await attendee.client.post('/leave');

    expect(await getResponses(creator, eventPath)).toEqual(expectedResponses);
  });
});

describe('event notifications', () => {
  it('notifies the attendees of a new event', async () => {
    const creator = await createMember();
    const attendee = await createMember({ domain: creator.domain });

    await creator.client.post('/events', { ...EVENT_INPUT, attendeeIds: [attendee.userId] });

    expect(await findNotificationTypes(attendee)).toEqual(['event_invited']);
  });

  it.each([
    [LATER_END, ['event_changed']],
    [{ location: 'Depot' }, ['event_changed']],
    [{ attendeeIds: [] }, ['event_cancelled']],
    [{ title: 'Review', reminderMin: 5 }, []],
  ])('after the edit %j, an attendee gets %j', async (changes, expectedTypes) => {
    const { creator, attendee, eventPath } = await createInvitation();

    await creator.client.patch(eventPath, changes);

    expect(await findNotificationTypes(attendee)).toEqual(expectedTypes);
  });

  it('sends only an invitation to someone added while the time changes', async () => {
    const { creator, eventPath } = await createInvitation();
    const newAttendee = await createMember({ domain: creator.domain });

    await creator.client.patch(eventPath, { ...LATER_END, attendeeIds: [newAttendee.userId] });

    expect(await findNotificationTypes(newAttendee)).toEqual(['event_invited']);
  });

  it.each([
    ['creator', 'attendee'],
    ['attendee', 'creator'],
  ])('when the %s deletes the event, notifies the %s', async (actor, recipient) => {
    const invitation = await createInvitation({ role: 'manager' });

    await invitation[actor].client.delete(invitation.eventPath);

    expect(await findNotificationTypes(invitation[recipient])).toEqual(['event_cancelled']);
  });
});
