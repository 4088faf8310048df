import currencyCodes from 'currency-codes';
import { z } from 'zod';
import { ApiError } from './errors.js';

/** A decimal string with at most two decimals. Anything longer is refused, never rounded. */
export const amountSchema = z
  .string()
  .regex(/^\d{1,8}(\.\d{1,2})?$/, 'Expected a decimal string with at most two decimals');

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
