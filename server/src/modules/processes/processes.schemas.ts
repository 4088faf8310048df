import { z } from 'zod';
import { HISTORY_ENTRY_TYPES, PROCESS_STATUSES } from '../../database/models/process-instance.js';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  domainParamsSchema,
  idSchema,
  instantSchema,
  longTextSchema,
  searchTextSchema,
} from '../../http/schemas.js';
import { fieldsInputSchema, stepOrderSchema, templateSchema } from './process-templates.schemas.js';

const statusSchema = z.enum(PROCESS_STATUSES);

export const processParamsSchema = domainParamsSchema.extend({ processId: idSchema });

const historyEntrySchema = z.object({
  type: z.enum(HISTORY_ENTRY_TYPES),
  step: z.int(),
  actorId: z.uuid(),
  comment: z.string().nullable(),
  approverId: z.uuid().nullable(),
  createdAt: z.iso.datetime(),
});

export const processSchema = z
  .object({
    id: z.uuid(),
    domainId: z.uuid(),
    templateId: z.uuid(),
    name: templateSchema.shape.name,
    icon: templateSchema.shape.icon,
    fields: templateSchema.shape.fields,
    steps: templateSchema.shape.steps,
    data: z.record(z.string(), z.union([z.string(), z.boolean(), z.null()])),
    history: z.array(historyEntrySchema),
    currentStep: z.int(),
    status: statusSchema,
    startedBy: z.uuid(),
    commentCount: z.int(),
    waitingSince: instantSchema.nullable(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    permissions: z.object({
      canDecide: z.boolean(),
      canCancel: z.boolean(),
      canReassign: z.boolean(),
    }),
  })
  .meta({ id: 'Process' });

export const listProcessesQuerySchema = pageQuerySchema.extend({
  filter: z.enum(['waiting', 'started', 'all']).default('all').meta({
    description:
      '`waiting` lists what the caller can decide, longest waiting first. The others are newest first.',
  }),
  q: searchTextSchema.optional(),
});

export const startProcessSchema = z
  .object({
    id: idSchema.optional(),
    templateId: idSchema,
    data: z.record(z.string(), z.unknown()).default({}).meta({
      description: 'Answers by field key. A number is a decimal string, and a date is YYYY-MM-DD.',
    }),
    expectedFields: fieldsInputSchema.optional().meta({
      description: "The fields that the user saw. If the template's differ, the response is 409.",
    }),
  })
  .meta({ id: 'StartProcessInput' });

export const decideStepSchema = z
  .object({ expectedStep: stepOrderSchema, comment: longTextSchema.nullish() })
  .meta({ id: 'DecideStepInput' });

export const reassignStepSchema = z
  .object({ approverId: idSchema, expectedStep: stepOrderSchema.optional() })
  .meta({ id: 'ReassignStepInput' });

export type ProcessResponse = z.infer<typeof processSchema>;
export type ListProcessesQuery = z.infer<typeof listProcessesQuerySchema>;
export type StartProcessInput = z.infer<typeof startProcessSchema>;
export type DecideStepInput = z.infer<typeof decideStepSchema>;
export type ReassignStepInput = z.infer<typeof reassignStepSchema>;
