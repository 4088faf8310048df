import { MoreScreen } from '../modules/more/MoreScreen';
import { TasksScreen } from '../modules/tasks/TasksScreen';

export const TABS = [
  {
    name: 'Tasks',
    titleKey: 'common.tabs.tasks',
    icon: 'checkmark-circle',
    component: TasksScreen,
  },
  { name: 'More', titleKey: 'common.tabs.more', icon: 'grid', component: MoreScreen },
] as const;
