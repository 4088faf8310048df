import type { Failure } from '../utils/app-error';
import type { LocalFile } from './local-files';

const SERVER_ERROR_NOTICE_THRESHOLD = 5;

export interface Identified {
  id: string;
}

export interface HttpRequest {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  url: string;
  params?: object;
  data?: unknown;
  headers?: Record<string, string>;
}

export interface ElementPatch {
  field: string;
  /** The field that identifies an element. By default, `id`. */
  keyField?: string;
  element: object;
  isRemoved?: boolean;
}

/** What a write does to a second record, such as a reply that reopens its ticket. */
export interface RelatedChange extends Pick<
  OutboxItem,
  'resourceType' | 'effect' | 'baseRecord' | 'patch'
> {
  /** The field of the write's response that holds the second record. */
  responseField: string;
}

/** One unsent write. It is stored as JSON, so it holds plain data only. */
export interface OutboxItem {
  /** Also the request's Idempotency-Key. */
  id: string;
  /** The position in the queue. `createdAt` can't order items, since the clock can be set back. */
  sequence: number;
  /** Names the operation, such as `task.create`. */
  op: string;
  payload: HttpRequest;
  /** The record's name, as "Unsent changes" shows it. */
  title: string;
  /** A second line under `title`, such as a booking's times. */
  subtitle?: string;
  domainId: string;
  resourceType: string;
  recordId: string;
  effect: 'create' | 'update' | 'delete';
  /** The record as the user saw it; for a create, the new record. */
  baseRecord: Identified;
  /** Absolute field values that the write sets. */
  patch: object;
  /** A change to one element of an array field, such as a checklist item. */
  elementPatch?: ElementPatch;
  relatedChange?: RelatedChange;
  localFiles: LocalFile[];
  /** Earlier items that must succeed before this one is sent. */
  dependencyIds: string[];
  /** Items whose changes this create includes. Any that outlive an interruption are deleted. */
  supersededIds?: string[];
  state: 'pending' | 'rejected' | 'blocked';
  attempts: number;
  serverErrorCount: number;
  lastError: Failure | null;
  createdAt: string;
}

/** A write as its caller describes it. */
export interface OutboxWrite extends Pick<
  OutboxItem,
  | 'op'
  | 'payload'
  | 'title'
  | 'subtitle'
  | 'domainId'
  | 'resourceType'
  | 'effect'
  | 'baseRecord'
  | 'patch'
  | 'elementPatch'
  | 'relatedChange'
  | 'localFiles'
> {
  /** Other records that the request refers to. The write depends on their unsent creates. */
  referencedIds?: string[];
  /** Makes the write depend on every queued write of its record, not only on the create. */
  requiresEarlierWrites?: boolean;
  /** For a create that replaces a rejected one: the queued operations whose changes it includes. */
  supersededOps?: string[];
}

export function isFailingRepeatedly(item: OutboxItem): boolean {
  return item.state === 'pending' && item.serverErrorCount >= SERVER_ERROR_NOTICE_THRESHOLD;
}

export function needsAttention(item: OutboxItem): boolean {
  return item.state === 'rejected' || isFailingRepeatedly(item);
}

/** Finds the record's create if it is rejected or blocked, so that the server lacks the record. */
export function findStalledCreate(items: OutboxItem[], recordId: string): OutboxItem | undefined {
  return items.find(
    (item) => item.recordId === recordId && item.effect === 'create' && item.state !== 'pending',
  );
}
