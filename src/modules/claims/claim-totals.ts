import type { Claim, CurrencyTotal } from '../../api/claims/claim-queries';
import { groupItems } from '../../components/lists/list-entries';
import { formatMoney } from '../../i18n/format-numbers';
import { compareStrings } from '../../utils/compare';

function parseHundredths(amount: string): number {
  const [integerDigits = '', fractionDigits = ''] = amount.split('.');
  return Number(integerDigits + fractionDigits.padEnd(2, '0'));
}

function formatHundredths(hundredths: number): string {
  const digits = String(hundredths).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Sums the amounts as integers, so that the totals are exact. */
export function sumByCurrency(claims: Claim[]): CurrencyTotal[] {
  return groupItems(claims, (claim) => claim.currency)
    .map(([currency, group]) => ({
      currency,
      amount: formatHundredths(
        group.reduce((sum, claim) => sum + parseHundredths(claim.amount), 0),
      ),
      claimCount: group.length,
    }))
    .sort((left, right) => compareStrings(left.currency, right.currency));
}

/** One formatted total per currency. */
export function formatTotals(claims: Claim[]): string[] {
  return sumByCurrency(claims).map(({ amount, currency }) => formatMoney(amount, currency));
}
