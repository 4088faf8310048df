import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QueryState } from '../../../api/query-state';
import { Card } from '../../../components/Card';
import { QueryFallback } from '../../../components/states/QueryFallback';
import { spacing } from '../../../theme';

interface SectionContentProps {
  query: QueryState;
  /** Shows the card although the query has no data, as for records that were created offline. */
  hasRows: boolean;
}

/** A section's card, and why its query has no data. */
export function SectionContent({
  query,
  hasRows,
  children,
}: PropsWithChildren<SectionContentProps>): ReactElement {
  return (
    <View style={styles.content}>
      {(query.status === 'ready' || hasRows) && <Card>{children}</Card>}
      <QueryFallback query={query} shape="section" />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
