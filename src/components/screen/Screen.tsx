import { useNavigation } from '@react-navigation/native';
import {
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { createStyles, spacing } from '../../theme';
import { SyncBanner } from '../sync/SyncBanner';
import { FooterOverlapContext } from './footer-context';
import { useBottomInset } from './useBottomInset';

export interface ScreenProps {
  title: string;
  headerRight?: ReactNode;
  /** Fixed content that extends the native header, such as chips or breadcrumbs. */
  subheader?: ReactNode;
  /** Fixed content at the bottom, which stays above the keyboard. */
  footer?: ReactNode;
  /**
   * Set it when a ScrollContent holds text inputs: the focused one then scrolls clear of the keyboard
   * and the footer. Otherwise the keyboard only shrinks the content.
   */
  hasScrollingInputs?: boolean;
}

/** The frame of a screen in the native stack. */
export function Screen({
  title,
  headerRight,
  subheader,
  footer,
  hasScrollingInputs = false,
  children,
}: PropsWithChildren<ScreenProps>): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const footerOverlap = hasScrollingInputs ? Math.max(footerHeight - bottomInset, 0) : null;

  useLayoutEffect(() => {
    navigation.setOptions({ title, headerRight: headerRight ? () => headerRight : undefined });
  }, [navigation, title, headerRight]);

  return (
    <KeyboardAvoidingView
      enabled={!hasScrollingInputs}
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-bottomInset}
      style={styles.container}
    >
      <View style={styles.subheader}>{subheader}</View>
      <SyncBanner />
      <View style={styles.container}>
        <FooterOverlapContext value={footerOverlap}>{children}</FooterOverlapContext>
      </View>
      <KeyboardStickyView
        testID="screen-footer"
        enabled={hasScrollingInputs}
        offset={{ opened: bottomInset }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {Boolean(footer) && (
          <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
        )}
      </KeyboardStickyView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1 },
  subheader: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
