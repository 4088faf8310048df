import { t } from 'i18next';
import { z } from 'zod';
import { LIMITS } from '../../api/limits';
import {
  APPROVER_ROLES,
  FIELD_TYPES,
  PROCESS_ICONS,
  type ProcessField,
  type ProcessStep,
  type ProcessTemplate,
} from '../../api/processes/template-queries';
import type { TemplateInput } from '../../api/processes/template-writes';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '../../components/forms/text-schemas';

export type TemplateFormValues = TemplateInput & { description: string };

export function getTemplateValues(template: ProcessTemplate): TemplateFormValues {
  const { id, name, description, icon, fields, steps } = template;
  return { id, name, description: description ?? '', icon, fields, steps };
}

/** Each field and step has passed its own sheet's schema before it reaches this one. */
export function createTemplateFormSchema(): z.ZodType<TemplateInput, TemplateFormValues> {
  return z.object({
    id: z.string(),
    name: createRequiredTextSchema(LIMITS.titleLength, t('processTemplates.nameRequired')),
    description: createOptionalTextSchema(LIMITS.longTextLength),
    icon: z.enum(PROCESS_ICONS),
    fields: z.array(z.custom<ProcessField>()),
    steps: z
      .array(z.custom<ProcessStep>())
      .min(1, t('processTemplates.steps.required'))
      .transform((steps) => steps.map((step, index) => ({ ...step, order: index + 1 }))),
  });
}

/** Parses one option per line, skipping blank lines and repeats. */
function createOptionsSchema(): z.ZodType<string[], string> {
  const { titleLength, choiceOptionCount } = LIMITS;
  return z
    .string()
    .transform((text) => [...new Set(text.split('\n').map((line) => line.trim()))].filter(Boolean))
    .refine((options) => options.length > 0, t('processTemplates.fields.optionsRequired'))
    .refine(
      (options) => options.length <= choiceOptionCount,
      t('processTemplates.fields.tooManyOptions', { limit: choiceOptionCount }),
    )
    .refine(
      (options) => options.every((option) => option.length <= titleLength),
      t('processTemplates.fields.optionTooLong', { limit: titleLength }),
    );
}

export function createFieldFormSchema(): z.ZodType<ProcessField> {
  const baseSchema = z.object({
    key: z.string(),
    label: createRequiredTextSchema(LIMITS.titleLength, t('processTemplates.fields.labelRequired')),
    required: z.boolean(),
  });
  return z.discriminatedUnion('type', [
    baseSchema.extend({ type: z.literal('choice'), options: createOptionsSchema() }),
    baseSchema.extend({
      type: z.enum(FIELD_TYPES).exclude(['choice']),
      options: z.string().transform(() => []),
    }),
  ]);
}

export function createStepFormSchema(): z.ZodType<ProcessStep> {
  return z.object({
    order: z.number(),
    name: createRequiredTextSchema(LIMITS.titleLength, t('processTemplates.steps.nameRequired')),
    approverRole: z.enum(APPROVER_ROLES),
    approverId: z.string().nullable(),
  });
}
