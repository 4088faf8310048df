import { addDays } from 'date-fns/addDays';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { QueryFallback } from '../../../components/states/QueryFallback';
import { createStyles, spacing } from '../../../theme';
import { useCalendar } from '../calendar-context';
import { coversWholeDay, selectDayEntries } from '../calendar-entries';
import { AllDayRow } from './AllDayRow';
import { HourGrid } from './HourGrid';
import { WeekStrip } from './WeekStrip';

export function DayView(): ReactElement {
  const styles = useStyles();
  const { now, selectedDay, selectDay, entries, query } = useCalendar();
  const dayEntries = selectDayEntries(entries, selectedDay);
  const wholeDayEntries = dayEntries.filter((entry) => coversWholeDay(entry, selectedDay));
  const timedEntries = dayEntries.filter((entry) => !coversWholeDay(entry, selectedDay));

  return (
    <View style={styles.container}>
      <WeekStrip />
      {wholeDayEntries.length > 0 && <AllDayRow day={selectedDay} entries={wholeDayEntries} />}
      {query.status !== 'ready' && (
        <View style={styles.fallback}>
          <QueryFallback query={query} shape="section" />
        </View>
      )}
      <HourGrid
        day={selectedDay}
        now={now}
        entries={timedEntries}
        onRefresh={query.refetch}
        onSwipe={(step) => selectDay(addDays(selectedDay, step))}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  fallback: { padding: spacing.sm },
}));
