import { randomUUID } from 'expo-crypto';
import type { OutboxItem } from '../offline/outbox-item';
import { compareStrings } from '../utils/compare';
import type { Page } from '../offline/query-cache';
import type { Account } from './account';
import type { ListDefinition } from './lists';
import { retryOutboxItem } from './outbox';
import type { ApiRequest, Schemas } from './request';
import type { DomainScope } from './scope';
import type { Write } from './writes';

export type Comment = Schemas['Comment'];

interface NewComment extends Pick<Comment, 'parentType' | 'parentId' | 'body'> {
  parentTitle: string;
  buildCreateRequest: (input: Schemas['CreateCommentInput']) => ApiRequest<Comment>;
}

/** The server pages comments from the newest; screens show the loaded ones from the oldest. */
export function defineCommentList(
  parentId: string,
  request: ApiRequest<Page<Comment>>,
): ListDefinition<Comment> {
  return {
    resourceType: 'comment',
    request,
    where: { parentId },
    compareRecords: (left, right) => compareStrings(left.createdAt, right.createdAt),
  };
}

export function buildCommentCreate(
  { userId }: DomainScope,
  { parentType, parentId, parentTitle, body, buildCreateRequest }: NewComment,
): Write<Comment> {
  const id = randomUUID();
  return {
    op: 'comment.create',
    effect: 'create',
    title: body,
    subtitle: parentTitle,
    record: {
      id,
      parentType,
      parentId,
      body,
      authorId: userId,
      internal: false,
      createdAt: new Date().toISOString(),
    },
    referencedIds: [parentId],
    request: buildCreateRequest({ id, body }),
  };
}

/** Replaces the text of a rejected comment or ticket message, and queues it again. */
export async function resendComment(
  account: Account,
  item: OutboxItem,
  body: string,
): Promise<void> {
  const baseRecord = { ...item.baseRecord, body };
  const payload = { ...item.payload, data: Object.assign({}, item.payload.data, { body }) };
  await account.outbox.updateItem(item.id, { title: body, baseRecord, payload });
  await retryOutboxItem(account, item);
}
