import { buildEditAction, type UnsentResources } from '../../components/sync/unsent-resource';

export const calendarUnsentResources: UnsentResources = {
  event: {
    icon: 'calendar-clear',
    tone: 'accent',
    getRecoveryAction: ({ item, navigation }) =>
      buildEditAction(item, () => navigation.navigate('EventForm', { eventId: item.recordId })),
  },
};
