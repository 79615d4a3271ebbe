import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { useRequiredContext } from '../services/useRequiredContext';
import type { Stores } from './loadStores';

export const StoresContext = createContext<Stores | null>(null);
StoresContext.displayName = 'StoresContext';

/** For event handlers that read the current state without subscribing to it. */
export function useStores(): Stores {
  return useRequiredContext(StoresContext);
}

type StoreHook<State> = <Selected>(selector: (state: State) => Selected) => Selected;

function createStoreHook<State>(
  selectStore: (stores: Stores) => StoreApi<State>,
): StoreHook<State> {
  return function useSelectedState(selector) {
    return useStore(selectStore(useStores()), selector);
  };
}

export const useToastStore = createStoreHook(stores => stores.toastStore);
export const useSettingsStore = createStoreHook(stores => stores.settingsStore);
export const useLessonProgressStore = createStoreHook(stores => stores.lessonProgressStore);
export const useQuotaStore = createStoreHook(stores => stores.quotaStore);
export const useHistoryStore = createStoreHook(stores => stores.historyStore);
export const useDraftStore = createStoreHook(stores => stores.draftStore);
