import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../i18n/format-numbers';
import { createStyles, radius, spacing } from '../theme';
import { Text } from './Text';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.row}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
      <Text variant="caption" color="textMuted" isTabular>
        {formatNumber(fraction, { style: 'percent' })}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { height: 5, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
