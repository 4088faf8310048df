import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncMark } from '../../../components/sync/SyncMark';
import { Text } from '../../../components/Text';
import type { SyncState } from '../../../offline/pending-overlay';
import { spacing } from '../../../theme';

interface RowCaptionProps {
  text: string;
  syncState: SyncState | undefined;
}

/** A row's caption, followed by `children` and the record's sync mark. The parts wrap. */
export function RowCaption({
  text,
  syncState,
  children,
}: PropsWithChildren<RowCaptionProps>): ReactElement {
  return (
    <View style={styles.caption}>
      <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.text}>
        {text}
      </Text>
      {children}
      <SyncMark state={syncState} />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  text: { flexShrink: 1 },
});
