import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryFallback } from '../../../components/states/QueryFallback';
import { sizes, spacing } from '../../../theme';
import { useCalendar } from '../calendar-context';
import { selectDayEntries } from '../calendar-entries';
import { formatFullDay } from '../calendar-text';
import { AgendaRow } from './AgendaRow';
import { MonthGrid } from './MonthGrid';

/** The month's grid above the selected day's agenda. */
export function MonthView(): ReactElement {
  const { t } = useTranslation();
  const { selectedDay, entries, query } = useCalendar();
  const dayEntries = selectDayEntries(entries, selectedDay);
  const entryCount = dayEntries.length;

  return (
    <ScrollContent onRefresh={query.refetch}>
      <MonthGrid />
      <SectionHeader
        title={formatFullDay(selectedDay)}
        detail={entryCount > 0 ? t('calendar.plannedCount', { count: entryCount }) : undefined}
      />
      <View style={styles.agenda}>
        {entryCount > 0 && (
          <Card>
            {dayEntries.map((entry) => (
              <AgendaRow key={entry.id} entry={entry} day={selectedDay} />
            ))}
          </Card>
        )}
        {entryCount === 0 && query.status === 'ready' && (
          <EmptyState
            isCompact
            icon="calendar-clear-outline"
            title={t('calendar.empty.title')}
            message={t('calendar.empty.message')}
          />
        )}
        <QueryFallback query={query} shape="section" />
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  agenda: { gap: spacing.md, paddingBottom: sizes.floatingButton + spacing.sm },
});
