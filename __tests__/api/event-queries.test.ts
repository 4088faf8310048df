import { getReminderTime } from '../../src/api/events/event-queries';
import { buildEvent } from '../factories/events';

it.each([
  ['a timed event', { reminderMin: 15 }, new Date('2027-01-14T11:45:00Z')],
  [
    'an all-day event on the day the clocks change',
    { reminderMin: 1440, allDay: true, startDate: '2027-03-28' },
    new Date('2027-03-27T09:00:00+01:00'),
  ],
  ['an event without a reminder', { reminderMin: null }, null],
  [
    'a declined event',
    { reminderMin: 15, attendees: [{ userId: 'maya', response: 'declined' }] },
    null,
  ],
])('returns the reminder time of %s', (_description, fields, expectedTime) => {
  expect(getReminderTime(buildEvent(fields), 'maya')).toEqual(expectedTime);
});
