import { assert, constantFrom, integer, property } from 'fast-check';
import { createAmountSchema, createNumberSchema } from '../../src/components/forms/number-schemas';
import { setFakeLocale } from '../support/fake-locale';

const LOCALES = {
  'en-GB': {},
  'de-DE': { languageTag: 'de-DE', decimalSeparator: ',', digitGroupingSeparator: '.' },
};

function parseText(localeName, text, maxDecimals) {
  setFakeLocale(LOCALES[localeName]);
  return createNumberSchema({ maxDecimals, requiredMessage: 'Required' }).safeParse(text);
}

it.each([
  ['de-DE', '41,75', 2, '41.75'],
  ['de-DE', '41.75', 2, '41.75'],
  ['de-DE', '1.240,50', 2, '1240.5'],
  ['de-DE', '10.120', 0, '10120'],
  ['en-GB', '1,240', 2, '1240'],
  ['en-GB', ' 1\u202f240,5 ', 2, '1240.5'],
  ['en-GB', '1,24,000', 0, '124000'],
  ['en-GB', '.5', 2, '0.5'],
  ['en-GB', '-007.10', 2, '-7.1'],
  ['en-GB', '1.250', 3, '1.25'],
])(
  'under %s reads "%s" with up to %i decimals as %s',
  (localeName, text, maxDecimals, expectedValue) => {
    expect(parseText(localeName, text, maxDecimals).data).toBe(expectedValue);
  },
);

it.each([
  ['de-DE', '41.750', 3, /two ways/],
  ['en-GB', '1.240', 2, /two ways/],
  ['en-GB', '10.000', 0, /two ways/],
  ['en-GB', '12.345', 2, /at most 2 decimals/],
  ['en-GB', '1,2,3', 2, /Enter a number/],
  ['en-GB', '1e5', 2, /Enter a number/],
  ['en-GB', '.', 2, /Enter a number/],
])(
  'under %s refuses "%s" with up to %i decimals',
  (localeName, text, maxDecimals, expectedMessage) => {
    expect(parseText(localeName, text, maxDecimals).error.issues[0].message).toMatch(
      expectedMessage,
    );
  },
);

it.each([
  ['en-GB', 'KWD', '12.345'],
  ['de-DE', 'KWD', '12.345'],
  ['en-GB', 'JPY', '12.5'],
  ['en-GB', 'EUR', '0'],
])('under %s refuses the amount %s %s', (localeName, currency, text) => {
  setFakeLocale(LOCALES[localeName]);

  expect(createAmountSchema(currency).safeParse(text).success).toBe(false);
});

it("reads any locale's formatting of an amount as that amount", () => {
  const amounts = property(
    integer({ min: 1, max: 1e10 }),
    constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'),
    constantFrom('en-GB', 'de-DE'),
    (cents, writtenLocale, deviceLocale) => {
      const text = (cents / 100).toLocaleString(writtenLocale, { minimumFractionDigits: 2 });

      expect(Number(parseText(deviceLocale, text, 2).data)).toBe(cents / 100);
    },
  );

  assert(amounts, { seed: 1 });
});
