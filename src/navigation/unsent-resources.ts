import type { UnsentResources } from '../components/sync/unsent-resource';
import { taskUnsentResources } from '../modules/tasks/unsent-resources';

export const unsentResources: UnsentResources = {
  comment: { icon: 'chatbubble', tone: 'info' },
  ...taskUnsentResources,
};
