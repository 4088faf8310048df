import { t } from 'i18next';
import type { UnsentResources } from '../../components/sync/unsent-resource';

export const taskUnsentResources: UnsentResources = {
  task: {
    icon: 'checkmark-circle',
    tone: 'accent',
    getRecoveryAction: ({ item, navigation }) =>
      item.effect === 'create'
        ? {
            label: t('common.edit'),
            onPress: () => navigation.navigate('TaskForm', { taskId: item.recordId }),
          }
        : undefined,
  },
};
