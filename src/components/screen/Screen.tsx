import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { createStyles, spacing } from '../../theme';
import { SyncBanner } from '../sync/SyncBanner';
import { useBottomInset } from './useBottomInset';

export interface ScreenProps {
  title: string;
  headerRight?: ReactNode;
  /** Fixed content that extends the native header, such as chips or breadcrumbs. */
  subheader?: ReactNode;
  /** Fixed content at the bottom, which stays above the keyboard. */
  footer?: ReactNode;
}

/** The frame of a screen in the native stack. */
export function Screen({
  title,
  headerRight,
  subheader,
  footer,
  children,
}: PropsWithChildren<ScreenProps>): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();

  useLayoutEffect(() => {
    navigation.setOptions({ title, headerRight: headerRight ? () => headerRight : undefined });
  }, [navigation, title, headerRight]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-bottomInset}
      style={styles.container}
    >
      <View style={styles.subheader}>{subheader}</View>
      <SyncBanner />
      <View style={styles.container}>{children}</View>
      {Boolean(footer) && (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
      )}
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
