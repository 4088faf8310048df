import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { readCompanyServerUrl } from '../../api/server-address';
import { Logo } from '../../components/Logo';
import { SheetProvider } from '../../components/sheets/SheetProvider';
import { Text } from '../../components/Text';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsWindowNarrow } from '../../hooks/useIsWindowNarrow';
import { useStartupResult } from '../../hooks/useStartupResult';
import { createStyles, radius, spacing } from '../../theme';
import { SignInForm } from './components/SignInForm';

// Keeps the submit button visible below the focused password field.
const KEYBOARD_CLEARANCE = 110;

/** Covers the whole app, so that the screens of an expired session stay mounted beneath it. */
export function SignInScreen({ onReady }: { onReady: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWindowNarrow = useIsWindowNarrow();
  const storedServerUrl = useStartupResult(readCompanyServerUrl);

  // Neither the back button nor the keyboard may reach the covered screens.
  useBackButton(BackHandler.exitApp);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      onLayout={onReady}
      style={[StyleSheet.absoluteFill, styles.screen, { paddingTop: insets.top }]}
    >
      <StatusBar style="light" />
      <SheetProvider>
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={[styles.brand, isWindowNarrow && styles.compactBrand]}>
            <Logo size={64} />
            <Text variant="display" color="onHeader" style={styles.appName}>
              {t('common.appName')}
            </Text>
            <Text variant="headline" weight="regular" color="onHeaderMuted">
              {t('auth.tagline')}
            </Text>
          </View>
          <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }]}>
            {storedServerUrl && <SignInForm storedServerUrl={storedServerUrl.value} />}
          </View>
        </KeyboardAwareScrollView>
      </SheetProvider>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { backgroundColor: colors.header },
  content: { flexGrow: 1 },
  brand: { paddingHorizontal: spacing.xl, paddingTop: spacing.xxl * 2, paddingBottom: 40 },
  compactBrand: { paddingTop: spacing.xl, paddingBottom: spacing.xl },
  appName: { marginTop: spacing.lg, marginBottom: 6 },
  panel: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
