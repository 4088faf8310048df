import { useEffect, useEffectEvent, useMemo } from 'react';
import { getMonthPeriod, useMonthEvents } from '../../api/events/event-queries';
import { useMyBookings } from '../../api/fleet/booking-queries';
import type { ListResult } from '../../api/lists';
import type { QueryState } from '../../api/query-state';
import { useDomainScope, useIsOnline } from '../../api/scope';
import { useTasks, type Task } from '../../api/tasks/task-queries';
import {
  buildBookingEntry,
  buildEventEntry,
  buildTaskEntry,
  type CalendarEntry,
} from './calendar-entries';

/** The user's open tasks. Each page that arrives requests the next. */
function useAllOwnTasks(): ListResult<Task> {
  const tasks = useTasks({ filter: 'mine' });
  const isOnline = useIsOnline();
  const loadNextPage = useEffectEvent(tasks.loadMore);
  useEffect(() => {
    if (isOnline && tasks.hasMore) {
      loadNextPage();
    }
  }, [isOnline, tasks.hasMore, tasks.items]);
  return tasks;
}

export function useCalendarEntries(
  month: Date,
  now: Date,
): { entries: CalendarEntry[]; query: QueryState } {
  const { userId } = useDomainScope();
  const events = useMonthEvents(month);
  const tasks = useAllOwnTasks();
  const bookings = useMyBookings(getMonthPeriod(month));

  const entries = useMemo(
    () => [
      ...events.items.map((event) => buildEventEntry(event, userId)),
      ...tasks.items.flatMap((task) => (task.dueAt ? buildTaskEntry(task, task.dueAt, now) : [])),
      ...bookings.items.map(buildBookingEntry),
    ],
    [events.items, tasks.items, bookings.items, userId, now],
  );

  // A day counts as empty only when all three lists are known.
  const lists = [events, tasks, bookings];
  const { status, failure } = lists.find((list) => list.status !== 'ready') ?? events;
  const refetchLists = (): Promise<unknown> => Promise.all(lists.map((list) => list.refetch()));
  return { entries, query: { status, failure, refetch: refetchLists } };
}
