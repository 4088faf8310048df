import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDomainScope } from '../../../api/scope';
import {
  TASK_PRIORITIES,
  TASK_STATUSES,
  isTaskOverdue,
  type Task,
} from '../../../api/tasks/task-queries';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { MemberValueRow } from '../../../components/lists/MemberValueRow';
import { ValueRow } from '../../../components/lists/ValueRow';
import { buildAssigneeOptions } from '../../../components/sheets/member-options';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { PRIORITY_TONES, STATUS_APPEARANCES } from '../../../components/task-appearance';
import { useCurrentDomain, useDirectory } from '../../../contexts/domain';
import { useNow } from '../../../hooks/useNow';
import { formatDayAndTime } from '../../../i18n/format-dates';
import type { ColorName } from '../../../theme';
import { DueDateSheet } from './DueDateSheet';

type PropertyValues = Pick<Task, 'status' | 'assigneeId' | 'dueAt' | 'priority'>;

interface TaskPropertiesProps {
  values: PropertyValues;
  /** The saved task, unless it is new. */
  task?: Task;
  /** Without it, the card is read-only. */
  onChange?: (changes: Partial<PropertyValues>) => void;
}

/** The status, assignee, due date and priority, as the detail screen and the form show them. */
export function TaskProperties({ values, task, onChange }: TaskPropertiesProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { userId } = useDomainScope();
  const { canAssignTasks } = useCurrentDomain().permissions;
  const { activeMembers } = useDirectory();
  const [openProperty, setOpenProperty] = useState<keyof PropertyValues>();
  const closeSheet = (): void => setOpenProperty(undefined);
  const getPressHandler = (property: keyof PropertyValues): (() => void) | undefined =>
    onChange && (() => setOpenProperty(property));

  const { status, assigneeId, dueAt, priority } = values;
  const statusOptions = TASK_STATUSES.filter(
    (value) => task?.status !== 'cancelled' || value !== 'done',
  ).map((value) => ({
    value,
    label: t(`tasks.statuses.${value}`),
    leading: <IconTile {...STATUS_APPEARANCES[value]} />,
  }));
  const priorityOptions = TASK_PRIORITIES.map((value) => ({
    value,
    label: t(`tasks.priorities.${value}`),
    leading: <IconTile icon="flag" tone={PRIORITY_TONES[value]} />,
  }));
  const assignableMembers = activeMembers.filter(
    (member) => canAssignTasks || member.userId === userId,
  );

  function getDueColor(): ColorName {
    if (dueAt === null) {
      return 'textMuted';
    }
    return task && isTaskOverdue({ ...task, dueAt }, now) ? 'danger' : 'text';
  }

  return (
    <>
      <Card>
        <ValueRow
          icon="contrast-outline"
          label={t('tasks.fields.status')}
          value={t(`tasks.statuses.${status}`)}
          onPress={getPressHandler('status')}
        >
          <Badge label={t(`tasks.statuses.${status}`)} tone={STATUS_APPEARANCES[status].tone} />
        </ValueRow>
        <MemberValueRow
          label={t('tasks.fields.assignee')}
          userId={assigneeId}
          onPress={getPressHandler('assigneeId')}
        />
        <ValueRow
          icon="calendar-clear-outline"
          label={t('tasks.fields.due')}
          value={dueAt === null ? t('tasks.due.none') : formatDayAndTime(dueAt, now)}
          valueColor={getDueColor()}
          onPress={getPressHandler('dueAt')}
        />
        <ValueRow
          icon="flag-outline"
          label={t('tasks.fields.priority')}
          value={t(`tasks.priorities.${priority}`)}
          onPress={getPressHandler('priority')}
        >
          <Badge label={t(`tasks.priorities.${priority}`)} tone={PRIORITY_TONES[priority]} />
        </ValueRow>
        {status === 'done' && task?.completedAt && (
          <ValueRow
            icon="checkmark-done-outline"
            label={t('tasks.fields.completed')}
            value={formatDayAndTime(task.completedAt, now)}
          />
        )}
      </Card>

      {openProperty === 'status' && (
        <OptionSheet
          title={t('tasks.fields.status')}
          options={statusOptions}
          value={status}
          onChange={(value) => onChange?.({ status: value })}
          onClose={closeSheet}
        />
      )}
      {openProperty === 'assigneeId' && (
        <OptionSheet
          title={t('tasks.fields.assignee')}
          options={buildAssigneeOptions(assignableMembers, userId)}
          value={assigneeId}
          onChange={(value) => onChange?.({ assigneeId: value })}
          onClose={closeSheet}
        />
      )}
      {openProperty === 'dueAt' && (
        <DueDateSheet
          dueAt={dueAt}
          onChange={(value) => onChange?.({ dueAt: value })}
          onClose={closeSheet}
        />
      )}
      {openProperty === 'priority' && (
        <OptionSheet
          title={t('tasks.fields.priority')}
          options={priorityOptions}
          value={priority}
          onChange={(value) => onChange?.({ priority: value })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
