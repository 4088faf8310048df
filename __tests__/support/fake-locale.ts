const DEFAULT_SETTINGS = {
  languageTag: 'en-GB',
  decimalSeparator: '.',
  digitGroupingSeparator: ',',
  timeZone: 'Europe/Berlin',
  uses24hourClock: true,
  firstWeekday: 2,
};

let settings = DEFAULT_SETTINGS;

export const fakeLocalization = { getLocales: () => [settings], getCalendars: () => [settings] };

export function setFakeLocale(changes) {
  settings = { ...DEFAULT_SETTINGS, ...changes };
}

export function resetFakeLocale() {
  settings = DEFAULT_SETTINGS;
}
