import type { Comment, CommentRow } from '../../database/models/comment.js';
import type { CallerMembership } from '../../http/authentication.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import type { CreateCommentInput } from '../comments/comments.schemas.js';
import { createComment, listComments } from '../comments/comments.service.js';
import { notifyOfComment } from './process-notifications.js';
import { findProcess, findProcessForUpdate } from './processes.service.js';

export async function listProcessComments(
  membership: CallerMembership,
  processId: string,
  query: PageQuery,
): Promise<Page<CommentRow>> {
  const instance = await findProcess(membership, processId);
  return listComments(membership, { parentType: 'process', parentId: instance.id }, query);
}

export async function createProcessComment(
  membership: CallerMembership,
  processId: string,
  input: CreateCommentInput,
): Promise<Comment> {
  const instance = await findProcessForUpdate(membership, processId);

  await instance.update({ commentCount: instance.commentCount + 1 });
  await notifyOfComment(membership, instance);
  return createComment(membership, { parentType: 'process', parentId: instance.id }, input);
}
