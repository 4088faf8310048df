import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button in place of the navigator while the component is mounted. */
export function useBackButton(onPress: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
