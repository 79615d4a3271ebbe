import { createStore } from 'zustand';

import type { PersistedStore, StoreDependencies } from './storeTypes';

export function createQuotaStore(_dependencies: StoreDependencies): PersistedStore<object> {
  return { ...createStore<object>(() => ({})), persist: { rehydrate() {} } };
}
