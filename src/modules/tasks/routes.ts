export type TaskRoutes = {
  MemberTasks: { userId: string };
  TaskDetail: { taskId: string };
  /** Edits `taskId`, or creates a task, for `assigneeId` if that is given. */
  TaskForm: { taskId?: string; assigneeId?: string };
};
