import { getCalendars, getLocales } from 'expo-localization';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6] as const;
const MONDAY_INDEX = 1;
const DEFAULT_LANGUAGE_TAG = 'en-GB';
const LANGUAGE_SCRIPT_REGION_PATTERN = /^[a-z]{2,3}(-[A-Z][a-z]{3})?(-[A-Z]{2}|-\d{3})?\b/;

export interface DeviceLocale {
  languageTag: string;
  timeZone: string;
  /** Undefined when the device leaves the choice to the locale. */
  is24HourClock: boolean | undefined;
  /** 0 is Sunday, as in date-fns. */
  weekStartsOn: (typeof WEEKDAY_INDEXES)[number];
  decimalSeparator: string;
  groupingSeparator: string;
}

let cachedLocale: DeviceLocale | undefined;

// Systems append variants and preferences to the tag, and Intl throws on a tag that it can't parse.
function normalizeLanguageTag(languageTag: string): string {
  return (
    LANGUAGE_SCRIPT_REGION_PATTERN.exec(languageTag.replaceAll('_', '-'))?.[0] ??
    DEFAULT_LANGUAGE_TAG
  );
}

function readDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: normalizeLanguageTag(locale.languageTag),
    timeZone: calendar.timeZone ?? 'UTC',
    is24HourClock: calendar.uses24hourClock ?? undefined,
    // expo-localization numbers weekdays from 1 (Sunday).
    weekStartsOn:
      WEEKDAY_INDEXES.find((index) => index + 1 === Number(calendar.firstWeekday)) ?? MONDAY_INDEX,
    decimalSeparator: locale.decimalSeparator ?? '.',
    groupingSeparator: locale.digitGroupingSeparator ?? ',',
  };
}

/**
 * Reading makes two synchronous native calls, and a list formats hundreds of values in one render.
 * The result is cached until the current task ends, so it never outlives a change of the settings.
 */
export function getDeviceLocale(): DeviceLocale {
  if (!cachedLocale) {
    cachedLocale = readDeviceLocale();
    void Promise.resolve().then(() => {
      cachedLocale = undefined;
    });
  }
  return cachedLocale;
}
