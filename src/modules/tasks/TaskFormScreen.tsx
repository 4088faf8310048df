import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDomainScope } from '../../api/scope';
import { useTask } from '../../api/tasks/task-queries';
import { FallbackScreen } from '../../components/screen/FallbackScreen';
import { useLastDefined } from '../../hooks/useLastDefined';
import { TaskForm } from './components/TaskForm';
import type { TaskRoutes } from './routes';
import { getNewTaskValues, getTaskValues } from './task-form';

function ExistingTaskForm({ taskId }: { taskId: string }): ReactElement {
  const { t } = useTranslation();
  const taskQuery = useTask(taskId);
  const task = useLastDefined(taskQuery.data);
  return task ? (
    <TaskForm task={task} initialValues={getTaskValues(task)} />
  ) : (
    <FallbackScreen title={t('tasks.editTask')} query={taskQuery} />
  );
}

export function TaskFormScreen({ route }: StaticScreenProps<TaskRoutes['TaskForm']>): ReactElement {
  const { userId } = useDomainScope();
  const { taskId, prefill } = route.params;
  return taskId ? (
    <ExistingTaskForm taskId={taskId} />
  ) : (
    <TaskForm initialValues={getNewTaskValues(userId, prefill)} />
  );
}
