import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { GRID_MAX_FONT_SCALE, TIME_COLUMN_WIDTH } from '../calendar-appearance';

/** A label in the day view's column of times. */
export function TimeLabel({ text }: { text: string }): ReactElement {
  return (
    <Text
      variant="badge"
      weight="medium"
      color="textMuted"
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
      style={styles.label}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { width: TIME_COLUMN_WIDTH, paddingRight: spacing.sm, fontSize: 11, textAlign: 'right' },
});
