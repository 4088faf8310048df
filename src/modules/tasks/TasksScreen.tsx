import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectSearchResults } from '../../api/lists';
import { TASK_FILTERS, useTasks, type TaskFilter } from '../../api/tasks/task-queries';
import { ChipGroup } from '../../components/ChipGroup';
import { formatListCount } from '../../components/lists/list-entries';
import { TabScreen } from '../../components/screen/TabScreen';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { matchesSearchText } from '../../utils/text';
import { TaskList } from './components/TaskList';

export function TasksScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<TaskFilter>('mine');
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());

  const lists = {
    mine: useTasks({ filter: 'mine' }),
    team: useTasks({ filter: 'team' }),
    overdue: useTasks({ filter: 'overdue' }),
    done: useTasks({ filter: 'done' }),
  };
  const tasks = selectSearchResults(useTasks({ filter, searchText }), lists[filter], (task) =>
    matchesSearchText(task.title, searchText),
  );
  const filterOptions = TASK_FILTERS.map((value) => ({
    value,
    label: t(`tasks.filters.${value}`),
    count: formatListCount(lists[value]),
  }));

  return (
    <TabScreen
      title={t('common.tabs.tasks')}
      search={{ label: t('tasks.searchLabel'), value: typedText, onChangeText: setTypedText }}
      chips={
        <ChipGroup
          isScrollable
          placement="header"
          options={filterOptions}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <TaskList
        key={filter}
        tasks={tasks}
        filter={filter}
        searchText={searchText}
        emptyTexts={{
          title: t(`tasks.empty.${filter}.title`),
          message: t(`tasks.empty.${filter}.message`),
        }}
      />
    </TabScreen>
  );
}
