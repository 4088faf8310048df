import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import type { ChangeEvent, ReactElement } from 'react';
import type { InlineDatePickerProps } from '../src/device/device-services';
import { fonts, radius, spacing, useTheme } from '../src/theme';

const INPUT_FORMATS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function BrowserDatePicker({
  mode,
  value,
  label,
  onChange,
}: InlineDatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { type, pattern } = INPUT_FORMATS[mode];

  function handleChange(event: ChangeEvent<HTMLInputElement>): void {
    const date = parse(event.target.value, pattern, value);
    if (isValid(date)) {
      onChange(date);
    }
  }

  return (
    <input
      type={type}
      aria-label={label}
      data-testid="date-picker"
      defaultValue={lightFormat(value, pattern)}
      onChange={handleChange}
      style={{
        alignSelf: 'stretch',
        padding: spacing.lg,
        border: `1px solid ${colors.controlBorder}`,
        borderRadius: radius.input,
        background: colors.surface,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        font: `17px ${fonts.medium}`,
      }}
    />
  );
}
