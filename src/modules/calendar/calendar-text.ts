import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import { isThisYear } from 'date-fns/isThisYear';
import { set } from 'date-fns/set';
import { t } from 'i18next';
import { ALL_DAY_REMINDER_HOUR, type CalendarEvent } from '../../api/events/event-queries';
import { formatDate, formatDay, formatTime, parseDate } from '../../i18n/format-dates';
import { joinCaption } from '../../utils/text';
import { coversWholeDay, ENTRY_KINDS, getDayEnd, type CalendarEntry } from './calendar-entries';

/** "Thursday 14 January", with the year if it isn't the current one. */
export function formatFullDay(day: Date): string {
  const year = isThisYear(day) ? undefined : 'numeric';
  return formatDate(day, { weekday: 'long', day: 'numeric', month: 'long', year });
}

/** "3 events · 1 task", or an empty string without entries. */
export function formatEntryCounts(entries: CalendarEntry[]): string {
  const counts = ENTRY_KINDS.map((kind) => {
    const count = entries.filter((entry) => entry.kind === kind).length;
    return count > 0 && t(`calendar.counts.${kind}`, { count });
  });
  return joinCaption(...counts);
}

/** The part of an entry that falls on `day`, as one or two short lines. */
export function formatEntryTimes(entry: CalendarEntry, day: Date): [string, string?] {
  const { kind, start, end } = entry;
  if (kind === 'task') {
    return [formatTime(start)];
  }
  if (coversWholeDay(entry, day)) {
    return [t('calendar.allDay')];
  }
  if (start < day) {
    return [t('calendar.until'), formatTime(end)];
  }
  return end > getDayEnd(day)
    ? [t('calendar.from'), formatTime(start)]
    : [formatTime(start), formatTime(end)];
}

export function formatEventDays(event: CalendarEvent): string {
  const start = parseDate(event.startDate ?? event.startAt);
  const end = parseDate(event.endDate ?? event.endAt);
  return isSameDay(start, end)
    ? formatFullDay(start)
    : t('common.dates.range', { start: formatDay(start), end: formatDay(end) });
}

export function formatEventTimes({ allDay, startAt, endAt }: CalendarEvent): string {
  return allDay
    ? t('calendar.allDay')
    : t('common.dates.range', { start: formatTime(startAt), end: formatTime(endAt) });
}

function formatTimedReminder(reminderMin: number): string {
  if (reminderMin === 0) {
    return t('calendar.reminders.atStart');
  }
  if (reminderMin % minutesInDay === 0) {
    return t('calendar.reminders.days', { count: reminderMin / minutesInDay });
  }
  return reminderMin % minutesInHour === 0
    ? t('calendar.reminders.hours', { count: reminderMin / minutesInHour })
    : t('calendar.reminders.minutes', { count: reminderMin });
}

function formatAllDayReminder(reminderMin: number): string {
  const minutesBeforeMidnight = reminderMin - ALL_DAY_REMINDER_HOUR * minutesInHour;
  const dayCount = Math.ceil(minutesBeforeMidnight / minutesInDay);
  const minutes = dayCount * minutesInDay - minutesBeforeMidnight;
  return t('common.dates.dayAndTime', {
    day:
      dayCount > 0
        ? t('calendar.reminders.days', { count: dayCount })
        : t('calendar.reminders.onTheDay'),
    time: formatTime(set(new Date(), { hours: 0, minutes })),
  });
}

export function formatReminder(reminderMin: number | null, isAllDay: boolean): string {
  if (reminderMin === null) {
    return t('calendar.reminders.none');
  }
  return isAllDay ? formatAllDayReminder(reminderMin) : formatTimedReminder(reminderMin);
}
