import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWindowNarrow } from '../hooks/useIsWindowNarrow';
import { spacing, type ColorName } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

export interface Stat {
  value: string;
  label: string;
  color?: ColorName;
}

/** Figures in cards, side by side. They wrap when they don't fit. */
export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  const isWindowNarrow = useIsWindowNarrow();
  return (
    <View style={styles.row}>
      {stats.map(({ value, label, color }) => (
        <Card key={label} style={[styles.card, !isWindowNarrow && styles.evenCard]}>
          <View accessible style={styles.content}>
            <Text variant="title" color={color} isTabular>
              {value}
            </Text>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1 },
  evenCard: { minWidth: '30%' },
  content: { padding: spacing.md, paddingRight: spacing.sm },
});
