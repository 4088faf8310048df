import { t } from 'i18next';
import type { UnsentResources } from '../../components/sync/unsent-resource';

export const calendarUnsentResources: UnsentResources = {
  event: {
    icon: 'calendar-clear',
    tone: 'accent',
    getRecoveryAction: ({ item, navigation }) =>
      item.effect === 'create'
        ? {
            label: t('common.edit'),
            onPress: () => navigation.navigate('EventForm', { eventId: item.recordId }),
          }
        : undefined,
  },
};
