import { formatReminder } from '../../../src/modules/calendar/calendar-text';
import {
  createEventFormSchema,
  getNewEventValues,
  moveStart,
  switchAllDay,
} from '../../../src/modules/calendar/event-form';

function buildValues(fields) {
  return getNewEventValues('maya', { title: 'Site visit', ...fields });
}

it.each([
  ['2027-03-28', '2027-03-27T23:00:00.000Z', '2027-03-28T22:00:00.000Z'],
  ['2027-10-31', '2027-10-30T22:00:00.000Z', '2027-10-31T23:00:00.000Z'],
])('stores an all-day event on %s from midnight to midnight', (date, startAt, endAt) => {
  const values = buildValues({ allDay: true, startAt: `${date}T10:00:00.000Z` });

  expect(createEventFormSchema().parse(values)).toMatchObject({
    startAt,
    endAt,
    startDate: date,
    endDate: date,
  });
});

it('keeps the duration when the start moves', () => {
  const values = buildValues({ startAt: '2027-01-14T09:00:00Z', endAt: '2027-01-14T10:30:00Z' });

  expect(moveStart(values, new Date('2027-01-20T14:00:00Z')).endAt).toBe(
    '2027-01-20T15:30:00.000Z',
  );
});

it('keeps the day count when an all-day event moves across a clock change', () => {
  const values = buildValues({
    allDay: true,
    startAt: '2027-03-20T21:00:00Z',
    endAt: '2027-03-21T22:30:00Z',
  });

  const changes = moveStart(values, new Date('2027-03-27T21:00:00Z'));

  expect(createEventFormSchema().parse({ ...values, ...changes }).endDate).toBe('2027-03-28');
});

it('makes an event that ends at midnight a single all-day event', () => {
  const values = buildValues({ startAt: '2027-01-14T22:00:00Z', endAt: '2027-01-14T23:00:00Z' });

  const changes = switchAllDay(values, true);

  expect(createEventFormSchema().parse({ ...values, ...changes }).endDate).toBe('2027-01-14');
});

it.each([
  [15, false, '15 min before'],
  [120, false, '2 hours before'],
  [0, true, 'On the day, 09:00'],
  [1440, true, '1 day before, 09:00'],
])('labels reminderMin %i with allDay %s as "%s"', (reminderMin, isAllDay, expectedLabel) => {
  expect(formatReminder(reminderMin, isAllDay)).toBe(expectedLabel);
});
