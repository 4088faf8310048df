import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme, ThemeContext } from '../theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
