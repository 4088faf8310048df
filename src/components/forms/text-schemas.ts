import { t } from 'i18next';
import { z } from 'zod';

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, t('common.form.tooLong', { limit: maxLength }));
}

export function createRequiredTextSchema(maxLength: number, requiredMessage: string): z.ZodString {
  return createTextSchema(maxLength).min(1, requiredMessage);
}

/** Trimmed text, or null when it is empty. */
export function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return createTextSchema(maxLength).transform((text) => text || null);
}
