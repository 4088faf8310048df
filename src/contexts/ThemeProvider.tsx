import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useStartupResult } from '../hooks/useStartupResult';
import { darkTheme, lightTheme, ThemeContext } from '../theme';
import { restoreAppearanceMode, useAppearanceMode } from './appearance';

/** Renders nothing until the stored appearance is read, so that no frame has the wrong theme. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement | null {
  const restoration = useStartupResult(restoreAppearanceMode);
  const mode = useAppearanceMode();
  const systemScheme = useColorScheme();
  if (!restoration) {
    return null;
  }
  const scheme = mode === 'system' ? systemScheme : mode;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}
