import { getDeviceLocale } from '../../src/device/locale';
import { fakeLocalization, setFakeLocale } from '../support/fake-locale';

it.each([
  ['de', 'de'],
  ['es-419', 'es-419'],
  ['zh-Hant-TW', 'zh-Hant-TW'],
  ['en-US-u-fw-mon-mu-celsius', 'en-US'],
  ['en-US-POSIX', 'en-US'],
  ['de_CH@calendar=gregorian', 'de-CH'],
  ['', 'en-GB'],
])('reads the language tag "%s" as %s', (languageTag, expectedTag) => {
  setFakeLocale({ languageTag });

  expect(getDeviceLocale().languageTag).toBe(expectedTag);
});

it('makes one native call for the reads of one render', () => {
  const getLocales = jest.spyOn(fakeLocalization, 'getLocales');

  getDeviceLocale();
  getDeviceLocale();

  expect(getLocales).toHaveBeenCalledTimes(1);
});

it('reports a setting that changed after an earlier read', async () => {
  getDeviceLocale();

  setFakeLocale({ timeZone: 'Asia/Tokyo' });
  await Promise.resolve();

  expect(getDeviceLocale().timeZone).toBe('Asia/Tokyo');
});
