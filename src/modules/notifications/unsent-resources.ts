import type { UnsentResources } from '../../components/sync/unsent-resource';

export const notificationUnsentResources: UnsentResources = {
  notificationRead: { icon: 'notifications', tone: 'neutral' },
  notificationSettings: { icon: 'notifications', tone: 'neutral' },
};
