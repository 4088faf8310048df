import { z } from 'zod';
import { searchTextSchema } from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';
import { claimSchema } from '../claims/claims.schemas.js';
import { documentSchema } from '../documents/documents.schemas.js';
import { eventSchema } from '../events/events.schemas.js';
import { vehicleSchema } from '../fleet/vehicles.schemas.js';
import { processSchema } from '../processes/processes.schemas.js';
import { taskSchema } from '../tasks/tasks.schemas.js';
import { ticketSchema } from '../tickets/tickets.schemas.js';
import { userSchema } from '../users/users.schemas.js';

const DEFAULT_GROUP_SIZE = 5;

/** The fields of each type of result. */
export const RESULT_SCHEMAS = {
  tasks: taskSchema.pick({ id: true, title: true, status: true, assigneeId: true, dueAt: true }),
  events: eventSchema.pick({
    id: true,
    title: true,
    startAt: true,
    startDate: true,
    location: true,
  }),
  tickets: ticketSchema.pick({
    id: true,
    number: true,
    customerName: true,
    subject: true,
    status: true,
  }),
  documents: documentSchema.pick({
    id: true,
    name: true,
    mime: true,
    sizeBytes: true,
    updatedAt: true,
  }),
  processes: processSchema.pick({
    id: true,
    name: true,
    status: true,
    startedBy: true,
    createdAt: true,
  }),
  vehicles: vehicleSchema.pick({ id: true, plate: true, model: true, isArchived: true }),
  claims: claimSchema.pick({
    id: true,
    description: true,
    amount: true,
    currency: true,
    status: true,
    userId: true,
  }),
  people: userSchema.pick({ id: true, displayName: true, email: true }),
};

export const searchQuerySchema = z.object({
  q: searchTextSchema.min(1),
  type: z
    .object(RESULT_SCHEMAS)
    .keyof()
    .optional()
    .meta({ description: 'Searches only this group.' }),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(LIMITS.pageSize)
    .default(DEFAULT_GROUP_SIZE)
    .meta({ description: 'Results per group.' }),
});

export const searchResultsSchema = z
  .object({
    tasks: z.array(RESULT_SCHEMAS.tasks),
    events: z.array(RESULT_SCHEMAS.events),
    tickets: z.array(RESULT_SCHEMAS.tickets),
    documents: z.array(RESULT_SCHEMAS.documents),
    processes: z.array(RESULT_SCHEMAS.processes),
    vehicles: z.array(RESULT_SCHEMAS.vehicles),
    claims: z.array(RESULT_SCHEMAS.claims),
    people: z.array(RESULT_SCHEMAS.people),
  })
  .meta({ id: 'SearchResults' });

export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type SearchResults = z.infer<typeof searchResultsSchema>;
