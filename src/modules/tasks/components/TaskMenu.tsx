import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../../api/tasks/task-queries';
import { buildTaskDelete } from '../../../api/tasks/task-writes';
import { ActionMenu } from '../../../components/sheets/ActionMenu';
import { useDeleteRecord } from '../../../hooks/useDeleteRecord';
import { useToggleTask } from '../useToggleTask';

export function TaskMenu({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteRecord = useDeleteRecord();
  const toggleTask = useToggleTask();
  const { canEdit, canDelete } = task.permissions;
  const isOpen = task.closedAt === null;

  function handleDelete(): Promise<void> {
    return deleteRecord(buildTaskDelete(task), {
      title: t('tasks.deleteTitle'),
      message: t('tasks.deleteMessage', { title: task.title }),
      successMessage: t('tasks.toasts.deleted'),
    });
  }

  return (
    <ActionMenu
      placement="header"
      title={task.title}
      actions={[
        {
          icon: isOpen ? 'checkmark-circle-outline' : 'arrow-undo-outline',
          label: isOpen ? t('tasks.complete') : t('tasks.reopen'),
          isHidden: !canEdit,
          onPress: () => toggleTask(task),
        },
        {
          icon: 'pencil-outline',
          label: t('common.edit'),
          isHidden: !canEdit,
          onPress: () => navigation.navigate('TaskForm', { taskId: task.id }),
        },
        {
          icon: 'trash-outline',
          label: t('common.delete'),
          isDestructive: true,
          isHidden: !canDelete,
          onPress: handleDelete,
        },
      ]}
    />
  );
}
