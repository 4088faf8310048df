import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatRow, type Stat } from '../../../components/StatRow';
import { spacing } from '../../../theme';

export function TotalsHeader({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <View style={styles.header}>
      <StatRow stats={stats} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg },
});
