import type { StoreApi } from 'zustand';

import type { Services } from '../services/Services';
import type { Toast } from './toastStore';

export interface StoreDependencies {
  services: Services;
  showToast(toast: Toast): void;
}

export interface PersistedStore<State> extends StoreApi<State> {
  persist: { rehydrate(): Promise<void> | void };
}
