import { randomUUID } from 'expo-crypto';
import { buildRequest } from '../request';
import type { DomainScope } from '../scope';
import type { Write } from '../writes';
import { UNSENT_TICKET_NUMBER, type Ticket, type TicketComment } from './ticket-queries';

export const MESSAGE_KINDS = ['reply', 'note', 'customerMessage'] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

type TicketFields = Pick<
  Ticket,
  'customerName' | 'customerContact' | 'subject' | 'channel' | 'assigneeId'
>;
type TicketChanges = Partial<TicketFields & Pick<Ticket, 'status'>>;

export interface TicketInput extends TicketFields {
  id: string;
  firstMessage: string;
}

interface Message {
  kind: MessageKind;
  body: string;
}

/** The statuses that each kind of message changes to `open`. Screens show that before it is sent. */
const STATUSES_OPENED_BY: Record<MessageKind, Ticket['status'][]> = {
  reply: ['new', 'resolved'],
  note: [],
  customerMessage: ['waiting', 'resolved'],
};

function getTicketPath(ticket: Ticket): { domainId: string; ticketId: string } {
  return { domainId: ticket.domainId, ticketId: ticket.id };
}

function buildStatusPatch(status: Ticket['status']): Partial<Ticket> {
  const statusChangedAt = new Date().toISOString();
  const resolvedAt = status === 'resolved' ? statusChangedAt : null;
  return { status, statusChangedAt, ...(status !== 'closed' && { resolvedAt }) };
}

function buildPendingComment(
  authorId: string,
  ticketId: string,
  { kind, body }: Message,
): TicketComment {
  return {
    id: randomUUID(),
    parentType: 'ticket',
    parentId: ticketId,
    authorId,
    body,
    internal: kind === 'note',
    isFromCustomer: kind === 'customerMessage',
    activity: null,
    createdAt: new Date().toISOString(),
  };
}

export function buildTicketCreate(
  { domainId, userId }: DomainScope,
  { firstMessage, ...fields }: TicketInput,
): Write<Ticket> {
  const now = new Date().toISOString();
  const firstComment = firstMessage
    ? buildPendingComment(userId, fields.id, { kind: 'customerMessage', body: firstMessage })
    : undefined;
  return {
    op: 'ticket.create',
    effect: 'create',
    title: fields.subject,
    subtitle: fields.customerName,
    record: {
      ...fields,
      domainId,
      number: UNSENT_TICKET_NUMBER,
      status: fields.assigneeId ? 'open' : 'new',
      creatorId: userId,
      firstComment,
      statusChangedAt: now,
      resolvedAt: null,
      createdAt: now,
      updatedAt: now,
    },
    relatedChange: firstComment && {
      resourceType: 'comment',
      effect: 'create',
      baseRecord: firstComment,
      patch: {},
      responseField: 'firstComment',
    },
    request: buildRequest('post', '/domains/{domainId}/tickets', {
      path: { domainId },
      body: {
        ...fields,
        firstComment: firstComment && { id: firstComment.id, body: firstMessage },
      },
    }),
    supersededOps: ['ticket.update'],
  };
}

export function buildTicketUpdate(ticket: Ticket, changes: TicketChanges): Write<Ticket> {
  const isFirstAssignment = ticket.status === 'new' && Boolean(changes.assigneeId);
  return {
    op: changes.status ? 'ticket.changeStatus' : 'ticket.update',
    effect: 'update',
    title: changes.subject ?? ticket.subject,
    subtitle: changes.customerName ?? ticket.customerName,
    record: ticket,
    patch: {
      ...changes,
      ...(isFirstAssignment && buildStatusPatch('open')),
      ...(changes.status && buildStatusPatch(changes.status)),
    },
    request: buildRequest('patch', '/domains/{domainId}/tickets/{ticketId}', {
      path: getTicketPath(ticket),
      body: changes,
    }),
  };
}

export function buildMessageCreate(
  { userId }: DomainScope,
  ticket: Ticket,
  message: Message,
): Write<TicketComment> {
  const comment = buildPendingComment(userId, ticket.id, message);
  const { id, body, internal, isFromCustomer } = comment;
  const isOpening = STATUSES_OPENED_BY[message.kind].includes(ticket.status);
  return {
    op: `comment.${message.kind}`,
    effect: 'create',
    title: body,
    subtitle: ticket.customerName,
    record: comment,
    referencedIds: [ticket.id],
    relatedChange: {
      resourceType: 'ticket',
      effect: 'update',
      baseRecord: ticket,
      patch: isOpening ? buildStatusPatch('open') : {},
      responseField: 'ticket',
    },
    request: buildRequest('post', '/domains/{domainId}/tickets/{ticketId}/comments', {
      path: getTicketPath(ticket),
      body: { id, body, internal, isFromCustomer },
    }),
  };
}
