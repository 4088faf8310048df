import { useMemo } from 'react';
import { compareStrings } from '../../utils/compare';
import { matchesSearchText } from '../../utils/text';
import { defineCommentList, type Comment } from '../comments';
import {
  getCachedRecords,
  prefetchList,
  useList,
  type ListDefinition,
  type ListResult,
} from '../lists';
import { useRecord, type RecordResult } from '../records';
import { buildRequest, type Schemas } from '../request';
import { useDomainScope, type DomainScope } from '../scope';

export type Task = Schemas['Task'];
export type TaskAttachment = Task['attachments'][number];
export type ChecklistItem = Task['checklist'][number];

export const TASK_STATUSES: Task['status'][] = ['todo', 'in_progress', 'done', 'cancelled'];
export const TASK_PRIORITIES: Task['priority'][] = ['urgent', 'high', 'normal', 'low'];
export const TASK_FILTERS = ['mine', 'team', 'overdue', 'done'] as const;
export type TaskFilter = (typeof TASK_FILTERS)[number];

export interface TaskListOptions {
  filter: TaskFilter;
  /** Lists one person's tasks instead of the user's own scope. */
  assigneeId?: string;
  searchText?: string;
}

const OWN_TASK_PAGE_COUNT = 4;
const PREFETCHED_THREAD_COUNT = 20;

// Sorts after every ISO instant.
const NO_DUE_DATE = '9999';

export function isTaskOverdue(task: Task, now: Date): boolean {
  return task.closedAt === null && task.dueAt !== null && new Date(task.dueAt) < now;
}

function matchesFilter(task: Task, filter: TaskFilter, userId: string): boolean {
  switch (filter) {
    case 'mine':
      return task.closedAt === null && task.assigneeId === userId;
    case 'team':
      return task.closedAt === null;
    case 'overdue':
      return isTaskOverdue(task, new Date());
    case 'done':
      return task.closedAt !== null;
  }
}

function compareByDueDate(left: Task, right: Task): number {
  return (
    compareStrings(left.dueAt ?? NO_DUE_DATE, right.dueAt ?? NO_DUE_DATE) ||
    compareStrings(left.createdAt, right.createdAt) ||
    compareStrings(left.id, right.id)
  );
}

function compareByClosedDate(left: Task, right: Task): number {
  return (
    compareStrings(right.closedAt ?? '', left.closedAt ?? '') || compareStrings(right.id, left.id)
  );
}

function defineTaskList(
  { domainId, userId }: DomainScope,
  { filter, assigneeId, searchText = '' }: TaskListOptions,
): ListDefinition<Task> {
  return {
    resourceType: 'task',
    request: buildRequest('get', '/domains/{domainId}/tasks', {
      path: { domainId },
      query: { filter, assigneeId, q: searchText || undefined },
    }),
    where: assigneeId ? { assigneeId } : undefined,
    includesRecord: (task) =>
      matchesFilter(task, filter, assigneeId ?? userId) &&
      matchesSearchText(task.title, searchText),
    compareRecords: filter === 'done' ? compareByClosedDate : compareByDueDate,
    isSearch: searchText !== '',
  };
}

export function useTasks({ filter, assigneeId, searchText }: TaskListOptions): ListResult<Task> {
  const scope = useDomainScope();
  return useList(
    useMemo(
      () => defineTaskList(scope, { filter, assigneeId, searchText }),
      [scope, filter, assigneeId, searchText],
    ),
  );
}

export function useTicketTasks(ticketId: string): ListResult<Task> {
  const { domainId } = useDomainScope();
  const definition = useMemo(
    (): ListDefinition<Task> => ({
      resourceType: 'task',
      request: buildRequest('get', '/domains/{domainId}/tasks', {
        path: { domainId },
        query: { ticketId },
      }),
      where: { ticketId },
      compareRecords: compareByDueDate,
      isLoadedWhole: true,
    }),
    [domainId, ticketId],
  );
  return useList(definition);
}

export function useTask(taskId: string): RecordResult<Task> {
  const { domainId } = useDomainScope();
  return useRecord(
    'task',
    taskId,
    buildRequest('get', '/domains/{domainId}/tasks/{taskId}', { path: { domainId, taskId } }),
  );
}

function defineTaskComments(domainId: string, taskId: string): ListDefinition<Comment> {
  return defineCommentList(
    taskId,
    buildRequest('get', '/domains/{domainId}/tasks/{taskId}/comments', {
      path: { domainId, taskId },
    }),
  );
}

export function useTaskComments(taskId: string): ListResult<Comment> {
  const { domainId } = useDomainScope();
  return useList(useMemo(() => defineTaskComments(domainId, taskId), [domainId, taskId]));
}

/** Caches the task lists, and the comments of the user's own tasks that are due first. */
export async function prefetchTasks(scope: DomainScope): Promise<void> {
  await Promise.all(
    TASK_FILTERS.map((filter) =>
      prefetchList(
        scope,
        defineTaskList(scope, { filter }),
        filter === 'mine' ? OWN_TASK_PAGE_COUNT : 1,
      ),
    ),
  );
  await Promise.all(
    getCachedRecords(scope, defineTaskList(scope, { filter: 'mine' }))
      .filter((task) => task.commentCount > 0)
      .slice(0, PREFETCHED_THREAD_COUNT)
      .map((task) => prefetchList(scope, defineTaskComments(scope.domainId, task.id))),
  );
}
