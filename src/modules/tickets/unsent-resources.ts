import { t } from 'i18next';
import type { UnsentResources } from '../../components/sync/unsent-resource';

export const ticketUnsentResources: UnsentResources = {
  ticket: {
    icon: 'file-tray',
    tone: 'info',
    getRecoveryAction: ({ item, navigation }) =>
      item.effect === 'create'
        ? {
            label: t('common.edit'),
            onPress: () => navigation.navigate('TicketForm', { ticketId: item.recordId }),
          }
        : undefined,
  },
};
