import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../api/tasks/task-queries';
import { buildTaskUpdate } from '../../api/tasks/task-writes';
import { showUndoToast } from '../../hooks/toast';
import { useWrites } from '../../hooks/useWrites';
import { logFailure } from '../../utils/app-error';

/** Returns a stable function that completes an open task or reopens a closed one, with Undo. */
export function useToggleTask(): (task: Task) => Promise<void> {
  const { t } = useTranslation();
  const { queueAction } = useWrites();

  return useCallback(
    async (task) => {
      const isOpen = task.closedAt === null;
      impactAsync(ImpactFeedbackStyle.Light).catch(logFailure);
      if (await queueAction(buildTaskUpdate(task, { status: isOpen ? 'done' : 'todo' }))) {
        const undoWrite = buildTaskUpdate(
          task,
          { status: task.status },
          task.closedAt ?? undefined,
        );
        showUndoToast(
          isOpen ? t('tasks.toasts.completed') : t('tasks.toasts.reopened'),
          () => void queueAction(undoWrite),
        );
      }
    },
    [queueAction, t],
  );
}
