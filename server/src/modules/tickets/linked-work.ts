import type { TaskRow } from '../../database/models/task.js';
import { Ticket } from '../../database/models/ticket.js';
import type { CallerMembership } from '../../http/authentication.js';
import { ApiError } from '../../http/errors.js';
import { recordActivity } from './ticket-thread.js';
import { findTicketForUpdate } from './tickets.service.js';

/** A closed ticket is accepted, because the work may have been created offline before it closed. */
export async function assertLinkableTicket(
  domainId: string,
  ticketId?: string | null,
): Promise<void> {
  if (ticketId && (await Ticket.count({ where: { domainId, id: ticketId } })) === 0) {
    throw new ApiError(422, 'ticket_unknown', `Ticket ${ticketId} is not in domain ${domainId}`);
  }
}

/** Notes in the thread of a task's ticket that the task has become, or is no longer, done. */
export async function recordTaskCompletionChange(
  membership: CallerMembership,
  { ticketId, title, status }: TaskRow,
): Promise<void> {
  if (!ticketId) {
    return;
  }
  const ticket = await findTicketForUpdate(membership, ticketId);
  if (ticket.status !== 'closed') {
    await recordActivity(membership, ticket, {
      kind: 'task_completion_changed',
      title,
      isCompleted: status === 'done',
    });
  }
}
