import { buildEditAction, type UnsentResources } from '../../components/sync/unsent-resource';

export const ticketUnsentResources: UnsentResources = {
  ticket: {
    icon: 'file-tray',
    tone: 'info',
    getRecoveryAction: ({ item, navigation }) =>
      buildEditAction(item, () => navigation.navigate('TicketForm', { ticketId: item.recordId })),
  },
};
