import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../../components/Touchable';
import { joinCaption } from '../../../utils/text';
import type { CalendarEntry } from '../calendar-entries';
import { formatEntryTimes } from '../calendar-text';

export interface EntryProps {
  entry: CalendarEntry;
  /** The day on which the entry is shown. */
  day: Date;
}

/** The touch target of an entry: it describes the entry to screen readers and opens its screen. */
export function EntryButton({
  entry,
  day,
  ...touchableProps
}: EntryProps & ComponentProps<typeof Touchable>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, kind, response, syncState } = entry;
  const label = joinCaption(
    entry.title,
    formatEntryTimes(entry, day).join(' '),
    entry.caption,
    response && t(`calendar.responses.${response}`),
    syncState && t(`sync.${syncState}`),
  );

  function handlePress(): void {
    switch (kind) {
      case 'event':
        return navigation.navigate('EventDetail', { eventId: id });
      case 'task':
        return navigation.navigate('TaskDetail', { taskId: id });
      case 'booking':
        return navigation.navigate('BookingDetail', { bookingId: id });
    }
  }

  return <Touchable {...touchableProps} aria-label={label} onPress={handlePress} />;
}
