import currencyCodes from 'currency-codes';
import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { ApiError } from './errors.js';

export function createDecimalSchema(maxIntegerDigits: number): z.ZodString {
  return z
    .string()
    .regex(
      new RegExp(`^\\d{1,${maxIntegerDigits}}(\\.\\d{1,2})?$`),
      `Expected a decimal string below ${10 ** maxIntegerDigits} with at most two decimals`,
    );
}

/** A decimal string with at most two decimals. Anything longer is refused, never rounded. */
export const amountSchema = createDecimalSchema(LIMITS.amountIntegerDigits);

export function assertCurrencyPrecision(amount: string, currency: string): void {
  if (currencyCodes.code(currency)?.digits === 0 && !Number.isInteger(Number(amount))) {
    throw new ApiError(
      422,
      'amount_not_whole',
      `amount (${amount}) has a fraction, which currency ${currency} does not have`,
      { currency },
    );
  }
}
