import '../../../src/i18n';
import { createClaimFormSchema } from '../../../src/modules/claims/claim-form';
import { buildClaim } from '../../factories/claims';

function parseValues(changes) {
  const values = buildClaim(changes);
  return createClaimFormSchema(values, { isDraft: false }).safeParse(values);
}

it.each([
  ['0', 'EUR', 'The amount must be more than zero.'],
  ['100000.01', 'EUR', 'A claim can be for at most €100,000.00.'],
  ['12.345', 'KWD', 'Use at most 2 decimals.'],
  ['12.5', 'JPY', 'JPY amounts are whole numbers.'],
])('refuses the amount %s %s with the reason', (amount, currency, message) => {
  expect(parseValues({ amount, currency }).error.issues[0]).toMatchObject({
    path: ['amount'],
    message,
  });
});

it.each([
  ['42,80', '42.8'],
  ['100,000.00', '100000'],
])('reads the amount %s as %s', (amount, expectedAmount) => {
  expect(parseValues({ amount }).data.amount).toBe(expectedAmount);
});
