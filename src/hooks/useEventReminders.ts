import { t } from 'i18next';
import { useMemo } from 'react';
import { getReminderTime, type CalendarEvent } from '../api/events/event-queries';
import { useAccountEvents } from '../api/notifications/account-events';
import { useNotificationSettings } from '../api/notifications/push-settings';
import { useAccount } from '../api/scope';
import { formatDay, formatDayAndTime } from '../i18n/format-dates';
import type { Synced } from '../offline/pending-overlay';
import { joinCaption } from '../utils/text';

export interface Reminder {
  /** Changes with `triggerAt`, so that a moved event is a new reminder. */
  id: string;
  triggerAt: Date;
  event: Synced<CalendarEvent>;
}

export function isReminderDue({ triggerAt, event }: Reminder, now: Date): boolean {
  return triggerAt <= now && new Date(event.endAt) > now;
}

/** The event's start and location, worded for reading at `shownAt`. */
export function describeReminder({ event }: Reminder, shownAt: Date): string {
  const start = event.startDate
    ? t('notifications.reminder.allDay', { day: formatDay(event.startDate, shownAt) })
    : formatDayAndTime(event.startAt, shownAt);
  return joinCaption(start, event.location);
}

function buildReminders(events: Synced<CalendarEvent>[], userId: string): Reminder[] {
  return events
    .flatMap((event) => {
      const triggerAt = getReminderTime(event, userId);
      return triggerAt ? { id: `${event.id}-${triggerAt.getTime()}`, triggerAt, event } : [];
    })
    .sort((left, right) => left.triggerAt.getTime() - right.triggerAt.getTime());
}

/** The past and future reminders of all of the user's domains, earliest first. */
export function useEventReminders(now: Date): Reminder[] {
  const { userId } = useAccount();
  const events = useAccountEvents(now);
  const isEnabled = useNotificationSettings().data?.calendar ?? true;
  return useMemo(
    () => (isEnabled ? buildReminders(events, userId) : []),
    [events, isEnabled, userId],
  );
}
