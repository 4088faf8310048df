import { NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { SheetProvider } from '../components/sheets/SheetProvider';
import { UnsentChangesScreen } from '../modules/unsent-changes/UnsentChangesScreen';
import { fonts, typography, useTheme, type Theme } from '../theme';
import { BackButton } from './BackButton';
import { LinkHandler } from './LinkHandler';
import { Stack } from './stack';
import { unsentResources } from './unsent-resources';

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerBackVisible: false,
  headerLeft: () => <BackButton />,
  headerTitleStyle: { fontFamily: fonts.semibold, fontSize: typography.headline.fontSize },
};

function buildNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.accent,
    },
    fonts: {
      regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
      medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
      bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
    },
  };
}

/** A themed native stack of the given screens. "Unsent changes" is reachable in every stack. */
export function StackContainer({ children }: PropsWithChildren): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme} onReady={hideSplashScreen}>
      <SheetProvider>
        <Stack.Navigator
          screenOptions={SCREEN_OPTIONS}
          layout={({ children: screens, navigation }) => (
            <>
              {screens}
              <LinkHandler navigation={navigation} />
            </>
          )}
        >
          {children}
          <Stack.Screen name="UnsentChanges">
            {() => <UnsentChangesScreen resources={unsentResources} />}
          </Stack.Screen>
        </Stack.Navigator>
      </SheetProvider>
    </NavigationContainer>
  );
}
