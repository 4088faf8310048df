import { CalendarScreen } from '../modules/calendar/CalendarScreen';
import { MoreScreen } from '../modules/more/MoreScreen';
import { TasksScreen } from '../modules/tasks/TasksScreen';
import { InboxScreen } from '../modules/tickets/InboxScreen';

export const TABS = [
  {
    name: 'Tasks',
    titleKey: 'common.tabs.tasks',
    icon: 'checkmark-circle',
    component: TasksScreen,
  },
  {
    name: 'Calendar',
    titleKey: 'common.tabs.calendar',
    icon: 'calendar-clear',
    component: CalendarScreen,
  },
  { name: 'Inbox', titleKey: 'common.tabs.inbox', icon: 'file-tray', component: InboxScreen },
  { name: 'More', titleKey: 'common.tabs.more', icon: 'grid', component: MoreScreen },
] as const;
