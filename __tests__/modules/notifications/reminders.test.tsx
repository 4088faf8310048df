import { screen } from '@testing-library/react-native';
import { buildDomain, buildPage } from '../../factories/accounts';
import { buildEvent } from '../../factories/events';
import { buildNotificationSettings } from '../../factories/notifications';
import { respondWithError } from '../../support/fake-api';
import { pressButton, setOnline } from '../../support/render-app';
import { emitDeviceEvent, renderTwoDomains } from './render-notifications';

const EVENT = buildEvent({ domainId: 'brightwell', reminderMin: 15, location: 'Room 2' });
const EVENT_LINK = 'worklane://domains/brightwell/events/event-1';
const EVENTS_ROUTE = 'GET /domains/brightwell/events';
const BANNER_TEXT = 'Reminder: Supplier review';

function renderWithEvents({ events = [EVENT], permission } = {}) {
  return renderTwoDomains({
    permission,
    routes: { 'GET /domains/norfield/events': buildPage([]), [EVENTS_ROUTE]: buildPage(events) },
  });
}

async function answerInvitationOffline(services, buttonName) {
  await setOnline(false);
  await emitDeviceEvent(services.emitLink, EVENT_LINK);
  await pressButton(buttonName);
}

describe('scheduled reminders', () => {
  it('schedules the reminder of a domain that is not open', async () => {
    const { services } = await renderWithEvents();

    expect(services.notifications.schedule).toMatchObject([
      {
        title: 'Supplier review',
        body: 'Today, 13:00 · Room 2',
        url: EVENT_LINK,
        triggerAt: new Date('2027-01-14T11:45:00Z'),
      },
    ]);
  });

  it('schedules only the nearest 60', async () => {
    const events = Array.from({ length: 61 }, (_value, index) => ({
      ...EVENT,
      id: `event-${index}`,
      reminderMin: index,
    }));

    const { services } = await renderWithEvents({ events });

    expect(services.notifications.schedule).toHaveLength(60);
    expect(services.notifications.schedule[59].triggerAt).toEqual(new Date('2027-01-14T11:59:00Z'));
  });

  it('keeps the wall-clock hour of an all-day reminder across a clock change', async () => {
    jest.setSystemTime(new Date('2027-03-20T12:00:00Z'));
    const event = { ...EVENT, allDay: true, startDate: '2027-03-28', reminderMin: 1440 };

    const { services } = await renderWithEvents({ events: [event] });

    expect(services.notifications.schedule).toMatchObject([
      { triggerAt: new Date('2027-03-27T09:00:00+01:00'), body: 'Tomorrow, all day · Room 2' },
    ]);
  });

  it.each([
    ['the event is deleted', { [EVENTS_ROUTE]: buildPage([]) }],
    ['the reminder is removed', { [EVENTS_ROUTE]: buildPage([{ ...EVENT, reminderMin: null }]) }],
    ['the membership ends', { 'GET /domains': buildPage([buildDomain()]) }],
    [
      'the calendar toggle is off',
      { 'GET /me/notification-settings': buildNotificationSettings({ calendar: false }) },
    ],
    [
      'the session ends',
      {
        'GET /domains': respondWithError(401, 'unauthenticated'),
        'POST /auth/refresh': respondWithError(401, 'invalid_refresh_token'),
      },
    ],
  ])('cancels the reminder when %s', async (_description, routes) => {
    const { api, services } = await renderWithEvents();
    api.setRoutes(routes);

    await emitDeviceEvent(services.notifications.emitArrival);

    expect(services.notifications.schedule).toEqual([]);
  });

  it('cancels the reminder of an event that is declined offline', async () => {
    const { services } = await renderWithEvents();

    await answerInvitationOffline(services, 'Decline');

    expect(services.notifications.schedule).toEqual([]);
  });

  it('asks for permission when an event with a reminder is accepted', async () => {
    const { services } = await renderWithEvents({ permission: 'undetermined' });

    await answerInvitationOffline(services, 'Accept');

    expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('in-app reminders', () => {
  it.each([
    ['denied', '11:44', 0],
    ['denied', '11:45', 1],
    ['denied', '13:00', 0],
    ['granted', '11:45', 0],
  ])('with permission %s at %s UTC, %i show', async (permission, time, expectedCount) => {
    jest.setSystemTime(new Date(`2027-01-14T${time}:00Z`));

    await renderWithEvents({ permission });

    expect(screen.queryAllByText(BANNER_TEXT)).toHaveLength(expectedCount);
  });

  it('stays dismissed after a restart', async () => {
    jest.setSystemTime(new Date('2027-01-14T11:50:00Z'));
    const { restartApp } = await renderWithEvents({ permission: 'denied' });

    await pressButton('Dismiss reminder');
    await restartApp();

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });
});
