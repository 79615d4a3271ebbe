import { version } from '../../package.json';
import type { ConnectivityService } from '../../src/services/deviceServices';
import type { Services } from '../../src/services/Services';
import { createFakeAdProvider } from './createFakeAdProvider';
import { createFakeCamera } from './createFakeCamera';
import { createFakeRelay } from './createFakeRelay';
import { createMemoryStorage } from './createMemoryStorage';
import { createScenarioStore, type ScenarioStore } from './scenarioStore';

/** Reports after every change of scenario, which makes the app refresh its quota. */
function createFakeConnectivity(store: ScenarioStore): ConnectivityService {
  return {
    addListener(listener) {
      const reportState = (): void => listener(store.getState().scenario.connection !== 'offline');
      reportState();
      return store.subscribe((state, previousState) => {
        if (state.scenario !== previousState.scenario) {
          reportState();
        }
      });
    },
  };
}

/** Services that need neither a phone, a browser nor a network. */
export function createFakeServices(
  overrides: Partial<Services> = {},
  scenarioStore: ScenarioStore = createScenarioStore(),
): Services {
  return {
    storage: createMemoryStorage(),
    deviceInfo: {
      getDeviceId: async () => 'development-device',
      getLanguageCodes: () => ['en'],
      getAppVersion: () => version,
    },
    orientation: { setOrientationLock() {} },
    connectivity: createFakeConnectivity(scenarioStore),
    haptics: { playHaptic() {} },
    keepAwake: { setKeepAwake() {} },
    camera: createFakeCamera(scenarioStore),
    adProvider: createFakeAdProvider(scenarioStore),
    ...createFakeRelay(scenarioStore),
    ...overrides,
  };
}
