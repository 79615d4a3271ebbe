import { z } from 'zod';
import { createStore, type StateCreator } from 'zustand';
import { persist } from 'zustand/middleware';

import {
  bonusRequestSchema,
  createQuotaState,
  quotaStateSchema,
  rollOverQuota,
  type BonusRequest,
  type QuotaState,
} from '../protocol/quota';
import { getLocalDate } from '../services/localTime';
import type { QuotaClient } from '../services/Services';
import { createPersistOptions } from './createPersistOptions';
import { PERSISTED_KEYS } from './persistedKeys';
import type { PersistedStore, StoreDependencies } from './storeTypes';

const quotaMirrorSchema = z.object({
  quota: quotaStateSchema,
  /** A finished ad that the relay has not acknowledged. */
  pendingBonus: bonusRequestSchema.nullable(),
});

interface QuotaMirrorState extends z.infer<typeof quotaMirrorSchema> {
  isOnline: boolean;
  /** False when the most recent refresh failed. */
  isRelayReachable: boolean;
  isRefreshing: boolean;
  setOnline(isOnline: boolean): void;
  /** Stores the figures that arrived with a scan response. */
  setQuota(quota: QuotaState): void;
  /** Applies the midnight reset, resends `pendingBonus` and stores the relay's figures. */
  refreshQuota(): Promise<void>;
  /** Keeps `request` as `pendingBonus` until the relay acknowledges it. */
  claimBonus(request: BonusRequest): Promise<void>;
}

function createQuotaMirror(quotaClient: QuotaClient): StateCreator<QuotaMirrorState> {
  // Responses can arrive out of order, so a refresh applies only while it is the latest update.
  let latestUpdateId = 0;

  return (set, get) => ({
    quota: createQuotaState(getLocalDate()),
    pendingBonus: null,
    isOnline: true,
    isRelayReachable: true,
    isRefreshing: false,

    setOnline(isOnline) {
      if (isOnline !== get().isOnline) {
        // A refresh that failed while offline says nothing about the relay.
        set({ isOnline, isRelayReachable: true });
      }
    },

    setQuota(quota) {
      latestUpdateId += 1;
      set({ quota, isRelayReachable: true, isRefreshing: false });
    },

    async refreshQuota() {
      latestUpdateId += 1;
      const updateId = latestUpdateId;
      const { pendingBonus } = get();
      set({ quota: rollOverQuota(get().quota, getLocalDate()), isRefreshing: true });

      const response = pendingBonus ? quotaClient.claimBonus(pendingBonus) : quotaClient.getQuota();
      const changes = await response.then(
        quota => ({ quota, pendingBonus: null, isRelayReachable: true }),
        () => ({ isRelayReachable: false }),
      );
      if (updateId === latestUpdateId) {
        set({ ...changes, isRefreshing: false });
      }
    },

    claimBonus(request) {
      set({ pendingBonus: request });
      return get().refreshQuota();
    },
  });
}

export function createQuotaStore({
  services,
}: StoreDependencies): PersistedStore<QuotaMirrorState> {
  return createStore<QuotaMirrorState>()(
    persist(
      createQuotaMirror(services.quotaClient),
      createPersistOptions({
        storage: services.storage,
        key: PERSISTED_KEYS.quota,
        schema: quotaMirrorSchema,
        // No toast: the next refresh restores the figures from the relay.
        onWriteError: () => console.warn(`Could not write storage key "${PERSISTED_KEYS.quota}"`),
      }),
    ),
  );
}
