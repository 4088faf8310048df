import type { UnsentResources } from '../components/sync/unsent-resource';
import { calendarUnsentResources } from '../modules/calendar/unsent-resources';
import { claimUnsentResources } from '../modules/claims/unsent-resources';
import { documentUnsentResources } from '../modules/documents/unsent-resources';
import { fleetUnsentResources } from '../modules/fleet/unsent-resources';
import { notificationUnsentResources } from '../modules/notifications/unsent-resources';
import { processUnsentResources } from '../modules/processes/unsent-resources';
import { profileUnsentResources } from '../modules/settings/unsent-resources';
import { taskUnsentResources } from '../modules/tasks/unsent-resources';
import { ticketUnsentResources } from '../modules/tickets/unsent-resources';

export const unsentResources: UnsentResources = {
  comment: { icon: 'chatbubble', tone: 'info' },
  ...calendarUnsentResources,
  ...claimUnsentResources,
  ...documentUnsentResources,
  ...fleetUnsentResources,
  ...notificationUnsentResources,
  ...processUnsentResources,
  ...profileUnsentResources,
  ...taskUnsentResources,
  ...ticketUnsentResources,
};
