import { createStore, type StoreApi } from 'zustand';

import {
  BONUS_SCANS_PER_AD,
  createQuotaState,
  DAILY_AD_LIMIT,
  DAILY_SCAN_LIMIT,
  type QuotaState,
} from '../../src/protocol/quota';
import { getLocalDate } from '../../src/services/localTime';
import { DEFAULT_SCENARIO, type Scenario, type ScenarioChanges } from './scenario';

interface ScenarioState {
  scenario: Scenario;
  /** The fake relay's row for this device. */
  relayQuota: QuotaState;
  changeScenario(changes: ScenarioChanges): void;
}

export type ScenarioStore = StoreApi<ScenarioState>;

export function createExhaustedQuota(adsWatched: number): QuotaState {
  const bonusGranted = adsWatched * BONUS_SCANS_PER_AD;
  return { date: getLocalDate(), used: DAILY_SCAN_LIMIT + bonusGranted, bonusGranted, adsWatched };
}

function applyQuotaPreset(quota: QuotaState, preset: ScenarioChanges['quota']): QuotaState {
  switch (preset) {
    case 'full':
      return createQuotaState(getLocalDate());
    case 'lastScan':
      return { ...createQuotaState(getLocalDate()), used: DAILY_SCAN_LIMIT - 1 };
    case 'used':
      return createExhaustedQuota(quota.adsWatched);
    case 'lastAd':
      return createExhaustedQuota(DAILY_AD_LIMIT - 1);
    case 'noAds':
      return createExhaustedQuota(DAILY_AD_LIMIT);
    case undefined:
      return quota;
  }
}

export function createScenarioStore(
  initialChanges: ScenarioChanges = {},
  initialQuota: QuotaState = createQuotaState(getLocalDate()),
): ScenarioStore {
  const store = createStore<ScenarioState>(set => ({
    scenario: DEFAULT_SCENARIO,
    relayQuota: initialQuota,
    changeScenario: ({ quota, ...changes }) =>
      set(({ scenario, relayQuota }) => ({
        scenario: { ...scenario, ...changes },
        relayQuota: applyQuotaPreset(relayQuota, quota),
      })),
  }));
  store.getState().changeScenario(initialChanges);
  return store;
}
