import { createStore, type StoreApi } from 'zustand';

import type { Settings } from '@/core/settings';
import type { KeyValueStorage } from '@/services/interfaces';
import { DEFAULT_SETTINGS, readSettings, writeSettings } from '@/services/settingsStorage';

export interface SettingsState extends Settings {
  isLoaded: boolean;
  loadSettings(): Promise<void>;
  /** Applies `changes` at once. When the write fails, it reverts them and rejects. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  return createStore<SettingsState>()((set, get) => ({
    ...DEFAULT_SETTINGS,
    isLoaded: false,

    loadSettings: async () => set({ ...(await readSettings(storage)), isLoaded: true }),

    updateSettings: async (changes) => {
      const { defaultFormat, autoRemove } = get();
      const previousSettings: Settings = { defaultFormat, autoRemove };
      set(changes);
      try {
        await writeSettings(storage, { ...previousSettings, ...changes });
      } catch (error) {
        set(previousSettings);
        throw error;
      }
    },
  }));
}
