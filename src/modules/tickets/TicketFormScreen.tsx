import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTicket } from '../../api/tickets/ticket-queries';
import { FallbackScreen } from '../../components/screen/FallbackScreen';
import { useLastDefined } from '../../hooks/useLastDefined';
import { TicketForm } from './components/TicketForm';
import type { TicketRoutes } from './routes';

function ExistingTicketForm({ ticketId }: { ticketId: string }): ReactElement {
  const { t } = useTranslation();
  const ticketQuery = useTicket(ticketId);
  const ticket = useLastDefined(ticketQuery.data);
  return ticket ? (
    <TicketForm ticket={ticket} />
  ) : (
    <FallbackScreen title={t('tickets.editDetails')} query={ticketQuery} />
  );
}

export function TicketFormScreen({
  route,
}: StaticScreenProps<TicketRoutes['TicketForm']>): ReactElement {
  const { ticketId } = route.params;
  return ticketId ? <ExistingTicketForm ticketId={ticketId} /> : <TicketForm />;
}
