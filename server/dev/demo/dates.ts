import { addDays } from 'date-fns/addDays';
import { parse } from 'date-fns/parse';

/** Returns the local time `time` (HH:mm) on the day `dayOffset` days from today. */
export function getRelativeInstant(dayOffset: number, time: string): Date {
  return parse(time, 'HH:mm', addDays(new Date(), dayOffset));
}
