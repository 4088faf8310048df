import type { Comment, CommentRow } from '../../database/models/comment.js';
import type { CallerMembership } from '../../http/authentication.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import type { CreateCommentInput } from '../comments/comments.schemas.js';
import { createComment, findCommenterIds, listComments } from '../comments/comments.service.js';
import { notifyUsers } from '../notifications/notify-users.js';
import { findTask, findTaskForUpdate } from './tasks.service.js';

export async function listTaskComments(
  membership: CallerMembership,
  taskId: string,
  query: PageQuery,
): Promise<Page<CommentRow>> {
  const task = await findTask(membership, taskId, { attributes: ['id'] });
  return listComments(membership, { parentType: 'task', parentId: task.id }, query);
}

export async function createTaskComment(
  membership: CallerMembership,
  taskId: string,
  input: CreateCommentInput,
): Promise<Comment> {
  const task = await findTaskForUpdate(membership, taskId);
  await task.update({ commentCount: task.commentCount + 1 });
  const parent = { parentType: 'task', parentId: task.id } as const;
  const userIds = [task.creatorId, task.assigneeId, ...(await findCommenterIds(parent))];
  await notifyUsers(membership, {
    type: 'task_commented',
    userIds,
    recordId: task.id,
    title: task.title,
  });
  return createComment(membership, parent, input);
}
