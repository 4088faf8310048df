import { createStore, useStore } from 'zustand';

const openSheetCountStore = createStore<number>(() => 0);

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  openSheetCountStore.setState((count) => count + 1);
  return () => openSheetCountStore.setState((count) => count - 1);
}

export function useHasOpenSheet(): boolean {
  return useStore(openSheetCountStore, (count) => count > 0);
}
