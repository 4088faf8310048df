import { addWeeks } from 'date-fns/addWeeks';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, spacing } from '../../../theme';
import { useCalendar } from '../calendar-context';
import { listWeekDays } from '../week-days';
import { DayCell } from './DayCell';
import { SwipeView } from './SwipeView';
import { WeekdayRow } from './WeekdayRow';

export function WeekStrip(): ReactElement {
  const styles = useStyles();
  const { selectedDay, selectDay } = useCalendar();
  return (
    <View style={styles.strip}>
      <SwipeView onSwipe={(step) => selectDay(addWeeks(selectedDay, step))}>
        <WeekdayRow />
        <View style={styles.days}>
          {listWeekDays(selectedDay).map((day) => (
            <View key={day.getDay()} style={styles.day}>
              <DayCell day={day} />
            </View>
          ))}
        </View>
      </SwipeView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  strip: {
    paddingHorizontal: 6,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  days: { flexDirection: 'row' },
  day: { flex: 1 },
}));
