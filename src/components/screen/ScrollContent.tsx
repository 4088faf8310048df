import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { useRefreshControl } from '../lists/useRefreshControl';
import { useBottomInset } from './useBottomInset';

interface ScrollContentProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling content, with the standard margins. */
export function ScrollContent({
  onRefresh,
  ref,
  children,
}: PropsWithChildren<ScrollContentProps>): ReactElement {
  const refreshControl = useRefreshControl(async () => onRefresh?.());
  const paddingBottom = useBottomInset() + spacing.xl;
  return (
    <ScrollView
      ref={ref}
      refreshControl={onRefresh && refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
});
