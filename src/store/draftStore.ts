import { createStore, type StoreApi } from 'zustand';

import type { SettingsState } from './settingsStore';

export function createDraftStore(_settingsStore: StoreApi<SettingsState>): StoreApi<object> {
  return createStore(() => ({}));
}
