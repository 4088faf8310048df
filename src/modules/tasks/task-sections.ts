import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import { t } from 'i18next';
import { isTaskOverdue, type Task } from '../../api/tasks/task-queries';
import { formatListCount, groupItems, type ListSection } from '../../components/lists/list-entries';
import { formatDay, formatDayAndTime, formatTime } from '../../i18n/format-dates';

type DueGroup = 'overdue' | 'today' | 'upcoming' | 'noDate';

function getDueGroup(task: Task, now: Date): DueGroup {
  if (task.dueAt === null) {
    return 'noDate';
  }
  if (isTaskOverdue(task, now)) {
    return 'overdue';
  }
  return isSameDay(task.dueAt, now) ? 'today' : 'upcoming';
}

/** Groups sorted tasks: open ones by when they are due, and closed ones by the day they closed. */
export function buildTaskSections<Item extends Task>(
  tasks: Item[],
  now: Date,
  hasMore: boolean,
): ListSection<Item>[] {
  const groups = groupItems(tasks, (task) =>
    task.closedAt ? startOfDay(task.closedAt).getTime() : getDueGroup(task, now),
  );
  return groups.map(([group, items], index) => ({
    key: String(group),
    header: {
      title:
        typeof group === 'number' ? formatDay(new Date(group), now) : t(`tasks.groups.${group}`),
      color: group === 'overdue' ? 'danger' : undefined,
      detail: formatListCount({ items, hasMore: hasMore && index === groups.length - 1 }),
    },
    items,
  }));
}

/** The due date in a row, without what the row's section already says. */
export function formatRowDueDate(task: Task, now: Date): string | undefined {
  if (task.dueAt === null) {
    return undefined;
  }
  if (isTaskOverdue(task, now)) {
    return formatDayAndTime(task.dueAt, now);
  }
  if (task.closedAt) {
    return t('tasks.dueOn', { day: formatDay(task.dueAt, now) });
  }
  return isSameDay(task.dueAt, now) ? formatTime(task.dueAt) : formatDay(task.dueAt, now);
}
