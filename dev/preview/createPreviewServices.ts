import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createRelayClient } from '../../src/services/relayClient/createRelayClient';
import type { RelayServices, Services } from '../../src/services/Services';
import { createFakeCamera } from '../fakes/createFakeCamera';
import { createFakeServices } from '../fakes/createFakeServices';
import type { ScenarioStore } from '../fakes/scenarioStore';
import TableFeed from './camera/TableFeed';
import { createPreviewScenarioStore } from './createPreviewScenarioStore';
import { simulateAppSwitch } from './simulateAppSwitch';

const DEVICE_ID_STORAGE_KEY = 'deviceId';

/** Each browser profile is one device. */
async function getDeviceId(): Promise<string> {
  const deviceId = localStorage.getItem(DEVICE_ID_STORAGE_KEY) ?? crypto.randomUUID();
  localStorage.setItem(DEVICE_ID_STORAGE_KEY, deviceId);
  return deviceId;
}

/** Sends each request to the relay that the scenario selects. The fake simulates lost connections. */
function createSelectableRelay(store: ScenarioStore, fakeRelay: RelayServices): RelayServices {
  const realRelay = createRelayClient({ baseUrl: location.origin, getDeviceId });

  function selectRelay(): RelayServices {
    const { relay, connection } = store.getState().scenario;
    return relay === 'real' && connection === 'online' ? realRelay : fakeRelay;
  }

  return {
    tileReader: { readTiles: (photo, signal) => selectRelay().tileReader.readTiles(photo, signal) },
    quotaClient: {
      getQuota: () => selectRelay().quotaClient.getQuota(),
      claimBonus: request => selectRelay().quotaClient.claimBonus(request),
    },
  };
}

export function createPreviewServices(): Services {
  const scenarioStore = createPreviewScenarioStore();
  const fakeServices = createFakeServices({}, scenarioStore);

  // On a phone, a permission changes only while the app is outside the foreground.
  scenarioStore.subscribe((state, previousState) => {
    if (state.scenario.camera !== previousState.scenario.camera) {
      simulateAppSwitch();
    }
  });

  return {
    ...fakeServices,
    ...createSelectableRelay(scenarioStore, fakeServices),
    // AsyncStorage's browser build stores in IndexedDB.
    storage: createAsyncStorage('nanten'),
    camera: createFakeCamera(scenarioStore, TableFeed),
    deviceInfo: {
      ...fakeServices.deviceInfo,
      getDeviceId,
      getLanguageCodes: () => navigator.languages.map(tag => new Intl.Locale(tag).language),
    },
    orientation: {
      setOrientationLock: detail =>
        window.parent.dispatchEvent(new CustomEvent('orientationlock', { detail })),
    },
  };
}
