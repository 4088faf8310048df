import type { UnsentResources } from '../../components/sync/unsent-resource';

export const profileUnsentResources: UnsentResources = {
  profile: { icon: 'person', tone: 'accent' },
};
