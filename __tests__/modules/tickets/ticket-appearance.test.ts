import { formatAge } from '../../../src/modules/tickets/ticket-appearance';

it.each([
  ['2027-01-14T12:05:00Z', 'now'],
  ['2027-01-14T11:01:00Z', '59 min'],
  ['2027-01-13T12:01:00Z', '23 h'],
  ['2027-01-13T12:00:00Z', '1 d'],
])('formats the age of %s as "%s"', (createdAt, expectedAge) => {
  expect(formatAge(createdAt, new Date('2027-01-14T12:00:00Z'))).toBe(expectedAge);
});
