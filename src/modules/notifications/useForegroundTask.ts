import { useEffect } from 'react';
import { AppState } from 'react-native';
import { logFailure } from '../../utils/app-error';

/** Runs a memoized task when it changes, and whenever the app returns to the foreground. */
export function useForegroundTask(runTask: () => Promise<void>): void {
  useEffect(() => {
    runTask().catch(logFailure);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        runTask().catch(logFailure);
      }
    });
    return () => subscription.remove();
  }, [runTask]);
}
