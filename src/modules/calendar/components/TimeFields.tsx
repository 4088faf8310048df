import { minutesInDay } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/forms/Field';
import type { Form } from '../../../components/forms/useForm';
import { Icon } from '../../../components/Icon';
import { DateRow } from '../../../components/lists/DateRow';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { ValueRow } from '../../../components/lists/ValueRow';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { parseDate } from '../../../i18n/format-dates';
import { formatReminder } from '../calendar-text';
import { hasValidTimes, moveStart, switchAllDay, type EventFormValues } from '../event-form';

const TIMED_REMINDERS_MIN = [null, 0, 5, 15, 30, 60, 120, minutesInDay];
const ALL_DAY_REMINDERS_MIN = [null, 0, minutesInDay, 2 * minutesInDay, 7 * minutesInDay];

interface TimeFieldsProps {
  form: Form<EventFormValues>;
  hint?: string;
}

/** The form's all-day switch, start, end and reminder. An invalid end is reported at once. */
export function TimeFields({ form, hint }: TimeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [isReminderOpen, setIsReminderOpen] = useState(false);
  const { values, setValues } = form;
  const { allDay, reminderMin } = values;
  const isInvalid = !hasValidTimes(values);
  const pickerMode = allDay ? 'date' : 'datetime';
  const reminderOptions = (allDay ? ALL_DAY_REMINDERS_MIN : TIMED_REMINDERS_MIN).map((value) => ({
    value,
    label: formatReminder(value, allDay),
  }));

  return (
    <Field hint={hint} error={isInvalid ? t('errors.invalid_time_range') : undefined}>
      <Card>
        <SwitchRow
          title={t('calendar.allDay')}
          leading={<Icon name="sunny-outline" />}
          value={allDay}
          onChange={(value) => setValues(switchAllDay(values, value))}
        />
        <DateRow
          label={t('calendar.fields.start')}
          mode={pickerMode}
          value={parseDate(values.startAt)}
          onChange={(start) => setValues(moveStart(values, start))}
        />
        <DateRow
          label={t('calendar.fields.end')}
          mode={pickerMode}
          value={parseDate(values.endAt)}
          isInvalid={isInvalid}
          onChange={(end) => setValues({ endAt: end.toISOString() })}
        />
        <ValueRow
          icon="notifications-outline"
          label={t('calendar.fields.reminder')}
          value={formatReminder(reminderMin, allDay)}
          valueColor={reminderMin === null ? 'textMuted' : 'text'}
          onPress={() => setIsReminderOpen(true)}
        />
      </Card>
      {isReminderOpen && (
        <OptionSheet
          title={t('calendar.fields.reminder')}
          options={reminderOptions}
          value={reminderMin}
          onChange={(value) => setValues({ reminderMin: value })}
          onClose={() => setIsReminderOpen(false)}
        />
      )}
    </Field>
  );
}
