import { createInstance } from 'i18next';
import { en } from '../../src/i18n/en';
import { formatDay, formatTime, formatTimeAgo } from '../../src/i18n/format-dates';
import { setFakeLocale } from '../support/fake-locale';

it.each([
  ['2027-01-14', 'Today'],
  ['2027-01-14T23:30:00Z', 'Tomorrow'],
  ['2027-01-13', 'Yesterday'],
  ['2027-01-18', 'Mon 18 Jan'],
  ['2026-12-18', '18 Dec 2026'],
])('formats the day of %s as %s', (value, expectedText) => {
  expect(formatDay(value)).toBe(expectedText);
});

it.each([
  [true, /^15:30$/],
  [false, /^3:30\spm$/],
])('follows the device clock when uses24hourClock is %s', (uses24hourClock, expectedPattern) => {
  setFakeLocale({ uses24hourClock });

  expect(formatTime('2027-01-14T14:30:00Z')).toMatch(expectedPattern);
});

it.each([
  ['2027-01-14T08:40:30Z', 'just now'],
  ['2027-01-14T08:37:00Z', '4 min ago'],
  ['2027-01-14T05:00:00Z', '3 h ago'],
])('formats the age of %s as %s', (value, expectedText) => {
  expect(formatTimeAgo(value)).toBe(expectedText);
});

it('selects plural forms without Intl.PluralRules, which Hermes lacks', async () => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const t = await createInstance().init({ lng: 'en', resources: { en: { translation: en } } });

  const texts = [1, 2].map((count) => t('sync.attentionBanner', { count }));
  pluralRules.mockRestore();

  expect(texts).toEqual(['One change needs your attention', '2 changes need your attention']);
});
