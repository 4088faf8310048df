import { Task } from '../../src/database/models/task.js';
import { buildStatusFields } from '../../src/modules/tasks/task-status.js';

export function createTask({
  creator,
  assignee,
  status = 'todo',
  closedAt = new Date(),
  ...fields
}) {
  return Task.create({
    domainId: creator.domainId,
    creatorId: creator.userId,
    assigneeId: assignee?.userId,
    title: 'Test task',
    priority: 'normal',
    ...buildStatusFields(status, closedAt),
    ...fields,
  });
}
