import { randomInt } from 'node:crypto';
import { Ticket } from '../../src/database/models/ticket.js';
import { buildStatusFields } from '../../src/modules/tickets/ticket-status.js';

export function createTicket({
  creator,
  assignee,
  status = 'open',
  statusChangedAt = new Date(),
  ...fields
}) {
  return Ticket.create({
    domainId: creator.domainId,
    creatorId: creator.userId,
    assigneeId: assignee?.userId,
    number: randomInt(1000, 2 ** 31),
    customerName: 'Test Customer',
    subject: 'Test ticket',
    channel: 'phone',
    ...buildStatusFields(status, statusChangedAt),
    ...fields,
  });
}

/** Returns the ticket's thread from its oldest entry. */
export async function fetchThread(member, ticket) {
  const response = await member.client.get(`/tickets/${ticket.id}/comments`);
  return response.body.items.toReversed();
}
