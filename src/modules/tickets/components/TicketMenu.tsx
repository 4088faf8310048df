import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDomainScope } from '../../../api/scope';
import { isTicketOpen, type Ticket } from '../../../api/tickets/ticket-queries';
import { buildTicketUpdate } from '../../../api/tickets/ticket-writes';
import { ActionMenu } from '../../../components/sheets/ActionMenu';
import type { SheetAction } from '../../../components/sheets/ActionSheet';
import { buildMailUrl, openContactUrl } from '../../../hooks/contact-links';
import { useWrites } from '../../../hooks/useWrites';
import { joinCaption } from '../../../utils/text';
import { buildMailSubject, parseCustomerContact } from '../customer-contact';
import { buildVisitTitle } from '../linked-work';
import { useChangeStatus } from '../useChangeStatus';

export function TicketMenu({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useDomainScope();
  const { queueAction } = useWrites();
  const changeStatus = useChangeStatus(ticket);
  const { emailAddress = '' } = parseCustomerContact(ticket.customerContact);
  const isClosed = ticket.status === 'closed';

  const actions: SheetAction[] = [
    {
      icon: 'checkmark-circle-outline',
      label: t('tickets.resolve'),
      isHidden: !isTicketOpen(ticket),
      onPress: () => changeStatus('resolved'),
    },
    {
      icon: 'arrow-undo-outline',
      label: t('tickets.reopen'),
      isHidden: ticket.status !== 'resolved',
      onPress: () => changeStatus('open'),
    },
    {
      icon: 'person-add-outline',
      label: t('tickets.take'),
      isHidden: isClosed || ticket.assigneeId === userId,
      onPress: () => queueAction(buildTicketUpdate(ticket, { assigneeId: userId })),
    },
    {
      icon: 'add-circle-outline',
      label: t('tickets.linkedWork.createTask'),
      isHidden: isClosed,
      onPress: () =>
        navigation.navigate('TaskForm', {
          prefill: {
            ticketId: ticket.id,
            title: ticket.subject,
            description: joinCaption(ticket.customerName, ticket.customerContact),
          },
        }),
    },
    {
      icon: 'calendar-outline',
      label: t('tickets.linkedWork.scheduleVisit'),
      isHidden: isClosed,
      onPress: () =>
        navigation.navigate('EventForm', {
          prefill: {
            ticketId: ticket.id,
            title: buildVisitTitle(ticket),
            location: ticket.customerName,
          },
        }),
    },
    {
      icon: 'mail-outline',
      label: t('tickets.writeTo', { address: emailAddress }),
      isHidden: emailAddress === '',
      onPress: () =>
        openContactUrl(buildMailUrl(emailAddress, { subject: buildMailSubject(ticket) })),
    },
    {
      icon: 'pencil-outline',
      label: t('tickets.editDetails'),
      isHidden: isClosed,
      onPress: () => navigation.navigate('TicketForm', { ticketId: ticket.id }),
    },
    {
      icon: 'archive-outline',
      label: t('tickets.close'),
      isDestructive: true,
      isHidden: isClosed,
      onPress: () => changeStatus('closed'),
    },
  ];

  return <ActionMenu placement="header" title={ticket.customerName} actions={actions} />;
}
