import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfWeek } from 'date-fns/endOfWeek';
import { startOfWeek } from 'date-fns/startOfWeek';
import { getDeviceLocale } from '../../device/locale';

/** The days of the week that contains `day`, from the device's first weekday. */
export function listWeekDays(day: Date): Date[] {
  const { weekStartsOn } = getDeviceLocale();
  return eachDayOfInterval({
    start: startOfWeek(day, { weekStartsOn }),
    end: endOfWeek(day, { weekStartsOn }),
  });
}
