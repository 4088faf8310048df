import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createOpenSheetsStore, OpenSheetsContext } from './open-sheets';

/** Hosts the sheets above its children. TalkBack ignores `aria-modal`, so it also hides those from it. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [openSheetsStore] = useState(createOpenSheetsStore);
  const hasOpenSheet = useStore(openSheetsStore, ({ sheets }) => sheets.length > 0);
  const isHidden = hasOpenSheet && Platform.OS === 'android';
  return (
    <OpenSheetsContext value={openSheetsStore}>
      <BottomSheetModalProvider>
        <View aria-hidden={isHidden} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenSheetsContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
