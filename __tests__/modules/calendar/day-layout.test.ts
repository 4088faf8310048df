import { formatTime, parseDate } from '../../../src/i18n/format-dates';
import { layOutBlocks, listDayHours } from '../../../src/modules/calendar/day-layout';

function layOutPeriods(date, ...periods) {
  const entries = periods.map(([start, end]) => ({
    start: parseDate(`${date}T${start}`),
    end: parseDate(`${date}T${end}`),
  }));
  return layOutBlocks(entries, parseDate(date));
}

it.each([
  ['2027-01-14', 24, ['00:00', '01:00', '02:00', '03:00']],
  ['2027-03-28', 23, ['00:00', '01:00', '03:00', '04:00']],
  ['2027-10-31', 25, ['00:00', '01:00', '02:00', '02:00']],
])('lists the hours of %s, which has %i', (date, expectedCount, expectedFirstHours) => {
  const hours = listDayHours(parseDate(date));

  expect(hours).toHaveLength(expectedCount);
  expect(hours.slice(0, 4).map(formatTime)).toEqual(expectedFirstHours);
});

it.each([
  ['2027-03-28', 480],
  ['2027-10-31', 600],
])('places 09:00 on %s at minute %i', (date, expectedMinute) => {
  expect(layOutPeriods(date, ['09:00', '10:00'])).toMatchObject([{ startMinute: expectedMinute }]);
});

it('places overlapping entries side by side and reuses a free column', () => {
  const blocks = layOutPeriods(
    '2027-01-14',
    ['09:00', '12:00'],
    ['09:30', '10:00'],
    ['10:00', '11:00'],
    ['12:00', '13:00'],
  );

  expect(blocks).toMatchObject([
    { columnIndex: 0, columnCount: 2 },
    { columnIndex: 1, columnCount: 2 },
    { columnIndex: 1, columnCount: 2 },
    { columnIndex: 0, columnCount: 1 },
  ]);
});

it.each([
  ['2027-01-14', { startMinute: 1320, endMinute: 1440 }],
  ['2027-01-15', { startMinute: 0, endMinute: 120 }],
])('clips an entry that crosses midnight to %s', (date, expectedBlock) => {
  const entry = { start: parseDate('2027-01-14T22:00'), end: parseDate('2027-01-15T02:00') };

  expect(layOutBlocks([entry], parseDate(date))).toMatchObject([expectedBlock]);
});

it('keeps a task due at 23:59 within the grid', () => {
  expect(layOutPeriods('2027-01-14', ['23:59', '23:59'])).toMatchObject([
    { startMinute: 1410, endMinute: 1440 },
  ]);
});
