import { z } from 'zod';
import { ATTENDEE_RESPONSES } from '../../database/models/event-attendee.js';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  createIdListSchema,
  createTextSchema,
  dateSchema,
  domainParamsSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  titleSchema,
} from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';

const MAX_REMINDER_MIN = 28 * 24 * 60;

export const eventParamsSchema = domainParamsSchema.extend({ eventId: idSchema });

export const eventSchema = z
  .object({
    id: z.uuid(),
    domainId: z.uuid(),
    teamId: z.uuid().nullable(),
    title: z.string(),
    startAt: instantSchema,
    endAt: instantSchema,
    allDay: z.boolean(),
    startDate: z.iso.date().nullable(),
    endDate: z.iso.date().nullable(),
    location: z.string().nullable(),
    reminderMin: z.int().nullable(),
    creatorId: z.uuid(),
    ticketId: z.uuid().nullable(),
    attendees: z.array(z.object({ userId: z.uuid(), response: z.enum(ATTENDEE_RESPONSES) })),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    permissions: z.object({ canEdit: z.boolean(), canDelete: z.boolean() }),
  })
  .meta({ id: 'Event' });

export const listEventsQuerySchema = pageQuerySchema.extend({
  ticketId: idSchema.optional(),
  from: instantInputSchema.optional().meta({ description: 'Lists events whose endAt is later.' }),
  to: instantInputSchema.optional().meta({ description: 'Lists events whose startAt is earlier.' }),
});

const editableFieldsSchema = z
  .object({
    title: titleSchema,
    startAt: instantInputSchema,
    endAt: instantInputSchema,
    allDay: z.boolean(),
    startDate: dateSchema.nullable().meta({
      description: 'The first day of an all-day event. By default, derived from startAt.',
    }),
    endDate: dateSchema
      .nullable()
      .meta({ description: 'The last day of an all-day event. By default, derived from endAt.' }),
    location: createTextSchema(LIMITS.titleLength).nullable(),
    teamId: idSchema.nullable(),
    attendeeIds: createIdListSchema(LIMITS.attendeeCount),
    reminderMin: z.int().min(0).max(MAX_REMINDER_MIN).nullable(),
  })
  .partial();

export const createEventSchema = editableFieldsSchema
  .extend({
    id: idSchema.optional(),
    ticketId: idSchema.nullish(),
    title: titleSchema,
    startAt: instantInputSchema,
    endAt: instantInputSchema,
    allDay: z.boolean().default(false),
  })
  .meta({ id: 'CreateEventInput' });

export const updateEventSchema = editableFieldsSchema.meta({ id: 'UpdateEventInput' });

export const respondToEventSchema = z
  .object({
    response: z.enum(['accepted', 'declined']),
    expectedStartAt: instantInputSchema.optional(),
    expectedEndAt: instantInputSchema.optional(),
  })
  .meta({
    id: 'RespondToEventInput',
    description: "An expected time that differs from the event's is refused with stale_decision.",
  });

export type EventResponse = z.infer<typeof eventSchema>;
export type ListEventsQuery = z.infer<typeof listEventsQuerySchema>;
export type CreateEventInput = z.infer<typeof createEventSchema>;
export type UpdateEventInput = z.infer<typeof updateEventSchema>;
export type RespondToEventInput = z.infer<typeof respondToEventSchema>;
