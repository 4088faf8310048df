import { endOfDay } from 'date-fns/endOfDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { IconCaption } from '../../../components/IconCaption';
import { SyncMark } from '../../../components/sync/SyncMark';
import { MAX_FONT_SCALE, Text } from '../../../components/Text';
import { formatTime } from '../../../i18n/format-dates';
import { radius, spacing, useTheme, type ColorName, type Tone, toneColors } from '../../../theme';
import { ENTRY_ICONS, RESPONSE_TONES } from '../calendar-appearance';
import { formatEntryTimes } from '../calendar-text';
import { EntryButton, type EntryProps } from './EntryButton';

const TIME_CHARACTER_WIDTH = 9;

const BAR_COLORS: Record<Tone, ColorName> = {
  neutral: 'controlBorder',
  accent: 'accent',
  info: 'info',
  success: 'successIndicator',
  warning: 'warningIndicator',
  danger: 'dangerIndicator',
};

/** Fits the longest time ("23:59" or "11:59 PM"), so that the columns of all rows line up. */
function useTimeColumnWidth(day: Date): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return formatTime(endOfDay(day)).length * TIME_CHARACTER_WIDTH * fontScale;
}

export function AgendaRow({ entry, day }: EntryProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const minWidth = useTimeColumnWidth(day);
  const { title, caption, tone, response } = entry;
  const [firstLine, secondLine] = formatEntryTimes(entry, day);
  const icon = ENTRY_ICONS[entry.kind];
  const isDeclined = response === 'declined';

  return (
    <EntryButton entry={entry} day={day} feedback="highlight" style={styles.row}>
      <View style={[styles.times, { minWidth }]}>
        <Text variant="caption" weight="semibold" isTabular>
          {firstLine}
        </Text>
        {secondLine !== undefined && (
          <Text variant="caption" color="textMuted" isTabular>
            {secondLine}
          </Text>
        )}
      </View>
      <View style={[styles.bar, { backgroundColor: colors[BAR_COLORS[tone]] }]} />
      <View style={styles.texts}>
        <Text
          variant="rowTitle"
          color={isDeclined ? 'textMuted' : 'text'}
          numberOfLines={2}
          style={isDeclined && styles.declined}
        >
          {title}
        </Text>
        {icon && <IconCaption icon={icon} text={caption} color={toneColors[tone].foreground} />}
        {!icon && caption !== '' && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {caption}
          </Text>
        )}
        <SyncMark state={entry.syncState} />
      </View>
      {response && (
        <Badge label={t(`calendar.ownResponses.${response}`)} tone={RESPONSE_TONES[response]} />
      )}
    </EntryButton>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  times: { gap: 2 },
  bar: { width: 4, alignSelf: 'stretch', borderRadius: radius.pill },
  texts: { flex: 1, gap: 2 },
  declined: { textDecorationLine: 'line-through' },
});
