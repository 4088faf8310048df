import { Op, Transaction, type FindOptions, type WhereOptions } from 'sequelize';
import { Task, type TaskRow, type TaskStatus } from '../../database/models/task.js';
import { buildSearchCondition } from '../../database/text-search.js';
import type { CallerMembership } from '../../http/authentication.js';
import { assertAllowed, requireRecord } from '../../http/errors.js';
import {
  findPage,
  mapPage,
  NEWEST_FIRST,
  type Page,
  type PageOrder,
} from '../../http/pagination.js';
import { idSchema, instantInputSchema } from '../../http/schemas.js';
import { deleteComments } from '../comments/comments.service.js';
import { detachFiles } from '../files/file-references.js';
import { findActiveMembers, requireActiveMembers } from '../members/active-members.js';
import { dismissNotifications } from '../notifications/dismiss-notifications.js';
import { notifyUsers } from '../notifications/notify-users.js';
import { assertLinkableTicket, recordTaskCompletionChange } from '../tickets/linked-work.js';
import { assertStatusTransition, buildOverdueCondition, buildStatusFields } from './task-status.js';
import {
  buildTeamScope,
  canAssignUser,
  canDeleteTask,
  canEditTask,
  canTakeTask,
} from './tasks.policy.js';
import type {
  CreateTaskInput,
  ListTasksQuery,
  TaskResponse,
  UpdateTaskInput,
} from './tasks.schemas.js';

const DUE_ORDER: PageOrder = {
  direction: 'ASC',
  keys: { dueSortAt: instantInputSchema, createdAt: instantInputSchema, id: idSchema },
};
const CLOSED_ORDER: PageOrder = {
  direction: 'DESC',
  keys: { closedAt: instantInputSchema, id: idSchema },
};

interface TaskSelection {
  conditions: WhereOptions<TaskRow>[];
  order: PageOrder;
}

export function serializeTask(membership: CallerMembership, task: TaskRow): TaskResponse {
  return {
    permissions: {
      canEdit: canEditTask(membership, task),
      canDelete: canDeleteTask(membership, task),
      canTake: canTakeTask(task),
    },
    // V8 copies a spread faster when no property follows it.
    ...task,
  };
}

export async function findTask(
  { domainId }: CallerMembership,
  taskId: string,
  options?: FindOptions,
): Promise<Task> {
  return requireRecord(
    await Task.findOne({ ...options, where: { domainId, id: taskId } }),
    `Task ${taskId}`,
  );
}

export function findTaskForUpdate(membership: CallerMembership, taskId: string): Promise<Task> {
  return findTask(membership, taskId, { lock: Transaction.LOCK.UPDATE });
}

function buildSelection(
  membership: CallerMembership,
  { filter, assigneeId }: ListTasksQuery,
): TaskSelection {
  const scope = assigneeId ? { assigneeId } : buildTeamScope(membership);
  switch (filter) {
    case 'mine':
      return {
        conditions: [{ assigneeId: assigneeId ?? membership.userId, closedAt: null }],
        order: DUE_ORDER,
      };
    case 'team':
      return { conditions: [scope, { closedAt: null }], order: DUE_ORDER };
    case 'overdue':
      return {
        conditions: [scope, buildOverdueCondition()],
        order: DUE_ORDER,
      };
    case 'done':
      return { conditions: [scope, { closedAt: { [Op.ne]: null } }], order: CLOSED_ORDER };
    case undefined:
      return { conditions: assigneeId ? [{ assigneeId }] : [], order: NEWEST_FIRST };
  }
}

async function validateAssignee(membership: CallerMembership, assigneeId: string): Promise<void> {
  assertAllowed(canAssignUser(membership, assigneeId), `assign a task to user ${assigneeId}`);
  await requireActiveMembers(membership.domainId, [assigneeId]);
}

function notifyAssignee(membership: CallerMembership, task: Task): Promise<void> {
  return notifyUsers(membership, {
    type: 'task_assigned',
    userIds: [task.assigneeId],
    recordId: task.id,
    title: task.title,
  });
}

async function setStatus(task: Task, status: TaskStatus, occurredAt: Date): Promise<void> {
  assertStatusTransition(task, status);
  const statusFields = buildStatusFields(status, occurredAt);
  const isReopening = task.closedAt !== null && statusFields.closedAt === null;
  if (isReopening && task.assigneeId) {
    // A closed task keeps a former member as its assignee, and an open one must not.
    const [assignee] = await findActiveMembers(task.domainId, [task.assigneeId]);
    task.set({ assigneeId: assignee?.userId ?? null });
  }
  task.set(statusFields);
}

export async function listTasks(
  membership: CallerMembership,
  query: ListTasksQuery,
): Promise<Page<TaskResponse>> {
  const { conditions, order } = buildSelection(membership, query);
  const where = {
    domainId: membership.domainId,
    ...(query.ticketId && { ticketId: query.ticketId }),
    [Op.and]: [...conditions, buildSearchCondition(query.q)],
  };
  const page = await findPage(Task, { where, order, page: query });
  return mapPage(page, (task) => serializeTask(membership, task));
}

export async function getTask(membership: CallerMembership, taskId: string): Promise<TaskResponse> {
  return serializeTask(membership, await findTask(membership, taskId, { raw: true }));
}

export async function createTask(
  membership: CallerMembership,
  input: CreateTaskInput,
): Promise<TaskResponse> {
  const { status, occurredAt, ...fields } = input;
  if (fields.assigneeId) {
    await validateAssignee(membership, fields.assigneeId);
  }
  await assertLinkableTicket(membership.domainId, fields.ticketId);

  const task = await Task.create({
    ...fields,
    ...buildStatusFields(status, occurredAt),
    domainId: membership.domainId,
    creatorId: membership.userId,
  });
  await notifyAssignee(membership, task);
  return serializeTask(membership, task.get());
}

export async function updateTask(
  membership: CallerMembership,
  taskId: string,
  input: UpdateTaskInput,
): Promise<TaskResponse> {
  const { status, occurredAt, ...fields } = input;
  const task = await findTaskForUpdate(membership, taskId);
  const isTakingTask = fields.assigneeId === membership.userId && canTakeTask(task);
  assertAllowed(isTakingTask || canEditTask(membership, task), `edit task ${taskId}`);
  if (fields.assigneeId && fields.assigneeId !== task.assigneeId) {
    await validateAssignee(membership, fields.assigneeId);
  }
  if (status && status !== task.status) {
    await setStatus(task, status, occurredAt);
  }

  const isReassigned = task.set(fields).changed('assigneeId');
  const hasCompletionChanged = task.changed('completedAt');
  await task.save();
  if (hasCompletionChanged) {
    await recordTaskCompletionChange(membership, task);
  }
  if (isReassigned) {
    await notifyAssignee(membership, task);
  }
  return serializeTask(membership, task.get());
}

export async function deleteTask(membership: CallerMembership, taskId: string): Promise<void> {
  const task = await findTaskForUpdate(membership, taskId);
  assertAllowed(canDeleteTask(membership, task), `delete task ${taskId}`);

  await deleteComments({ parentType: 'task', parentId: taskId });
  await detachFiles({ recordType: 'task', recordId: taskId });
  await dismissNotifications('task', taskId);
  await task.destroy();
}

export async function unassignOpenTasks(domainId: string, userId: string): Promise<void> {
  await Task.update(
    { assigneeId: null },
    { where: { domainId, assigneeId: userId, closedAt: null } },
  );
}
