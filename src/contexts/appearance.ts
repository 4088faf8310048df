import { Appearance } from 'react-native';
import { createStore, useStore } from 'zustand';
import { deviceStorage } from '../offline/scoped-storage';
import { logFailure } from '../utils/app-error';

const STORAGE_KEY = 'appearance';

export const APPEARANCE_MODES = ['system', 'light', 'dark'] as const;
export type AppearanceMode = (typeof APPEARANCE_MODES)[number];

const appearanceStore = createStore<{ mode: AppearanceMode }>(() => ({ mode: 'system' }));

function applyAppearanceMode(mode: AppearanceMode): void {
  // This themes what the system draws for the app: dialogs, date pickers and share sheets.
  Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode);
  appearanceStore.setState({ mode });
}

/** Applies the stored mode. It never rejects: an unreadable value counts as `system`. */
export async function restoreAppearanceMode(): Promise<void> {
  const storedMode = await deviceStorage.readValue<AppearanceMode>(STORAGE_KEY).catch(logFailure);
  applyAppearanceMode(storedMode ?? 'system');
}

export function saveAppearanceMode(mode: AppearanceMode): Promise<void> {
  applyAppearanceMode(mode);
  return deviceStorage.writeValue(STORAGE_KEY, mode);
}

export function useAppearanceMode(): AppearanceMode {
  return useStore(appearanceStore, (state) => state.mode);
}
