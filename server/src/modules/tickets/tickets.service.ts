import { Op, Transaction, type FindOptions, type WhereOptions } from 'sequelize';
import { selectRows } from '../../database/connection.js';
import { Comment } from '../../database/models/comment.js';
import {
  OPEN_TICKET_CONDITION,
  Ticket,
  type TicketRow,
  type TicketStatus,
} from '../../database/models/ticket.js';
import { buildSearchCondition } from '../../database/text-search.js';
import type { CallerMembership } from '../../http/authentication.js';
import { requireRecord } from '../../http/errors.js';
import { findPage, NEWEST_FIRST, type Page, type PageOrder } from '../../http/pagination.js';
import { idSchema, instantInputSchema } from '../../http/schemas.js';
import { findActiveMembers, requireActiveMembers } from '../members/active-members.js';
import { notifyUsers } from '../notifications/notify-users.js';
import { assertNotClosed, assertStatusTransition, buildStatusFields } from './ticket-status.js';
import { appendThreadEntry, getThreadParent, recordActivity } from './ticket-thread.js';
import type {
  CreatedTicket,
  CreateTicketInput,
  ListTicketsQuery,
  UpdateTicketInput,
} from './tickets.schemas.js';

const RESOLVED_ORDER: PageOrder = {
  direction: 'DESC',
  keys: { statusChangedAt: instantInputSchema, id: idSchema },
};

export async function findTicket(
  { domainId }: CallerMembership,
  ticketId: string,
  options?: FindOptions,
): Promise<Ticket> {
  return requireRecord(
    await Ticket.findOne({ ...options, where: { domainId, id: ticketId } }),
    `Ticket ${ticketId}`,
  );
}

export function findTicketForUpdate(
  membership: CallerMembership,
  ticketId: string,
): Promise<Ticket> {
  return findTicket(membership, ticketId, { lock: Transaction.LOCK.NO_KEY_UPDATE });
}

function buildFilterCondition(
  { userId }: CallerMembership,
  filter: ListTicketsQuery['filter'],
): WhereOptions<TicketRow> {
  switch (filter) {
    case 'open':
      return OPEN_TICKET_CONDITION;
    case 'mine':
      return { ...OPEN_TICKET_CONDITION, assigneeId: userId };
    case 'unassigned':
      return { ...OPEN_TICKET_CONDITION, assigneeId: null };
    case 'resolved':
      return { status: ['resolved', 'closed'] };
    case undefined:
      return {};
  }
}

/** The counter's row stays locked until the commit, so concurrent creates get distinct numbers. */
async function allocateTicketNumber(domainId: string): Promise<number> {
  const [counter] = await selectRows<{ number: number }>(
    `INSERT INTO ticket_counters (domain_id, last_number) VALUES ($domainId, 1)
     ON CONFLICT (domain_id) DO UPDATE SET last_number = ticket_counters.last_number + 1
     RETURNING last_number AS number`,
    { domainId },
  );
  return requireRecord(counter, `Ticket counter of domain ${domainId}`).number;
}

async function changeAssignee(
  membership: CallerMembership,
  ticket: Ticket,
  assigneeId: string | null,
): Promise<void> {
  if (assigneeId) {
    await requireActiveMembers(membership.domainId, [assigneeId]);
  }

  await ticket.update({
    assigneeId,
    ...(ticket.status === 'new' && buildStatusFields('open', new Date())),
  });
  await recordActivity(membership, ticket, { kind: 'assignee_changed', assigneeId });
  await notifyUsers(membership, {
    type: 'ticket_assigned',
    userIds: [assigneeId],
    recordId: ticket.id,
    title: ticket.subject,
  });
}

/** A resolved ticket keeps a former member as its assignee, and a reopened one must not. */
async function unassignFormerMember(ticket: Ticket): Promise<void> {
  const { domainId, assigneeId } = ticket;
  if (assigneeId && (await findActiveMembers(domainId, [assigneeId])).length === 0) {
    await ticket.update({ assigneeId: null });
    await recordActivity({ domainId, userId: assigneeId }, ticket, { kind: 'assignee_left' });
  }
}

export async function changeStatus(
  membership: CallerMembership,
  ticket: Ticket,
  status: TicketStatus,
): Promise<void> {
  assertStatusTransition(ticket, status);
  const isReopening = ticket.status === 'resolved' && status !== 'closed';

  await ticket.update(buildStatusFields(status, new Date()));
  await recordActivity(membership, ticket, { kind: 'status_changed', status });
  if (isReopening) {
    await unassignFormerMember(ticket);
  }
}

export function listTickets(
  membership: CallerMembership,
  query: ListTicketsQuery,
): Promise<Page<TicketRow>> {
  const where = {
    domainId: membership.domainId,
    [Op.and]: [buildFilterCondition(membership, query.filter), buildSearchCondition(query.q)],
  };
  const order = query.filter === 'resolved' ? RESOLVED_ORDER : NEWEST_FIRST;
  return findPage(Ticket, { where, order, page: query });
}

export async function createTicket(
  membership: CallerMembership,
  input: CreateTicketInput,
): Promise<CreatedTicket> {
  const { assigneeId, firstComment: commentInput, ...fields } = input;
  const ticket = await Ticket.create({
    ...fields,
    ...buildStatusFields('new', new Date()),
    domainId: membership.domainId,
    creatorId: membership.userId,
    number: await allocateTicketNumber(membership.domainId),
  });
  const firstComment = commentInput
    ? await appendThreadEntry(membership, ticket, { ...commentInput, isFromCustomer: true })
    : null;
  if (assigneeId) {
    await changeAssignee(membership, ticket, assigneeId);
  }
  return { ...ticket.get(), firstComment };
}

export async function updateTicket(
  membership: CallerMembership,
  ticketId: string,
  input: UpdateTicketInput,
): Promise<Ticket> {
  const { assigneeId, status, ...fields } = input;
  const ticket = await findTicketForUpdate(membership, ticketId);
  assertNotClosed(ticket);

  if (assigneeId !== undefined && assigneeId !== ticket.assigneeId) {
    await changeAssignee(membership, ticket, assigneeId);
  }
  if (status && status !== ticket.status) {
    await changeStatus(membership, ticket, status);
  }
  return ticket.update(fields);
}

export async function unassignOpenTickets(domainId: string, userId: string): Promise<void> {
  const [, tickets] = await Ticket.update(
    { assigneeId: null },
    { where: { ...OPEN_TICKET_CONDITION, domainId, assigneeId: userId }, returning: true },
  );
  await Comment.bulkCreate(
    tickets.map((ticket) => ({
      ...getThreadParent(ticket),
      domainId,
      authorId: userId,
      body: '',
      activity: { kind: 'assignee_left' as const },
    })),
  );
}
