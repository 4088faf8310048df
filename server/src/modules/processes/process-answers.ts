import { z } from 'zod';
import type { ProcessData } from '../../database/models/process-instance.js';
import type { ProcessField } from '../../database/models/process-template.js';
import { createValidationError, type FieldError } from '../../http/errors.js';
import { dateSchema, longTextSchema, titleSchema } from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';

const { answerIntegerDigits, answerDecimalDigits } = LIMITS;

const ANSWER_SCHEMAS = {
  text: titleSchema,
  multiline: longTextSchema,
  number: z
    .string()
    .regex(
      new RegExp(`^-?\\d{1,${answerIntegerDigits}}(\\.\\d{1,${answerDecimalDigits}})?$`),
      `Expected a decimal string with at most ${answerIntegerDigits} integer digits and ${answerDecimalDigits} decimals`,
    ),
  date: dateSchema,
  boolean: z.boolean(),
};

function getAnswerSchema({ type, options }: ProcessField): z.ZodType<string | boolean> {
  return type === 'choice' ? z.literal(options) : ANSWER_SCHEMAS[type];
}

function isBlank(value: unknown): boolean {
  return (
    value === undefined || value === null || (typeof value === 'string' && value.trim() === '')
  );
}

/** Returns one answer for each of `fields`, or throws 422 with every invalid answer in `input`. */
export function parseAnswers(fields: ProcessField[], input: Record<string, unknown>): ProcessData {
  // A Map, because a field key such as `constructor` would read an object's prototype.
  const values = new Map(Object.entries(input));
  const data: ProcessData = {};
  const errors: FieldError[] = [];

  for (const field of fields) {
    const value = values.get(field.key);
    const schema = field.required ? getAnswerSchema(field) : getAnswerSchema(field).nullable();
    const result = schema.safeParse(isBlank(value) ? null : value);
    data[field.key] = result.data ?? null;
    const firstIssue = result.error?.issues[0];
    if (firstIssue) {
      errors.push({ path: `data.${field.key}`, message: firstIssue.message });
    }
  }

  const unknownKeys = [...values.keys()].filter((key) => !Object.hasOwn(data, key));
  if (unknownKeys.length > 0) {
    errors.push({ path: 'data', message: `The template has no field ${unknownKeys.join(', ')}` });
  }
  if (errors.length > 0) {
    throw createValidationError(errors);
  }
  return data;
}
