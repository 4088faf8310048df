import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { TASK_PRIORITIES, TASK_STATUSES } from '../../database/models/task.js';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  domainParamsSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  longTextSchema,
  occurredAtSchema,
  searchTextSchema,
  titleSchema,
} from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';
import { fileInfoSchema } from '../files/files.schemas.js';

const prioritySchema = z.enum(TASK_PRIORITIES);
const statusSchema = z.enum(TASK_STATUSES);

export const taskParamsSchema = domainParamsSchema.extend({ taskId: idSchema });
export const checklistItemParamsSchema = taskParamsSchema.extend({ itemId: idSchema });
export const attachmentParamsSchema = taskParamsSchema.extend({ attachmentId: idSchema });

export const attachmentSchema = fileInfoSchema.extend({ id: z.uuid(), uploadedBy: z.uuid() });
export const addAttachmentSchema = z.object({ id: idSchema.optional(), storageKey: idSchema });

export const taskSchema = z
  .object({
    id: z.uuid(),
    domainId: z.uuid(),
    title: z.string(),
    description: z.string().nullable(),
    assigneeId: z.uuid().nullable(),
    creatorId: z.uuid(),
    ticketId: z.uuid().nullable(),
    dueAt: instantSchema.nullable(),
    priority: prioritySchema,
    status: statusSchema,
    checklist: z.array(z.object({ id: z.uuid(), text: z.string(), done: z.boolean() })),
    attachments: z.array(attachmentSchema),
    commentCount: z.int(),
    completedAt: instantSchema.nullable(),
    closedAt: instantSchema.nullable(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    permissions: z.object({ canEdit: z.boolean(), canDelete: z.boolean(), canTake: z.boolean() }),
  })
  .meta({ id: 'Task' });

export const listTasksQuerySchema = pageQuerySchema.extend({
  ticketId: idSchema.optional(),
  filter: z
    .enum(['mine', 'team', 'overdue', 'done'])
    .optional()
    .meta({ description: 'Without it, every task of the domain is listed, newest first.' }),
  assigneeId: idSchema
    .optional()
    .meta({ description: "Selects one person's tasks instead of the caller's scope." }),
  q: searchTextSchema.optional(),
});

export const putChecklistItemSchema = z.object({
  text: titleSchema,
  done: z.boolean().default(false),
});
export const updateChecklistItemSchema = z
  .object({ text: titleSchema, done: z.boolean() })
  .partial();

const initialChecklistSchema = z
  .array(
    putChecklistItemSchema.extend({
      id: idSchema.optional().transform((id) => id ?? randomUUID()),
    }),
  )
  .max(LIMITS.checklistItemCount)
  .refine(
    (items) => new Set(items.map((item) => item.id)).size === items.length,
    'Item ids must be unique',
  );

const editableFieldsSchema = z
  .object({
    title: titleSchema,
    description: longTextSchema.nullable(),
    assigneeId: idSchema.nullable(),
    dueAt: instantInputSchema.nullable(),
    priority: prioritySchema,
    status: statusSchema,
  })
  .partial()
  .extend({ occurredAt: occurredAtSchema });

export const createTaskSchema = editableFieldsSchema
  .extend({
    id: idSchema.optional(),
    ticketId: idSchema.nullish(),
    title: titleSchema,
    priority: prioritySchema.default('normal'),
    status: statusSchema.default('todo'),
    checklist: initialChecklistSchema.default([]),
  })
  .meta({ id: 'CreateTaskInput' });

export const updateTaskSchema = editableFieldsSchema.meta({ id: 'UpdateTaskInput' });

export type TaskResponse = z.infer<typeof taskSchema>;
export type ListTasksQuery = z.infer<typeof listTasksQuerySchema>;
export type CreateTaskInput = z.infer<typeof createTaskSchema>;
export type UpdateTaskInput = z.infer<typeof updateTaskSchema>;
export type UpdateChecklistItemInput = z.infer<typeof updateChecklistItemSchema>;
export type AddAttachmentInput = z.infer<typeof addAttachmentSchema>;
