import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';

const WORKDAY_START_TIME = '08:00';
export const WORKDAY_MINUTES = 10 * 60;

/** Returns the local time `time` (HH:mm), `dayOffset` workdays from today. Today always is one. */
export function getRelativeInstant(dayOffset: number, time: string): Date {
  const day = dayOffset === 0 ? new Date() : addBusinessDays(new Date(), dayOffset);
  return parse(time, 'HH:mm', day);
}

export function formatRelativeDate(dayOffset: number): string {
  return lightFormat(getRelativeInstant(dayOffset, '12:00'), 'yyyy-MM-dd');
}

/** Returns the instant `minuteOffset` minutes from now, counting only working hours. */
export function getWorkingInstant(minuteOffset: number): Date {
  const minutesSinceStart = differenceInMinutes(
    new Date(),
    getRelativeInstant(0, WORKDAY_START_TIME),
  );
  const minuteCount = Math.min(Math.max(minutesSinceStart, 0), WORKDAY_MINUTES) + minuteOffset;
  const dayOffset = Math.floor(minuteCount / WORKDAY_MINUTES);
  return addMinutes(
    getRelativeInstant(dayOffset, WORKDAY_START_TIME),
    minuteCount - dayOffset * WORKDAY_MINUTES,
  );
}
