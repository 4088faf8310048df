import { useState, type ReactElement } from 'react';
import type { DatePickerOptions } from '../../device/device-services';
import { formatDay, formatDayAndTime, formatTime } from '../../i18n/format-dates';
import { DatePickerSheet } from '../sheets/DatePickerSheet';
import { ValueRow } from './ValueRow';

const FORMATTERS = { date: formatDay, time: formatTime, datetime: formatDayAndTime };

interface DateRowProps extends DatePickerOptions {
  label: string;
  isInvalid?: boolean;
  onChange: (value: Date) => void;
}

/** A card row that shows a date or time and opens the picker. */
export function DateRow({ label, isInvalid, ...pickerProps }: DateRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { mode, value } = pickerProps;
  return (
    <>
      <ValueRow
        icon={mode === 'date' ? 'calendar-clear-outline' : 'time-outline'}
        label={label}
        value={FORMATTERS[mode](value)}
        valueColor={isInvalid ? 'danger' : 'text'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerSheet {...pickerProps} title={label} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
