import { lightFormat } from 'date-fns/lightFormat';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { getWorkingInstant } from '../../dev/demo/dates.js';

describe('getWorkingInstant', () => {
  afterEach(() => void vi.useRealTimers());

  it.each([
    ['a Tuesday noon', '2027-01-12T12:00', -60, '2027-01-12 11:00'],
    ['a Tuesday night', '2027-01-12T23:30', -60, '2027-01-12 17:00'],
    ['a Monday before work', '2027-01-11T00:39', -60, '2027-01-08 17:00'],
    ['a Friday evening', '2027-01-08T20:00', 120, '2027-01-11 10:00'],
    ['a Sunday noon', '2027-01-10T12:00', -60, '2027-01-10 11:00'],
    ['1 January before work', '2027-01-01T00:10', -60, '2026-12-31 17:00'],
  ])('from %s (%s), %i minutes give %s', (_description, now, minuteOffset, expectedTime) => {
    vi.setSystemTime(new Date(now));

    expect(lightFormat(getWorkingInstant(minuteOffset), 'yyyy-MM-dd HH:mm')).toBe(expectedTime);
  });
});
