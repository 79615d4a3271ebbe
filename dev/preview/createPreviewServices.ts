import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Services } from '../../src/services/Services';
import { createFakeServices } from '../fakes/createFakeServices';

export function createPreviewServices(): Services {
  const fakeServices = createFakeServices();

  return {
    ...fakeServices,
    // AsyncStorage's browser build stores in IndexedDB.
    storage: createAsyncStorage('nanten'),
    deviceInfo: {
      ...fakeServices.deviceInfo,
      getLanguageCodes: () => navigator.languages.map(tag => new Intl.Locale(tag).language),
    },
    orientation: {
      setOrientationLock: orientationLock => window.parent.postMessage({ orientationLock }),
    },
  };
}
