import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../i18n/format-dates';
import { spacing } from '../../../theme';
import { GRID_MAX_FONT_SCALE } from '../calendar-appearance';
import { listWeekDays } from '../week-days';

/** The weekdays' initials. Screen readers skip them, since each day cell names its weekday. */
export function WeekdayRow(): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      {listWeekDays(new Date()).map((day) => (
        <Text
          key={day.getDay()}
          variant="badge"
          color="textMuted"
          isCentered
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          style={styles.weekday}
        >
          {formatDate(day, { weekday: 'narrow' })}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingTop: 10, paddingBottom: spacing.xs },
  weekday: { flex: 1 },
});
