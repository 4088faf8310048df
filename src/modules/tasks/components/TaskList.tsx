import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListResult } from '../../../api/lists';
import type { Task, TaskListOptions } from '../../../api/tasks/task-queries';
import { CardList } from '../../../components/lists/CardList';
import { useNow } from '../../../hooks/useNow';
import { buildTaskSections } from '../task-sections';
import { useToggleTask } from '../useToggleTask';
import { TaskRow } from './TaskRow';

interface TaskListProps extends TaskListOptions {
  tasks: ListResult<Task>;
  emptyTexts: { title: string; message: string };
}

export function TaskList({
  tasks,
  filter,
  assigneeId,
  searchText,
  emptyTexts,
}: TaskListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const toggleTask = useToggleTask();
  const sections = useMemo(
    () => buildTaskSections(tasks.items, now, tasks.hasMore),
    [tasks.items, tasks.hasMore, now],
  );
  const createAction = {
    label: t('tasks.newTask'),
    onPress: () => navigation.navigate('TaskForm', { prefill: assigneeId ? { assigneeId } : {} }),
  };
  const hasEmptyAction = filter === 'mine' || filter === 'team';

  return (
    <CardList
      query={tasks}
      sections={sections}
      renderItem={(task) => <TaskRow task={task} now={now} onToggle={toggleTask} />}
      searchText={searchText}
      empty={{
        icon: 'checkmark-circle-outline',
        ...emptyTexts,
        action: hasEmptyAction ? createAction : undefined,
      }}
      floatingAction={createAction}
    />
  );
}
