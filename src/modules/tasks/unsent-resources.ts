import { buildEditAction, type UnsentResources } from '../../components/sync/unsent-resource';

export const taskUnsentResources: UnsentResources = {
  task: {
    icon: 'checkmark-circle',
    tone: 'accent',
    getRecoveryAction: ({ item, navigation }) =>
      buildEditAction(item, () => navigation.navigate('TaskForm', { taskId: item.recordId })),
  },
};
