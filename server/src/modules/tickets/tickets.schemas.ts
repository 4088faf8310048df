import { z } from 'zod';
import { TICKET_CHANNELS, TICKET_STATUSES } from '../../database/models/ticket.js';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  createTextSchema,
  domainParamsSchema,
  idSchema,
  instantSchema,
  searchTextSchema,
  titleSchema,
} from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';
import { commentSchema, createCommentSchema } from '../comments/comments.schemas.js';

const channelSchema = z.enum(TICKET_CHANNELS);
const statusSchema = z.enum(TICKET_STATUSES);

export const ticketParamsSchema = domainParamsSchema.extend({ ticketId: idSchema });

export const ticketSchema = z
  .object({
    id: z.uuid(),
    domainId: z.uuid(),
    number: z.int(),
    customerName: z.string(),
    customerContact: z.string().nullable(),
    subject: z.string(),
    channel: channelSchema,
    status: statusSchema,
    assigneeId: z.uuid().nullable(),
    creatorId: z.uuid(),
    statusChangedAt: instantSchema,
    resolvedAt: instantSchema.nullable(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .meta({ id: 'Ticket' });

const activitySchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('status_changed'), status: statusSchema }),
    z.object({ kind: z.literal('assignee_changed'), assigneeId: z.uuid().nullable() }),
    z.object({ kind: z.literal('assignee_left') }),
    z.object({
      kind: z.literal('task_completion_changed'),
      title: z.string(),
      isCompleted: z.boolean(),
    }),
  ])
  .meta({ id: 'TicketActivity' });

export const ticketCommentSchema = commentSchema
  .extend({ isFromCustomer: z.boolean(), activity: activitySchema.nullable() })
  .meta({ id: 'TicketComment' });

export const createdTicketSchema = ticketSchema
  .extend({ firstComment: ticketCommentSchema.nullable() })
  .meta({ id: 'CreatedTicket' });

export const createdTicketCommentSchema = ticketCommentSchema
  .extend({ ticket: ticketSchema })
  .meta({ id: 'CreatedTicketComment' });

export const listTicketsQuerySchema = pageQuerySchema.extend({
  filter: z
    .enum(['open', 'mine', 'unassigned', 'resolved'])
    .optional()
    .meta({ description: 'Without it, every ticket of the domain is listed, newest first.' }),
  q: searchTextSchema.optional().meta({ description: 'Matches customer, subject and number.' }),
});

const editableFieldsSchema = z.object({
  customerName: titleSchema,
  customerContact: createTextSchema(LIMITS.emailLength).nullable().optional(),
  subject: titleSchema,
  channel: channelSchema,
  assigneeId: idSchema.nullable().optional(),
});

export const createTicketSchema = editableFieldsSchema
  .extend({
    id: idSchema.optional(),
    channel: channelSchema.default('other'),
    firstComment: createCommentSchema.optional(),
  })
  .meta({ id: 'CreateTicketInput' });

export const updateTicketSchema = editableFieldsSchema
  .extend({ status: statusSchema })
  .partial()
  .meta({ id: 'UpdateTicketInput' });

export const createTicketCommentSchema = createCommentSchema
  .extend({ internal: z.boolean().default(false), isFromCustomer: z.boolean().default(false) })
  .refine(({ internal, isFromCustomer }) => !(internal && isFromCustomer), {
    path: ['isFromCustomer'],
    message: 'internal and isFromCustomer cannot both be true',
  })
  .meta({ id: 'CreateTicketCommentInput' });

export type CreatedTicket = z.infer<typeof createdTicketSchema>;
export type CreatedTicketComment = z.infer<typeof createdTicketCommentSchema>;
export type ListTicketsQuery = z.infer<typeof listTicketsQuerySchema>;
export type CreateTicketInput = z.infer<typeof createTicketSchema>;
export type UpdateTicketInput = z.infer<typeof updateTicketSchema>;
export type CreateTicketCommentInput = z.infer<typeof createTicketCommentSchema>;
