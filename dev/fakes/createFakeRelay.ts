import {
  chargeScan,
  createQuota,
  creditBonus,
  rollOverQuota,
  type QuotaState,
} from '../../src/protocol/quota';
import type { ScanResponse } from '../../src/protocol/scan';
import { getLocalDate } from '../../src/services/localTime';
import { RelayClientError } from '../../src/services/relayClient/RelayClientError';
import type { RelayServices } from '../../src/services/Services';
import { READINGS, recognizeTiles, type Reading } from './readings';
import { createExhaustedQuota, type ScenarioStore } from './scenarioStore';

const DEFAULT_DELAY_MS = 800;

function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new RelayClientError('cancelled', 'the scan was cancelled'));
    });
  });
}

/** A tile reader and a quota client that apply the relay's quota rules without a network. */
export function createFakeRelay(store: ScenarioStore): RelayServices {
  function loadQuota(): QuotaState {
    const { scenario, relayQuota } = store.getState();
    if (scenario.connection !== 'online') {
      throw new RelayClientError('unreachable', `scenario.connection is ${scenario.connection}`);
    }
    return rollOverQuota(relayQuota, getLocalDate());
  }

  function saveQuota(relayQuota: QuotaState): QuotaState {
    store.setState({ relayQuota });
    return relayQuota;
  }

  function answerScan(reading: Reading): ScanResponse {
    const quota = loadQuota();
    const chargedQuota = chargeScan(quota);
    if (!chargedQuota || reading.errorCode === 'quota_exhausted') {
      const exhaustedQuota = saveQuota(createExhaustedQuota(quota.adsWatched));
      throw new RelayClientError('quota_exhausted', 'no scan remains', exhaustedQuota);
    }
    if (reading.errorCode) {
      throw new RelayClientError(reading.errorCode, `reading.errorCode is ${reading.errorCode}`);
    }
    return { tiles: recognizeTiles(reading), quota: createQuota(saveQuota(chargedQuota)) };
  }

  return {
    tileReader: {
      async readTiles(_photo, signal) {
        const reading: Reading = READINGS[store.getState().scenario.reading];
        await waitForDelay(reading.delayMs ?? DEFAULT_DELAY_MS, signal);
        return answerScan(reading);
      },
    },
    quotaClient: {
      getQuota: async () => loadQuota(),
      async claimBonus(request) {
        if (store.getState().scenario.bonus === 'failing') {
          throw new RelayClientError('unreachable', 'scenario.bonus is failing');
        }
        return saveQuota(creditBonus(loadQuota(), request));
      },
    },
  };
}
