import type { Services } from '../services/Services';
import { createDraftStore } from './draftStore';
import { createHistoryStore } from './historyStore';
import { createLessonProgressStore } from './lessonProgressStore';
import { createQuotaStore } from './quotaStore';
import { createSettingsStore } from './settingsStore';
import { createToastStore } from './toastStore';

export interface Stores {
  toastStore: ReturnType<typeof createToastStore>;
  settingsStore: ReturnType<typeof createSettingsStore>;
  lessonProgressStore: ReturnType<typeof createLessonProgressStore>;
  quotaStore: ReturnType<typeof createQuotaStore>;
  historyStore: ReturnType<typeof createHistoryStore>;
  draftStore: ReturnType<typeof createDraftStore>;
}

/** Creates every store and hydrates the small ones, so no screen sees or overwrites a default. */
export async function loadStores(services: Services): Promise<Stores> {
  const toastStore = createToastStore();
  const dependencies = { services, showToast: toastStore.getState().showToast };
  const persistedStores = {
    settingsStore: createSettingsStore(dependencies),
    lessonProgressStore: createLessonProgressStore(dependencies),
    quotaStore: createQuotaStore(dependencies),
  };
  await Promise.all(Object.values(persistedStores).map(store => store.persist.rehydrate()));

  return {
    ...persistedStores,
    toastStore,
    historyStore: createHistoryStore(dependencies),
    draftStore: createDraftStore(persistedStores.settingsStore),
  };
}
