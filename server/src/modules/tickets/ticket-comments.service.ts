import type { CommentRow } from '../../database/models/comment.js';
import type { Ticket } from '../../database/models/ticket.js';
import type { CallerMembership } from '../../http/authentication.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import { findCommenterIds, listComments } from '../comments/comments.service.js';
import { notifyUsers } from '../notifications/notify-users.js';
import { assertNotClosed, buildStatusFields, isOpenedByComment } from './ticket-status.js';
import { appendThreadEntry, getThreadParent } from './ticket-thread.js';
import type { CreatedTicketComment, CreateTicketCommentInput } from './tickets.schemas.js';
import { changeStatus, findTicketForUpdate, findTicket } from './tickets.service.js';

async function openTicket(membership: CallerMembership, ticket: Ticket): Promise<void> {
  if (ticket.status === 'new') {
    // Every first reply has this effect, so the thread gets no entry for it.
    await ticket.update(buildStatusFields('open', new Date()));
  } else {
    await changeStatus(membership, ticket, 'open');
  }
}

export async function listTicketComments(
  membership: CallerMembership,
  ticketId: string,
  query: PageQuery,
): Promise<Page<CommentRow>> {
  const ticket = await findTicket(membership, ticketId, { attributes: ['id'] });
  return listComments(membership, getThreadParent(ticket), query);
}

export async function createTicketComment(
  membership: CallerMembership,
  ticketId: string,
  input: CreateTicketCommentInput,
): Promise<CreatedTicketComment> {
  const ticket = await findTicketForUpdate(membership, ticketId);
  assertNotClosed(ticket);

  const comment = await appendThreadEntry(membership, ticket, input);
  if (isOpenedByComment(ticket.status, input)) {
    await openTicket(membership, ticket);
  }
  const commenterIds = await findCommenterIds(getThreadParent(ticket));
  await notifyUsers(membership, {
    type: 'ticket_commented',
    userIds: [ticket.creatorId, ticket.assigneeId, ...commenterIds],
    recordId: ticket.id,
    title: ticket.subject,
  });
  return { ...comment, ticket };
}
