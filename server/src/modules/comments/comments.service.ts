import { Comment, type CommentParentType, type CommentRow } from '../../database/models/comment.js';
import type { CallerMembership } from '../../http/authentication.js';
import { findPage, NEWEST_FIRST, type Page, type PageQuery } from '../../http/pagination.js';
import type { CreateCommentInput } from './comments.schemas.js';

/** The record that comments belong to. Its own service authorizes the caller first. */
export interface CommentParent {
  parentType: CommentParentType;
  parentId: string;
}

export type CommentAuthor = Pick<CallerMembership, 'domainId' | 'userId'>;

export type CommentFields = CreateCommentInput &
  Partial<Pick<CommentRow, 'internal' | 'isFromCustomer' | 'activity' | 'createdAt'>>;

export function listComments(
  { domainId }: CallerMembership,
  parent: CommentParent,
  query: PageQuery,
): Promise<Page<CommentRow>> {
  return findPage(Comment, { where: { domainId, ...parent }, order: NEWEST_FIRST, page: query });
}

export function createComment(
  { domainId, userId }: CommentAuthor,
  parent: CommentParent,
  fields: CommentFields,
): Promise<Comment> {
  return Comment.create({ ...fields, ...parent, domainId, authorId: userId });
}

export async function deleteComments(parent: CommentParent): Promise<void> {
  await Comment.destroy({ where: { ...parent } });
}

export async function findCommenterIds(parent: CommentParent): Promise<string[]> {
  const comments = await Comment.findAll({
    attributes: ['authorId'],
    where: { ...parent, activity: null },
    group: 'author_id',
    raw: true,
  });
  return comments.map((comment) => comment.authorId);
}
