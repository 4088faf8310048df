import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTicketEvents } from '../../../api/events/event-queries';
import { useTicketTasks } from '../../../api/tasks/task-queries';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { STATUS_APPEARANCES } from '../../../components/task-appearance';
import { useDirectory } from '../../../contexts/domain';
import { useNow } from '../../../hooks/useNow';
import { formatDay, formatDayAndTime } from '../../../i18n/format-dates';
import { spacing } from '../../../theme';
import { LinkedWorkRow } from './LinkedWorkRow';

export function LinkedWorkSection({ ticketId }: { ticketId: string }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const { getMemberName } = useDirectory();
  const tasks = useTicketTasks(ticketId).items;
  const visits = useTicketEvents(ticketId).items;
  if (tasks.length === 0 && visits.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('tickets.linkedWork.title')} />
      <Card style={styles.card}>
        {tasks.map((task) => (
          <LinkedWorkRow
            key={task.id}
            recordType="task"
            record={task}
            caption={task.assigneeId ? getMemberName(task.assigneeId) : t('common.unassigned')}
            status={{
              label: t(`tasks.statuses.${task.status}`),
              tone: STATUS_APPEARANCES[task.status].tone,
            }}
          />
        ))}
        {visits.map((visit) => (
          <LinkedWorkRow
            key={visit.id}
            recordType="event"
            record={visit}
            caption={visit.startDate ? formatDay(visit.startDate) : formatDayAndTime(visit.startAt)}
            status={
              new Date(visit.endAt) < now
                ? { label: t('tickets.linkedWork.past'), tone: 'neutral' }
                : { label: t('tickets.linkedWork.scheduled'), tone: 'info' }
            }
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.lg },
});
