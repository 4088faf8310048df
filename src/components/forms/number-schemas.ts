import { code as findCurrency } from 'currency-codes';
import { t } from 'i18next';
import { z } from 'zod';
import { getDeviceLocale } from '../../device/locale';
import { countDecimals, parseNumber } from '../../utils/parse-number';

const MAX_AMOUNT_DECIMALS = 2;

interface NumberOptions {
  maxDecimals: number;
  requiredMessage: string;
  tooPreciseMessage?: string;
  /** Whether people write this quantity with three decimals, which makes 1,240 ambiguous. */
  canHaveThreeDecimals?: boolean;
}

/** Parses typed text to a decimal string. Too many decimals are refused, never rounded. */
export function createNumberSchema({
  maxDecimals,
  requiredMessage,
  tooPreciseMessage,
  canHaveThreeDecimals = maxDecimals >= 3,
}: NumberOptions): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(1, requiredMessage)
    .transform((text, context) => {
      const result = parseNumber(text, getDeviceLocale(), canHaveThreeDecimals);
      if ('problem' in result) {
        context.addIssue(t(`common.number.${result.problem}`, { text }));
        return z.NEVER;
      }
      if (countDecimals(result.decimalText) > maxDecimals) {
        context.addIssue(
          tooPreciseMessage ?? t('common.number.tooPrecise', { count: maxDecimals }),
        );
      }
      return result.decimalText;
    });
}

/** A positive amount of money in `currency`, as a decimal string. */
export function createAmountSchema(currency: string): z.ZodType<string, string> {
  const currencyDecimals = findCurrency(currency)?.digits ?? MAX_AMOUNT_DECIMALS;
  return createNumberSchema({
    maxDecimals: Math.min(currencyDecimals, MAX_AMOUNT_DECIMALS),
    canHaveThreeDecimals: currencyDecimals >= 3,
    requiredMessage: t('common.number.amountRequired'),
    tooPreciseMessage:
      currencyDecimals === 0 ? t('errors.amount_not_whole', { currency }) : undefined,
  }).refine((amount) => Number(amount) > 0, t('common.number.amountNotPositive'));
}
