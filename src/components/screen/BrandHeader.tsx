import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing } from '../../theme';

/** The indigo area at the top of a screen that has no native header. */
export function BrandHeader({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: { paddingBottom: spacing.sm, backgroundColor: colors.header },
}));
