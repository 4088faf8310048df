import type { TaskPrefill } from './task-form';

export type TaskRoutes = {
  MemberTasks: { userId: string };
  TaskDetail: { taskId: string };
  /** Edits `taskId`, or creates a task that starts with the values in `prefill`. */
  TaskForm: { taskId?: string; prefill?: TaskPrefill };
};
