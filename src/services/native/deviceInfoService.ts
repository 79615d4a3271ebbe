import { getUniqueId, getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';

import type { DeviceInfoService } from '../deviceServices';

export function createDeviceInfoService(): DeviceInfoService {
  return {
    // A UUID on iOS and 16 hexadecimal digits on Android 8 or later; X-Device-Id accepts both.
    getDeviceId: getUniqueId,
    getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
    getAppVersion: getVersion,
  };
}
