import { Platform } from 'react-native';

import { DEFAULT_RELAY_PORT } from '../../protocol/http';

// babel.config.js inlines this variable and rejects a release bundle unless it is an HTTPS URL.
declare const process: { env: { RELAY_URL?: string } };

const ANDROID_EMULATOR_HOST_ADDRESS = '10.0.2.2';

export function getRelayUrl(): string {
  const developmentHost = Platform.OS === 'android' ? ANDROID_EMULATOR_HOST_ADDRESS : 'localhost';
  return process.env.RELAY_URL || `http://${developmentHost}:${DEFAULT_RELAY_PORT}`;
}
