import { Comment, type CommentRow } from '../../database/models/comment.js';
import type { TicketActivity, TicketRow } from '../../database/models/ticket.js';
import {
  createComment,
  type CommentAuthor,
  type CommentFields,
  type CommentParent,
} from '../comments/comments.service.js';

export function getThreadParent(ticket: Pick<TicketRow, 'id'>): CommentParent {
  return { parentType: 'ticket', parentId: ticket.id };
}

/** Adds an entry at the end of a thread. The caller holds the lock on the ticket's row. */
export async function appendThreadEntry(
  author: CommentAuthor,
  ticket: TicketRow,
  fields: CommentFields,
): Promise<CommentRow> {
  const parent = getThreadParent(ticket);
  const lastCreatedAt = await Comment.max<Date | null, Comment>('createdAt', {
    where: { ...parent },
  });
  // Entries are ordered by `createdAt`, and one request can add several within a millisecond.
  const createdAt = new Date(Math.max(Date.now(), (lastCreatedAt?.getTime() ?? 0) + 1));
  const comment = await createComment(author, parent, { ...fields, createdAt });
  return comment.get();
}

export async function recordActivity(
  author: CommentAuthor,
  ticket: TicketRow,
  activity: TicketActivity,
): Promise<void> {
  await appendThreadEntry(author, ticket, { body: '', activity });
}
