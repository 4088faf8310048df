import { getCalendars, getLocales } from 'expo-localization';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6] as const;
const MONDAY_INDEX = 1;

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

export function getDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    timeZone: calendar.timeZone ?? 'UTC',
    is24HourClock: calendar.uses24hourClock ?? undefined,
    // expo-localization numbers weekdays from 1 (Sunday).
    weekStartsOn:
      WEEKDAY_INDEXES.find((index) => index + 1 === Number(calendar.firstWeekday)) ?? MONDAY_INDEX,
    decimalSeparator: locale.decimalSeparator ?? '.',
    groupingSeparator: locale.digitGroupingSeparator ?? ',',
  };
}
