import { randomUUID } from 'expo-crypto';
import { buildCommentCreate, type Comment } from '../comments';
import type { FileInfo } from '../files/file-info';
import { buildRequest } from '../request';
import type { DomainScope } from '../scope';
import type { Write } from '../writes';
import type { ChecklistItem, Task, TaskAttachment } from './task-queries';

export type TaskFields = Pick<
  Task,
  'title' | 'description' | 'assigneeId' | 'dueAt' | 'priority' | 'status'
>;
export type TaskInput = TaskFields & Pick<Task, 'id' | 'checklist' | 'ticketId'>;

const TASK_PATH = '/domains/{domainId}/tasks/{taskId}';
const CHECKLIST_ITEM_PATH = '/domains/{domainId}/tasks/{taskId}/checklist/{itemId}';
const CREATOR_PERMISSIONS: Task['permissions'] = { canEdit: true, canDelete: true, canTake: false };

function getTaskPath(task: Task): { domainId: string; taskId: string } {
  return { domainId: task.domainId, taskId: task.id };
}

function getStatusInstants(
  status: Task['status'],
  occurredAt: string,
): Pick<Task, 'completedAt' | 'closedAt'> {
  return {
    completedAt: status === 'done' ? occurredAt : null,
    closedAt: status === 'done' || status === 'cancelled' ? occurredAt : null,
  };
}

export function buildTaskCreate({ domainId, userId }: DomainScope, input: TaskInput): Write<Task> {
  const now = new Date().toISOString();
  return {
    op: 'task.create',
    effect: 'create',
    title: input.title,
    record: {
      ...input,
      ...getStatusInstants(input.status, now),
      domainId,
      creatorId: userId,
      attachments: [],
      commentCount: 0,
      createdAt: now,
      updatedAt: now,
      permissions: CREATOR_PERMISSIONS,
    },
    request: buildRequest('post', '/domains/{domainId}/tasks', {
      path: { domainId },
      body: { ...input, occurredAt: now },
    }),
    referencedIds: input.ticketId ? [input.ticketId] : [],
    supersededOps: ['task.update', 'task.complete', 'task.updateChecklist'],
  };
}

export function buildTaskUpdate(
  task: Task,
  changes: Partial<TaskFields>,
  occurredAt = new Date().toISOString(),
): Write<Task> {
  return {
    op: changes.status === 'done' ? 'task.complete' : 'task.update',
    effect: 'update',
    title: changes.title ?? task.title,
    record: task,
    patch: { ...changes, ...(changes.status && getStatusInstants(changes.status, occurredAt)) },
    request: buildRequest('patch', TASK_PATH, {
      path: getTaskPath(task),
      // Without a status, occurredAt would overwrite that of an earlier, rejected status change.
      body: changes.status ? { ...changes, occurredAt } : changes,
    }),
  };
}

/** Assigns an unassigned task to the user, who can then work on it before the write is sent. */
export function buildTaskTake({ userId }: DomainScope, task: Task): Write<Task> {
  const write = buildTaskUpdate(task, { assigneeId: userId });
  return {
    ...write,
    patch: { ...write.patch, permissions: { ...task.permissions, canEdit: true } },
  };
}

export function buildTaskDelete(task: Task): Write<Task> {
  return {
    op: 'task.delete',
    effect: 'delete',
    title: task.title,
    record: task,
    request: buildRequest('delete', TASK_PATH, { path: getTaskPath(task) }),
  };
}

function buildChecklistWrite(
  task: Task,
  item: ChecklistItem,
  request: Write<Task>['request'],
): Write<Task> {
  return {
    op: 'task.updateChecklist',
    effect: 'update',
    title: item.text,
    subtitle: task.title,
    record: task,
    elementPatch: { field: 'checklist', element: item, isRemoved: request.method === 'delete' },
    request,
  };
}

export function buildChecklistItemCreate(task: Task, item: ChecklistItem): Write<Task> {
  const path = { ...getTaskPath(task), itemId: item.id };
  return buildChecklistWrite(
    task,
    item,
    buildRequest('put', CHECKLIST_ITEM_PATH, { path, body: item }),
  );
}

export function buildChecklistItemUpdate(
  task: Task,
  item: ChecklistItem,
  changes: Partial<Omit<ChecklistItem, 'id'>>,
): Write<Task> {
  const path = { ...getTaskPath(task), itemId: item.id };
  return buildChecklistWrite(
    task,
    { ...item, ...changes },
    buildRequest('patch', CHECKLIST_ITEM_PATH, { path, body: changes }),
  );
}

export function buildChecklistItemDelete(task: Task, item: ChecklistItem): Write<Task> {
  const path = { ...getTaskPath(task), itemId: item.id };
  return buildChecklistWrite(task, item, buildRequest('delete', CHECKLIST_ITEM_PATH, { path }));
}

export function buildAttachmentCreate(
  { userId }: DomainScope,
  task: Task,
  file: FileInfo,
): Write<Task> {
  const attachment: TaskAttachment = { ...file, id: randomUUID(), uploadedBy: userId };
  return {
    op: 'task.addAttachment',
    effect: 'update',
    title: file.name,
    subtitle: task.title,
    record: task,
    elementPatch: { field: 'attachments', element: attachment },
    files: [file],
    request: buildRequest('post', '/domains/{domainId}/tasks/{taskId}/attachments', {
      path: getTaskPath(task),
      body: { id: attachment.id, storageKey: file.storageKey },
    }),
  };
}

export function buildAttachmentDelete(task: Task, attachment: TaskAttachment): Write<Task> {
  return {
    op: 'task.deleteAttachment',
    effect: 'update',
    title: attachment.name,
    subtitle: task.title,
    record: task,
    elementPatch: { field: 'attachments', element: attachment, isRemoved: true },
    request: buildRequest(
      'delete',
      '/domains/{domainId}/tasks/{taskId}/attachments/{attachmentId}',
      { path: { ...getTaskPath(task), attachmentId: attachment.id } },
    ),
  };
}

export function buildTaskCommentCreate(
  scope: DomainScope,
  task: Task,
  body: string,
): Write<Comment> {
  return buildCommentCreate(scope, {
    parentType: 'task',
    parentId: task.id,
    parentTitle: task.title,
    body,
    buildCreateRequest: (input) =>
      buildRequest('post', '/domains/{domainId}/tasks/{taskId}/comments', {
        path: getTaskPath(task),
        body: input,
      }),
  });
}
