import { MemberTasksScreen } from '../../modules/tasks/MemberTasksScreen';
import { TaskDetailScreen } from '../../modules/tasks/TaskDetailScreen';
import { TaskFormScreen } from '../../modules/tasks/TaskFormScreen';
import { FORM_SCREEN_OPTIONS, Stack } from '../stack';

export const taskScreens = (
  <>
    <Stack.Screen name="MemberTasks" component={MemberTasksScreen} />
    <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
    <Stack.Screen name="TaskForm" component={TaskFormScreen} options={FORM_SCREEN_OPTIONS} />
  </>
);
