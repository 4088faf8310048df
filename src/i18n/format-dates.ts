import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';
import { getDeviceLocale } from '../device/locale';

/** A Date, an ISO instant, or a calendar date (YYYY-MM-DD), which is read as local midnight. */
export type DateInput = Date | string;

const formatters = new Map<string, Intl.DateTimeFormat>();

export function parseDate(value: DateInput): Date {
  return typeof value === 'string' ? parseISO(value) : value;
}

/** Returns the local calendar date of `date` in the API's format, YYYY-MM-DD. */
export function formatIsoDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Formats in the device's locale. Formatters are cached, since creating one is slow on Hermes. */
export function formatDate(value: DateInput, options: Intl.DateTimeFormatOptions): string {
  const { languageTag, timeZone } = getDeviceLocale();
  const cacheKey = JSON.stringify([languageTag, timeZone, options]);
  const formatter = formatters.get(cacheKey) ?? new Intl.DateTimeFormat(languageTag, options);
  formatters.set(cacheKey, formatter);
  return formatter.format(parseDate(value));
}

export function formatTime(value: DateInput): string {
  const { is24HourClock } = getDeviceLocale();
  const hourCycle = is24HourClock ? 'h23' : 'h12';
  return formatDate(
    value,
    is24HourClock === undefined
      ? { timeStyle: 'short' }
      : { hour: is24HourClock ? '2-digit' : 'numeric', minute: '2-digit', hourCycle },
  );
}

/** "Today", "Tomorrow", "Yesterday", "Mon 18 Jan", or "18 Dec 2026" in another year. */
export function formatDay(value: DateInput, now = new Date()): string {
  const date = parseDate(value);
  switch (differenceInCalendarDays(date, now)) {
    case 0:
      return t('common.dates.today');
    case 1:
      return t('common.dates.tomorrow');
    case -1:
      return t('common.dates.yesterday');
    default:
      return formatDate(date, {
        day: 'numeric',
        month: 'short',
        ...(isSameYear(date, now) ? { weekday: 'short' } : { year: 'numeric' }),
      });
  }
}

export function formatDayAndTime(value: DateInput, now = new Date()): string {
  return t('common.dates.dayAndTime', { day: formatDay(value, now), time: formatTime(value) });
}

/** The time alone today; otherwise the day and the time. */
export function formatTimestamp(value: DateInput, now = new Date()): string {
  return isSameDay(parseDate(value), now) ? formatTime(value) : formatDayAndTime(value, now);
}

/** "Today, 11:00 – 13:00". The end names its day only if that differs. */
export function formatTimeRange(start: DateInput, end: DateInput, now = new Date()): string {
  const endText = isSameDay(parseDate(start), parseDate(end))
    ? formatTime(end)
    : formatDayAndTime(end, now);
  return t('common.dates.range', { start: formatDayAndTime(start, now), end: endText });
}

/** "just now", "4 min ago", "3 h ago", then the day. */
export function formatTimeAgo(value: DateInput, now = new Date()): string {
  const minuteCount = differenceInMinutes(now, parseDate(value));
  const hourCount = differenceInHours(now, parseDate(value));
  if (minuteCount < 1) {
    return t('common.dates.justNow');
  }
  if (hourCount < 1) {
    return t('common.dates.minutesAgo', { count: minuteCount });
  }
  return hourCount < 24 ? t('common.dates.hoursAgo', { count: hourCount }) : formatDay(value, now);
}
