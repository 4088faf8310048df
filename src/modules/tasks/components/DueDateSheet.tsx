import { addDays } from 'date-fns/addDays';
import { nextMonday } from 'date-fns/nextMonday';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/lists/ListRow';
import { DatePickerSheet } from '../../../components/sheets/DatePickerSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { formatDate, formatTime } from '../../../i18n/format-dates';

const END_OF_WORKDAY_HOUR = 17;

interface DueDateSheetProps {
  dueAt: string | null;
  onChange: (dueAt: string | null) => void;
  onClose: () => void;
}

export function DueDateSheet({ dueAt, onChange, onClose }: DueDateSheetProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const endOfWorkday = setHours(startOfDay(now), END_OF_WORKDAY_HOUR);
  const presets: { icon: IconName; label: string; date: Date }[] = [
    { icon: 'today-outline', label: t('tasks.due.today'), date: endOfWorkday },
    { icon: 'sunny-outline', label: t('tasks.due.tomorrow'), date: addDays(endOfWorkday, 1) },
    {
      icon: 'arrow-forward-circle-outline',
      label: t('tasks.due.nextWeek'),
      date: nextMonday(endOfWorkday),
    },
  ];

  function handleSelect(date: Date | null): void {
    onClose();
    onChange(date && date.toISOString());
  }

  if (isPickerOpen) {
    return (
      <DatePickerSheet
        title={t('tasks.fields.due')}
        mode="datetime"
        value={dueAt ? new Date(dueAt) : endOfWorkday}
        onChange={handleSelect}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('tasks.fields.due')} onClose={onClose}>
      <Card>
        {presets
          .filter(({ date }) => date > now)
          .map(({ icon, label, date }) => (
            <ListRow
              key={label}
              title={label}
              leading={<Icon name={icon} />}
              trailing={
                <Text color="textMuted">{`${formatDate(date, { weekday: 'short' })} ${formatTime(date)}`}</Text>
              }
              onPress={() => handleSelect(date)}
            />
          ))}
        <ListRow
          title={t('tasks.due.custom')}
          leading={<Icon name="calendar-outline" />}
          hasChevron
          onPress={() => setIsPickerOpen(true)}
        />
        {dueAt !== null && (
          <ListRow
            title={t('tasks.due.none')}
            leading={<Icon name="close-circle-outline" />}
            onPress={() => handleSelect(null)}
          />
        )}
      </Card>
    </Sheet>
  );
}
