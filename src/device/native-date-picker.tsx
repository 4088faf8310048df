import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '../theme';
import type { DatePicker, DatePickerOptions, InlineDatePickerProps } from './device-services';
import { getDeviceLocale } from './locale';

function openAndroidDialog(mode: 'date' | 'time', value: Date): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: getDeviceLocale().is24HourClock,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

// Android has no combined dialog, so the time dialog follows the date dialog.
async function pickAndroidDate({ mode, value }: DatePickerOptions): Promise<Date | null> {
  if (mode !== 'datetime') {
    return openAndroidDialog(mode, value);
  }
  const date = await openAndroidDialog('date', value);
  return date && openAndroidDialog('time', date);
}

function IosDatePicker({ mode, value, label, onChange }: InlineDatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      value={value}
      display={mode === 'time' ? 'spinner' : 'inline'}
      accentColor={colors.accent}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export function createNativeDatePicker(): DatePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', pickDate: pickAndroidDate }
    : { presentation: 'inline', InlinePicker: IosDatePicker };
}
