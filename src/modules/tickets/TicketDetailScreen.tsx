import type { StaticScreenProps } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTicket } from '../../api/tickets/ticket-queries';
import { Notice } from '../../components/Notice';
import { FallbackScreen } from '../../components/screen/FallbackScreen';
import { Screen } from '../../components/screen/Screen';
import { TicketComposer } from './components/TicketComposer';
import { TicketMenu } from './components/TicketMenu';
import { TicketSummary } from './components/TicketSummary';
import { TicketThread } from './components/TicketThread';
import type { TicketRoutes } from './routes';
import type { ThreadRow } from './thread-rows';

export function TicketDetailScreen({
  route,
}: StaticScreenProps<TicketRoutes['TicketDetail']>): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const ticketQuery = useTicket(route.params.ticketId);
  const ticket = ticketQuery.data;
  if (!ticket) {
    return <FallbackScreen title={t('tickets.detailTitle')} query={ticketQuery} />;
  }

  function scrollToNewestEntry(): void {
    requestAnimationFrame(() => listRef.current?.scrollToEnd({ animated: true }));
  }

  return (
    <Screen
      title={ticket.customerName}
      headerRight={<TicketMenu ticket={ticket} />}
      subheader={<TicketSummary ticket={ticket} />}
      footer={
        ticket.status === 'closed' ? (
          <Notice tone="neutral" icon="archive" message={t('errors.ticket_closed')} />
        ) : (
          <TicketComposer ticket={ticket} onQueued={scrollToNewestEntry} />
        )
      }
    >
      <TicketThread
        key={ticket.id}
        ticket={ticket}
        listRef={listRef}
        refetchTicket={ticketQuery.refetch}
      />
    </Screen>
  );
}
