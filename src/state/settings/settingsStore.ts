import { createStore, type StoreApi } from 'zustand/vanilla';

import { saveSettingValue } from '../../db/settingsRepository';
import type { Persist } from '../persist';
import type { Settings } from './settings';

/** Applies the value at once, and resolves to whether it was also stored. */
export type UpdateSetting = <Key extends keyof Settings>(
  key: Key,
  value: Settings[Key],
) => Promise<boolean>;

export interface SettingsState {
  settings: Settings;
  updateSetting: UpdateSetting;
}

export function createSettingsStore(settings: Settings, persist: Persist): StoreApi<SettingsState> {
  return createStore<SettingsState>((set) => ({
    settings,
    updateSetting: (key, value) => {
      set((state) => ({ settings: { ...state.settings, [key]: value } }));
      return persist('Couldn’t save this setting', (db) => saveSettingValue(db, key, value));
    },
  }));
}
