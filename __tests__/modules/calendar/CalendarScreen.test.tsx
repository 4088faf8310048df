import { screen } from '@testing-library/react-native';
import { buildPage } from '../../factories/accounts';
import { buildEvent } from '../../factories/events';
import { buildBooking } from '../../factories/fleet';
import { buildTask } from '../../factories/tasks';
import { respondWithError } from '../../support/fake-api';
import { setFakeLocale } from '../../support/fake-locale';
import { openTab, pressButton, pressControl, renderApp, setOnline } from '../../support/render-app';
import { openCalendar } from './open-calendar';

const DUE_TASK = buildTask({ dueAt: '2027-01-14T10:00:00.000Z' });
const BOOKING = buildBooking({
  id: 'booking-1',
  vehiclePlate: 'NF21 KLM',
  userId: 'maya',
  status: 'reserved',
  startAt: '2027-01-14T08:00:00.000Z',
  endAt: '2027-01-14T11:00:00.000Z',
});

it.each([
  ['de-DE', 7, 2],
  ['en-US', 1, 1],
])(
  'under %s, shows 1 August 2027 in column %i',
  async (languageTag, expectedColumn, firstWeekday) => {
    jest.setSystemTime(new Date('2027-08-10T10:00:00Z'));
    setFakeLocale({ languageTag, firstWeekday });

    await openCalendar();

    const dayCells = screen.getAllByRole('radio', { name: /Jul|August/ });
    expect(dayCells[expectedColumn - 1]).toHaveTextContent('1');
  },
);

it("lists only the selected day's events", async () => {
  await openCalendar({ events: [buildEvent()] });
  expect(screen.getByText('Supplier review')).toBeOnTheScreen();

  await pressControl('radio', /15 January/);

  expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
});

it("counts every row of the day's agenda", async () => {
  await openCalendar({
    events: [buildEvent()],
    routes: { 'GET /domains/*/tasks': buildPage([DUE_TASK]) },
  });

  expect(screen.getByText('2 planned')).toBeOnTheScreen();
});

it('returns to the current month with Today', async () => {
  await openCalendar();
  await pressButton('Next month');
  expect(screen.getByText('February 2027')).toBeOnTheScreen();

  await pressButton('Today');

  expect(screen.getByRole('radio', { name: /14 January/ })).toBeChecked();
});

it('opens a due task from the second page of tasks', async () => {
  const firstPage = buildPage([buildTask({ id: 'task-0', title: 'Order filters' })], 'page-2');
  await openCalendar({
    routes: {
      'GET /domains/*/tasks': ({ query }) => (query.cursor ? buildPage([DUE_TASK]) : firstPage),
    },
  });

  await pressButton('Inspect boiler · 11:00 · Task due');

  expect(screen.getByRole('heading', { name: 'Inspect boiler' })).toBeOnTheScreen();
});

it('opens a booking', async () => {
  const { api } = await openCalendar({
    routes: { 'GET /domains/*/bookings': buildPage([BOOKING]) },
  });

  await pressButton(/^NF21 KLM.*Vehicle booking$/);

  expect(api.getRequests('GET /domains/*/bookings/booking-1')).toHaveLength(1);
});

it('shows prefetched events and bookings when it is first opened offline', async () => {
  await renderApp({
    routes: {
      'GET /domains/*/events': buildPage([buildEvent()]),
      'GET /domains/*/bookings': buildPage([BOOKING]),
    },
  });
  await setOnline(false);

  await openTab('Calendar');

  expect(screen.getByText('Supplier review')).toBeOnTheScreen();
  expect(screen.getByText('NF21 KLM')).toBeOnTheScreen();
});

it('says that a month is not saved when it is first opened offline', async () => {
  await openCalendar();
  await setOnline(false);

  await pressButton('Previous month');

  expect(screen.getByText('Not saved on this phone yet')).toBeOnTheScreen();
});

it('offers a retry when the events fail to load', async () => {
  await openCalendar({
    routes: { 'GET /domains/*/events': respondWithError(500, 'internal_error') },
  });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('starts an event at a tapped hour', async () => {
  await openCalendar();
  await pressControl('radio', 'Day');

  await pressButton('New event at 15:00');

  expect(screen.getByRole('button', { name: 'Starts, Today, 15:00' })).toBeOnTheScreen();
});
