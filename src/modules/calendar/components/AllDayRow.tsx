import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createStyles, spacing } from '../../../theme';
import type { CalendarEntry } from '../calendar-entries';
import { EntryBlock } from './EntryBlock';
import { TimeLabel } from './TimeLabel';

const BLOCK_HEIGHT = 32;
// Half of the third block shows that the row scrolls.
const MAX_VISIBLE_BLOCK_COUNT = 2.5;

export function AllDayRow({ day, entries }: { day: Date; entries: CalendarEntry[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <TimeLabel text={t('calendar.allDay')} />
      <ScrollView style={styles.blocks}>
        {entries.map((entry) => (
          <View key={entry.id} style={styles.block}>
            <EntryBlock entry={entry} day={day} height={BLOCK_HEIGHT} />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingRight: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  blocks: { flex: 1, maxHeight: BLOCK_HEIGHT * MAX_VISIBLE_BLOCK_COUNT },
  block: { height: BLOCK_HEIGHT },
}));
