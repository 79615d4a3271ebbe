import { createStore, type StoreApi } from 'zustand';

import type { StoreDependencies } from './storeTypes';

export function createHistoryStore(_dependencies: StoreDependencies): StoreApi<object> {
  return createStore(() => ({}));
}
