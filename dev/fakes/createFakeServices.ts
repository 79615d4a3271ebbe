import { version } from '../../package.json';
import HouseBanner from '../../src/components/ads/HouseBanner/HouseBanner';
import type { Services } from '../../src/services/Services';
import { createMemoryStorage } from './createMemoryStorage';

/** Services that need neither a phone, a browser nor a network. */
export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    storage: createMemoryStorage(),
    deviceInfo: {
      getDeviceId: async () => 'development-device',
      getLanguageCodes: () => ['en'],
      getAppVersion: () => version,
    },
    orientation: { setOrientationLock() {} },
    connectivity: {
      addListener(listener) {
        listener(true);
        return () => {};
      },
    },
    haptics: { playHaptic() {} },
    keepAwake: { setKeepAwake() {} },
    camera: {
      getPermission: () => 'granted',
      requestPermission: async () => 'granted',
      async openSystemSettings() {},
      Preview: () => null,
    },
    adProvider: { Banner: HouseBanner },
    ...overrides,
  };
}
