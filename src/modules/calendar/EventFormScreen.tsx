import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEvent } from '../../api/events/event-queries';
import { useDomainScope } from '../../api/scope';
import { FallbackScreen } from '../../components/screen/FallbackScreen';
import { useLastDefined } from '../../hooks/useLastDefined';
import { EventForm } from './components/EventForm';
import { getEventValues, getNewEventValues } from './event-form';
import type { CalendarRoutes } from './routes';

function ExistingEventForm({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const eventQuery = useEvent(eventId);
  const event = useLastDefined(eventQuery.data);
  return event ? (
    <EventForm event={event} initialValues={getEventValues(event)} />
  ) : (
    <FallbackScreen title={t('calendar.editEvent')} query={eventQuery} />
  );
}

export function EventFormScreen({
  route,
}: StaticScreenProps<CalendarRoutes['EventForm']>): ReactElement {
  const { userId } = useDomainScope();
  const { eventId, prefill } = route.params;
  return eventId ? (
    <ExistingEventForm eventId={eventId} />
  ) : (
    <EventForm initialValues={getNewEventValues(userId, prefill)} />
  );
}
