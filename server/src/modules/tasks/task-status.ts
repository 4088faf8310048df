import { Op, type WhereOptions } from 'sequelize';
import type { TaskRow, TaskStatus } from '../../database/models/task.js';
import { createTransitionError } from '../../http/errors.js';

type StatusFields = Pick<TaskRow, 'status' | 'completedAt' | 'closedAt'>;

export function buildStatusFields(status: TaskStatus, occurredAt: Date): StatusFields {
  return {
    status,
    completedAt: status === 'done' ? occurredAt : null,
    closedAt: status === 'done' || status === 'cancelled' ? occurredAt : null,
  };
}

/** Every transition is allowed except one: a cancelled task is reopened before it is completed. */
export function assertStatusTransition(task: TaskRow, status: TaskStatus): void {
  if (task.status === 'cancelled' && status === 'done') {
    throw createTransitionError(`Task ${task.id} cannot change from cancelled to done`);
  }
}

export function buildOverdueCondition(): WhereOptions<TaskRow> {
  return { closedAt: null, dueSortAt: { [Op.lt]: new Date() } };
}
