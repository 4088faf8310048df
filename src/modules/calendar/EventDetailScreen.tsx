import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { findResponse, useEvent } from '../../api/events/event-queries';
import { useDomainScope } from '../../api/scope';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { LinkedTicketSection } from '../../components/LinkedTicketSection';
import { ListRow } from '../../components/lists/ListRow';
import { MemberValueRow } from '../../components/lists/MemberValueRow';
import { ValueRow } from '../../components/lists/ValueRow';
import { FallbackScreen } from '../../components/screen/FallbackScreen';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { Text } from '../../components/Text';
import { useDirectory } from '../../contexts/domain';
import { spacing } from '../../theme';
import { formatEventDays, formatEventTimes, formatReminder } from './calendar-text';
import { AttendeeSection } from './components/AttendeeSection';
import { EventMenu } from './components/EventMenu';
import { ResponseButton } from './components/ResponseButton';
import type { CalendarRoutes } from './routes';

export function EventDetailScreen({
  route,
}: StaticScreenProps<CalendarRoutes['EventDetail']>): ReactElement {
  const { t } = useTranslation();
  const { userId } = useDomainScope();
  const { teams } = useDirectory();
  const eventQuery = useEvent(route.params.eventId);
  const event = eventQuery.data;
  if (!event) {
    return <FallbackScreen title={t('calendar.detailTitle')} query={eventQuery} />;
  }

  const team = teams.find(({ id }) => id === event.teamId);
  const response = findResponse(event, userId);
  return (
    <Screen
      title={t('calendar.detailTitle')}
      headerRight={<EventMenu event={event} />}
      footer={
        response && (
          <ButtonRow>
            <ResponseButton event={event} response="declined" />
            <ResponseButton event={event} response="accepted" />
          </ButtonRow>
        )
      }
    >
      <ScrollContent onRefresh={eventQuery.refetch}>
        <SyncNotice recordId={event.id} />
        <Text role="heading" variant="title" selectable style={styles.title}>
          {event.title}
        </Text>
        <Card>
          <ListRow
            leading={<IconTile icon="calendar-clear" tone="accent" />}
            title={formatEventDays(event)}
            subtitle={formatEventTimes(event)}
          />
          {event.location ? (
            <ValueRow
              icon="location-outline"
              label={t('calendar.fields.location')}
              value={event.location}
            />
          ) : null}
          {team && (
            <ValueRow icon="people-outline" label={t('calendar.fields.team')} value={team.name} />
          )}
          {event.reminderMin !== null && response !== 'declined' && (
            <ValueRow
              icon="notifications-outline"
              label={t('calendar.fields.reminder')}
              value={formatReminder(event.reminderMin, event.allDay)}
            />
          )}
          <MemberValueRow label={t('calendar.fields.creator')} userId={event.creatorId} />
        </Card>
        {event.ticketId !== null && <LinkedTicketSection ticketId={event.ticketId} />}
        {event.attendees.length > 0 && <AttendeeSection event={event} />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: spacing.lg, paddingHorizontal: 2 },
});
