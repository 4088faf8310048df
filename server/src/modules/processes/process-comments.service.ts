import type { Comment, CommentRow } from '../../database/models/comment.js';
import type { CallerMembership } from '../../http/authentication.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import type { CreateCommentInput } from '../comments/comments.schemas.js';
import { createComment, findCommenterIds, listComments } from '../comments/comments.service.js';
import { findProcess, findProcessForUpdate, notifyParticipants } from './processes.service.js';
import { findApproverIds } from './step-approvers.js';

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
  const parent = { parentType: 'process', parentId: instance.id } as const;

  await instance.update({ commentCount: instance.commentCount + 1 });
  await notifyParticipants(membership, instance, 'process_commented', [
    instance.startedBy,
    ...(await findApproverIds(instance)),
    ...(await findCommenterIds(parent)),
  ]);
  return createComment(membership, parent, input);
}
