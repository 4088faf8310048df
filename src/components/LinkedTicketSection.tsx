import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTicket } from '../api/tickets/ticket-queries';
import { joinCaption } from '../utils/text';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { ListRow } from './lists/ListRow';
import { SectionHeader } from './lists/SectionHeader';
import { RECORD_APPEARANCES } from './record-appearance';

/** The link from a task or an event back to the ticket that it was created from. */
export function LinkedTicketSection({ ticketId }: { ticketId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: ticket } = useTicket(ticketId);
  return (
    <>
      <SectionHeader title={t('tickets.linkedWork.source')} />
      <Card>
        <ListRow
          title={ticket?.subject ?? t('tickets.detailTitle')}
          subtitle={
            ticket && joinCaption(ticket.customerName, t(`tickets.statuses.${ticket.status}`))
          }
          leading={<IconTile {...RECORD_APPEARANCES.ticket} />}
          hasChevron
          onPress={() => navigation.navigate('TicketDetail', { ticketId }, { pop: true })}
        />
      </Card>
    </>
  );
}
