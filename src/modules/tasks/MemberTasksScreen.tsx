import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTasks } from '../../api/tasks/task-queries';
import { ChipGroup } from '../../components/ChipGroup';
import { formatListCount } from '../../components/lists/list-entries';
import { Screen } from '../../components/screen/Screen';
import { useDirectory } from '../../contexts/domain';
import { TaskList } from './components/TaskList';
import type { TaskRoutes } from './routes';

// With an assignee, the `team` filter lists that person's open tasks.
const FILTERS = ['team', 'overdue', 'done'] as const;

export function MemberTasksScreen({
  route,
}: StaticScreenProps<TaskRoutes['MemberTasks']>): ReactElement {
  const assigneeId = route.params.userId;
  const { t } = useTranslation();
  const name = useDirectory().getMemberName(assigneeId);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('team');
  const lists = {
    team: useTasks({ filter: 'team', assigneeId }),
    overdue: useTasks({ filter: 'overdue', assigneeId }),
    done: useTasks({ filter: 'done', assigneeId }),
  };
  const filterOptions = FILTERS.map((value) => ({
    value,
    label: value === 'team' ? t('team.openFilter') : t(`tasks.filters.${value}`),
    count: formatListCount(lists[value]),
  }));

  return (
    <Screen
      title={name}
      subheader={
        <ChipGroup
          isScrollable
          placement="surface"
          options={filterOptions}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <TaskList
        key={filter}
        tasks={lists[filter]}
        filter={filter}
        assigneeId={assigneeId}
        emptyTexts={{
          title: t(`tasks.empty.${filter}.title`),
          message: t(`tasks.memberEmpty.${filter}`, { name }),
        }}
      />
    </Screen>
  );
}
