import currencyCodes from 'currency-codes';
import { z } from 'zod';
import { LIMITS } from '../limits.js';

const MIN_YEAR = 1900;
const MAX_YEAR = 2999;
const YEAR_RANGE_MESSAGE = `The year must be between ${MIN_YEAR} and ${MAX_YEAR}`;
const CURRENCY_CODES = new Set(currencyCodes.codes());

function hasSupportedYear(isoText: string): boolean {
  const year = new Date(isoText).getUTCFullYear();
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat(undefined, { timeZone });
    return true;
  } catch {
    return false;
  }
}

// PostgreSQL stores neither NUL nor a lone surrogate.
function isStorableText(text: string): boolean {
  return !text.includes('\0') && text.isWellFormed();
}

/** Trimmed text that PostgreSQL stores unchanged. Every free-text input is built from this. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(isStorableText, 'Text must not contain NUL or unpaired surrogates');
}

/** An array of at most `maxCount` ids, without duplicates. */
export function createIdListSchema(maxCount: number): z.ZodArray<z.ZodUUID> {
  return z
    .array(idSchema)
    .max(maxCount)
    .overwrite((ids) => [...new Set(ids)]);
}

export const idSchema = z.uuid().toLowerCase();
export const titleSchema = createTextSchema(LIMITS.titleLength).min(1);
export const longTextSchema = createTextSchema(LIMITS.longTextLength);
export const searchTextSchema = createTextSchema(LIMITS.titleLength);
export const dateSchema = z.iso.date().refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

export const timeZoneSchema = titleSchema
  .refine(isTimeZone, 'Expected an IANA time zone')
  .default('UTC');

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => CURRENCY_CODES.has(code), 'Expected an ISO 4217 currency code');

/** An instant in a request: ISO 8601 text, parsed to a Date. */
export const instantInputSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE)
  .transform((text) => new Date(text));

/** An instant in a response: a Date, serialized as ISO 8601 text in UTC. */
export const instantSchema = z.date().meta({ format: 'date-time' });

/** When an action happened on the phone. It defaults to, and is capped at, the server's clock. */
export const occurredAtSchema = instantInputSchema
  .optional()
  .transform((occurredAt) => new Date(Math.min(occurredAt?.getTime() ?? Infinity, Date.now())));

export const domainParamsSchema = z.object({ domainId: idSchema });
