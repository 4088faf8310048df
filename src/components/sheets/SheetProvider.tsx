import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useHasOpenSheet } from './open-sheets';

/** Hosts the sheets above its children. TalkBack ignores `aria-modal`, so it also hides those from it. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const isHidden = useHasOpenSheet() && Platform.OS === 'android';
  return (
    <BottomSheetModalProvider>
      <View aria-hidden={isHidden} collapsable={false} style={styles.screens}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
