import { t } from 'i18next';
import { z } from 'zod';
import { LIMITS } from '../../api/limits';
import type { Process } from '../../api/processes/process-queries';
import type { ProcessField } from '../../api/processes/template-queries';
import { createNumberSchema } from '../../components/forms/number-schemas';
import { createRequiredTextSchema } from '../../components/forms/text-schemas';
import { formatNumberInput } from '../../i18n/format-numbers';

/** Each answer as text, by value name. A date is YYYY-MM-DD, and a boolean is "true" or "false". */
export type AnswerFormValues = Partial<Record<string, string>>;

/** The name includes the type, so that an answer is never read as another type after a template edit. */
export function getValueName({ type, key }: ProcessField): string {
  return `${type}_${key}`;
}

export function getAnswerValues({
  fields,
  data,
}: Pick<Process, 'fields' | 'data'>): AnswerFormValues {
  const answers = new Map(Object.entries(data));
  return Object.fromEntries(
    fields.map((field) => {
      const text = String(answers.get(field.key) ?? '');
      return [getValueName(field), field.type === 'number' ? formatNumberInput(text) : text];
    }),
  );
}

function createRequiredAnswerSchema({
  type,
  options,
}: ProcessField): z.ZodType<string | boolean, string> {
  switch (type) {
    case 'text':
      return createRequiredTextSchema(LIMITS.titleLength, t('processes.start.textRequired'));
    case 'multiline':
      return createRequiredTextSchema(LIMITS.longTextLength, t('processes.start.textRequired'));
    case 'number':
      return createNumberSchema({
        maxDecimals: LIMITS.answerDecimalDigits,
        requiredMessage: t('processes.start.numberRequired'),
      }).refine(
        (decimalText) => Math.abs(Number(decimalText)) < 10 ** LIMITS.answerIntegerDigits,
        t('processes.start.numberTooLarge', { limit: LIMITS.answerIntegerDigits }),
      );
    case 'date':
      return z.iso.date(t('processes.start.dateRequired'));
    case 'choice':
      return z.literal(options, t('processes.start.choiceRequired'));
    case 'boolean':
      return z.stringbool(t('processes.start.choiceRequired'));
  }
}

function createAnswerSchema(field: ProcessField): z.ZodType<string | boolean | null> {
  // A field that was added to the template after the form opened has no value yet.
  const textSchema = z.string().trim().default('');
  if (field.required) {
    return textSchema.pipe(createRequiredAnswerSchema(field));
  }
  if (field.type === 'boolean') {
    return textSchema.transform((text) => text === 'true');
  }
  return textSchema
    .transform((text) => text || null)
    .pipe(createRequiredAnswerSchema(field).nullable());
}

/** Parses the form's values to the process's `data`. */
export function createAnswerFormSchema(fields: ProcessField[]): z.ZodType<Process['data']> {
  return z
    .object(
      Object.fromEntries(fields.map((field) => [getValueName(field), createAnswerSchema(field)])),
    )
    .transform((values) =>
      Object.fromEntries(fields.map((field) => [field.key, values[getValueName(field)] ?? null])),
    );
}

/** The last date that is answered above `field`, such as the first day of a leave for its last day. */
export function findPrecedingDate(
  fields: ProcessField[],
  field: ProcessField,
  values: AnswerFormValues,
): string | undefined {
  return fields
    .slice(0, fields.indexOf(field))
    .filter(({ type }) => type === 'date')
    .map((dateField) => values[getValueName(dateField)])
    .filter(Boolean)
    .at(-1);
}
