import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { spacing, toneColors, useTheme } from '../../../theme';
import { ENTRY_ICONS, GRID_MAX_FONT_SCALE } from '../calendar-appearance';
import { EntryButton, type EntryProps } from './EntryButton';

const MIN_HEIGHT_FOR_CAPTION = 48;
const MIN_HEIGHT_FOR_TWO_TITLE_LINES = 80;
// Extends the shortest block to a 44 pt touch target.
const HIT_SLOP = { top: 7, bottom: 7 };

/** An entry in the day view. It fills its parent, and shows as much text as `height` allows. */
export function EntryBlock({ entry, day, height }: EntryProps & { height: number }): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[entry.tone];
  const icon = ENTRY_ICONS[entry.kind];
  const isOutlined = entry.kind === 'task';
  const blockColors = {
    borderColor: colors[foreground],
    backgroundColor: isOutlined ? colors.surface : colors[background],
  };

  return (
    <EntryButton
      entry={entry}
      day={day}
      hitSlop={HIT_SLOP}
      style={[styles.block, isOutlined ? styles.outlined : styles.filled, blockColors]}
    >
      <View style={styles.titleRow}>
        {icon && <Icon name={icon} size={15} color={foreground} />}
        <Text
          variant="caption"
          weight="semibold"
          color={foreground}
          numberOfLines={height < MIN_HEIGHT_FOR_TWO_TITLE_LINES ? 1 : 2}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          style={[styles.title, entry.response === 'declined' && styles.declined]}
        >
          {entry.title}
        </Text>
        {entry.syncState === 'pending' && <Icon name="cloud-upload-outline" size={14} />}
        {entry.syncState === 'rejected' && <Icon name="alert-circle" size={14} color="danger" />}
      </View>
      {height >= MIN_HEIGHT_FOR_CAPTION && (
        <Text
          variant="badge"
          weight="regular"
          color={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        >
          {entry.caption}
        </Text>
      )}
    </EntryButton>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1, overflow: 'hidden', margin: 1, paddingHorizontal: 6, borderRadius: 8 },
  filled: { paddingTop: 6, borderLeftWidth: 3 },
  outlined: { paddingTop: 5, borderWidth: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
  declined: { textDecorationLine: 'line-through' },
});
