import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { buildEventEntry, selectDayEntries } from '../../../src/modules/calendar/calendar-entries';
import { buildEvent } from '../../factories/events';

const MAY_DAYS = eachDayOfInterval({ start: new Date(2027, 4, 1), end: new Date(2027, 4, 31) });

function listMayDates(fields) {
  const entries = [buildEventEntry(buildEvent(fields), 'maya')];
  return MAY_DAYS.filter((day) => selectDayEntries(entries, day).length > 0).map((day) =>
    day.getDate(),
  );
}

it.each(['-04:00', '+02:00', '+12:00'])(
  'shows an all-day event created at UTC%s on its own dates',
  (offset) => {
    const dates = listMayDates({
      allDay: true,
      startAt: `2027-05-10T00:00:00${offset}`,
      endAt: `2027-05-13T00:00:00${offset}`,
      startDate: '2027-05-10',
      endDate: '2027-05-12',
    });

    expect(dates).toEqual([10, 11, 12]);
  },
);

it.each([
  ['00:00', [10]],
  ['02:00', [10, 11]],
])('shows an evening event that ends at %s on %j', (endTime, expectedDates) => {
  const dates = listMayDates({
    startAt: '2027-05-10T22:00+02:00',
    endAt: `2027-05-11T${endTime}+02:00`,
  });

  expect(dates).toEqual(expectedDates);
});
