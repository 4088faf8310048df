import type { TicketRow, TicketStatus } from '../../database/models/ticket.js';
import { ApiError, createTransitionError } from '../../http/errors.js';
import type { CreateTicketCommentInput } from './tickets.schemas.js';

export function buildStatusFields(
  status: TicketStatus,
  statusChangedAt: Date,
): Pick<TicketRow, 'status' | 'statusChangedAt'> & { resolvedAt?: Date | null } {
  // Closing leaves `resolvedAt` as it is.
  return status === 'closed'
    ? { status, statusChangedAt }
    : { status, statusChangedAt, resolvedAt: status === 'resolved' ? statusChangedAt : null };
}

export function assertNotClosed(ticket: TicketRow): void {
  if (ticket.status === 'closed') {
    throw new ApiError(409, 'ticket_closed', `Ticket ${ticket.id} is closed`);
  }
}

/** A ticket that is not closed can take any status except `new`. */
export function assertStatusTransition(ticket: TicketRow, status: TicketStatus): void {
  if (status === 'new') {
    throw createTransitionError(`Ticket ${ticket.id} cannot change from ${ticket.status} to new`);
  }
}

/** Whether `comment` changes a ticket from `status` to `open`. */
export function isOpenedByComment(
  status: TicketStatus,
  comment: CreateTicketCommentInput,
): boolean {
  if (comment.internal) {
    return false;
  }
  return status === 'resolved' || status === (comment.isFromCustomer ? 'waiting' : 'new');
}
