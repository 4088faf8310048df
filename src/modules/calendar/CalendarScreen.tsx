import { useNavigation } from '@react-navigation/native';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { TabScreen } from '../../components/screen/TabScreen';
import { useIsWindowNarrow } from '../../hooks/useIsWindowNarrow';
import { useNow } from '../../hooks/useNow';
import { formatDate, formatIsoDate, parseDate } from '../../i18n/format-dates';
import { spacing } from '../../theme';
import { CalendarContext } from './calendar-context';
import { DayView } from './components/DayView';
import { MonthView } from './components/MonthView';
import { getDefaultStartAt } from './event-form';
import { useCalendarEntries } from './useCalendarEntries';

const VIEWS = ['month', 'day'] as const;

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const monthFormat = useIsWindowNarrow() ? 'short' : 'long';
  const now = useNow();
  const [view, setView] = useState<(typeof VIEWS)[number]>('month');
  // Undefined follows today, also past midnight.
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedDay = parseDate(selectedDate ?? formatIsoDate(now));
  const { entries, query } = useCalendarEntries(selectedDay, now);

  const selectDay = (day: Date): void => setSelectedDate(formatIsoDate(day));
  const addPeriods = view === 'month' ? addMonths : addWeeks;

  return (
    <TabScreen
      title={formatDate(selectedDay, { month: monthFormat, year: 'numeric' })}
      titleAction={
        <Chip
          placement="header"
          label={t('common.dates.today')}
          onPress={() => setSelectedDate(undefined)}
        />
      }
      chips={
        <View style={styles.controls}>
          <View style={styles.views}>
            <ChipGroup
              placement="header"
              options={VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}.label`) }))}
              value={view}
              onChange={setView}
            />
          </View>
          <IconButton
            icon="chevron-back"
            color="onHeader"
            size={22}
            label={t(`calendar.views.${view}.previous`)}
            onPress={() => selectDay(addPeriods(selectedDay, -1))}
          />
          <IconButton
            icon="chevron-forward"
            color="onHeader"
            size={22}
            label={t(`calendar.views.${view}.next`)}
            onPress={() => selectDay(addPeriods(selectedDay, 1))}
          />
        </View>
      }
    >
      <CalendarContext value={{ now, selectedDay, selectDay, entries, query }}>
        {view === 'month' ? <MonthView /> : <DayView />}
      </CalendarContext>
      <FloatingButton
        label={t('calendar.newEvent')}
        onPress={() =>
          navigation.navigate('EventForm', { prefill: { startAt: getDefaultStartAt(selectedDay) } })
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  views: { flex: 1 },
});
