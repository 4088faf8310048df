import { z } from 'zod';
import { ROLES } from '../../database/models/membership.js';
import { FIELD_TYPES, PROCESS_ICONS } from '../../database/models/process-template.js';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  domainParamsSchema,
  idSchema,
  instantSchema,
  longTextSchema,
  titleSchema,
} from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';

const iconSchema = z.enum(PROCESS_ICONS);
const fieldTypeSchema = z.enum(FIELD_TYPES);
const roleSchema = z.enum(ROLES);

function hasUniqueValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

export const templateParamsSchema = domainParamsSchema.extend({ templateId: idSchema });
export const stepOrderSchema = z.int().min(1).max(LIMITS.templateStepCount);

export const templateSchema = z
  .object({
    id: z.uuid(),
    domainId: z.uuid(),
    name: z.string(),
    description: z.string().nullable(),
    icon: iconSchema,
    fields: z.array(
      z
        .object({
          key: z.string(),
          label: z.string(),
          type: fieldTypeSchema,
          required: z.boolean(),
          options: z.array(z.string()),
        })
        .meta({ id: 'ProcessField' }),
    ),
    steps: z.array(
      z
        .object({
          order: z.int(),
          name: z.string(),
          approverRole: roleSchema,
          approverId: z.uuid().nullable(),
        })
        .meta({ id: 'ProcessStep' }),
    ),
    isArchived: z.boolean(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    permissions: z.object({ canEdit: z.boolean() }),
  })
  .meta({ id: 'ProcessTemplate' });

export const listTemplatesQuerySchema = pageQuerySchema.extend({
  includeArchived: z.stringbool().optional(),
});

const fieldInputSchema = z
  .object({
    key: z
      .string()
      .regex(
        /^[A-Za-z0-9][\w-]{0,63}$/,
        'Expected a letter or digit, then up to 63 letters, digits, hyphens or underscores',
      ),
    label: titleSchema,
    type: fieldTypeSchema,
    required: z.boolean().default(false),
    options: z
      .array(titleSchema)
      .max(LIMITS.choiceOptionCount)
      .refine(hasUniqueValues, 'Options must be unique')
      .default([]),
  })
  .refine(({ type, options }) => (type === 'choice' ? options.length > 0 : options.length === 0), {
    path: ['options'],
    message: 'A field of type choice needs options, and no other type has them',
  });

export const fieldsInputSchema = z
  .array(fieldInputSchema)
  .max(LIMITS.templateFieldCount)
  .refine((fields) => hasUniqueValues(fields.map(({ key }) => key)), 'Field keys must be unique');

const stepInputSchema = z.object({
  order: stepOrderSchema.optional(),
  name: titleSchema,
  approverRole: roleSchema.default('manager'),
  approverId: idSchema.nullable().default(null),
});

const stepsInputSchema = z
  .array(stepInputSchema)
  .min(1)
  .max(LIMITS.templateStepCount)
  .refine(
    (steps) => steps.every(({ order }, index) => order === undefined || order === index + 1),
    "Each step's order must equal its position in steps, counted from 1",
  )
  .transform((steps) => steps.map((step, index) => ({ ...step, order: index + 1 })));

const editableFieldsSchema = z.object({
  name: titleSchema,
  description: longTextSchema.nullable().optional(),
  icon: iconSchema,
  fields: fieldsInputSchema,
  steps: stepsInputSchema,
});

export const createTemplateSchema = editableFieldsSchema
  .extend({
    id: idSchema.optional(),
    icon: iconSchema.default('general'),
    fields: fieldsInputSchema.default([]),
  })
  .meta({ id: 'CreateProcessTemplateInput' });

export const updateTemplateSchema = editableFieldsSchema
  .extend({ isArchived: z.boolean() })
  .partial()
  .meta({ id: 'UpdateProcessTemplateInput' });

export type TemplateResponse = z.infer<typeof templateSchema>;
export type ListTemplatesQuery = z.infer<typeof listTemplatesQuerySchema>;
export type CreateTemplateInput = z.infer<typeof createTemplateSchema>;
export type UpdateTemplateInput = z.infer<typeof updateTemplateSchema>;
