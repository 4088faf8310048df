import { useContext, type PropsWithChildren, type ReactElement, type Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { spacing } from '../../theme';
import { useRefreshControl } from '../lists/useRefreshControl';
import { FooterOverlapContext } from './footer-context';
import { useBottomInset } from './useBottomInset';

// Keeps the focused field's frame and its hint or error visible below the caret.
const CARET_MARGIN = 56;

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
  const footerOverlap = useContext(FooterOverlapContext);
  const bottomInset = useBottomInset();
  const scrollProps: ScrollViewProps = {
    refreshControl: onRefresh && refreshControl,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, { paddingBottom: bottomInset + spacing.xl }],
    children,
  };
  if (footerOverlap === null) {
    return <ScrollView ref={ref} {...scrollProps} />;
  }
  return (
    <KeyboardAwareScrollView
      // This ref receives a ScrollView with one more method.
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={footerOverlap + CARET_MARGIN}
      extraKeyboardSpace={-bottomInset}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
});
