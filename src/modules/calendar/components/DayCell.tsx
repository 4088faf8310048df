import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, radius, sizes, type ColorName } from '../../../theme';
import { joinCaption } from '../../../utils/text';
import { GRID_MAX_FONT_SCALE } from '../calendar-appearance';
import { useCalendar } from '../calendar-context';
import {
  ENTRY_KINDS,
  selectDayEntries,
  type CalendarEntry,
  type EntryKind,
} from '../calendar-entries';
import { formatEntryCounts, formatFullDay } from '../calendar-text';

const CIRCLE_SIZE = 32;
const MAX_DOT_COUNTS: Record<EntryKind, number> = { event: 2, task: 1, booking: 1 };

function selectDotEntries(entries: CalendarEntry[]): CalendarEntry[] {
  return ENTRY_KINDS.flatMap((kind) =>
    entries
      .filter((entry) => entry.kind === kind && entry.response !== 'declined')
      .slice(0, MAX_DOT_COUNTS[kind]),
  );
}

/** A day of the month grid or the week strip, with a differently shaped dot for each kind of entry. */
export function DayCell({ day, isMuted }: { day: Date; isMuted?: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { now, selectedDay, selectDay, entries } = useCalendar();
  const dayEntries = selectDayEntries(entries, day);
  const isSelected = isSameDay(day, selectedDay);
  const isToday = isSameDay(day, now);

  function getNumberColor(): ColorName {
    if (isSelected) {
      return 'onAccent';
    }
    if (isToday) {
      return 'accent';
    }
    return isMuted ? 'textMuted' : 'text';
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinCaption(
        formatFullDay(day),
        isToday && t('common.dates.today'),
        formatEntryCounts(dayEntries),
      )}
      onPress={() => selectDay(day)}
      style={styles.cell}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          weight={isMuted ? 'regular' : 'semibold'}
          color={getNumberColor()}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        >
          {day.getDate()}
        </Text>
      </View>
      <View style={styles.dots}>
        {selectDotEntries(dayEntries).map(({ id, kind }) => (
          <View key={id} style={[styles.dot, styles[kind]]} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  cell: { height: sizes.touchTarget, alignSelf: 'stretch', alignItems: 'center', gap: 1 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CIRCLE_SIZE / 2,
    backgroundColor: colors.surface,
  },
  today: { backgroundColor: colors.accentTint },
  selected: { backgroundColor: colors.accent },
  dots: { height: 6, flexDirection: 'row', alignItems: 'center', gap: 2 },
  dot: { borderRadius: radius.pill },
  event: { width: 5, height: 5, backgroundColor: colors.accent },
  task: { width: 6, height: 6, borderWidth: 1.5, borderColor: colors.info },
  booking: { width: 8, height: 4, backgroundColor: colors.successIndicator },
}));
