import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTicketEvents } from '../../../api/events/event-queries';
import { useTicketTasks } from '../../../api/tasks/task-queries';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { RECORD_APPEARANCES } from '../../../components/record-appearance';
import { STATUS_APPEARANCES } from '../../../components/task-appearance';
import { useDirectory } from '../../../contexts/domain';
import { useNow } from '../../../hooks/useNow';
import { formatDay, formatDayAndTime } from '../../../i18n/format-dates';

export function LinkedWorkSection({ ticketId }: { ticketId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
      <Card>
        {tasks.map(({ id, title, assigneeId, status }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={assigneeId ? getMemberName(assigneeId) : t('common.unassigned')}
            leading={<IconTile {...RECORD_APPEARANCES.task} />}
            trailing={
              <Badge label={t(`tasks.statuses.${status}`)} tone={STATUS_APPEARANCES[status].tone} />
            }
            onPress={() => navigation.navigate('TaskDetail', { taskId: id })}
          />
        ))}
        {visits.map(({ id, title, startAt, startDate, endAt }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={startDate ? formatDay(startDate) : formatDayAndTime(startAt)}
            leading={<IconTile {...RECORD_APPEARANCES.event} />}
            trailing={
              new Date(endAt) < now ? (
                <Badge label={t('tickets.linkedWork.past')} />
              ) : (
                <Badge tone="info" label={t('tickets.linkedWork.scheduled')} />
              )
            }
            onPress={() => navigation.navigate('EventDetail', { eventId: id })}
          />
        ))}
      </Card>
    </>
  );
}
