import type { DeviceServices } from '../deviceServices';
import { createCameraService } from './camera/cameraService';
import { createConnectivityService } from './connectivityService';
import { createDeviceInfoService } from './deviceInfoService';
import { createHapticsService } from './hapticsService';
import { createKeepAwakeService } from './keepAwakeService';
import { createKeyValueStorage } from './keyValueStorage';
import { createOrientationService } from './orientationService';

export function createNativeServices(): DeviceServices {
  return {
    storage: createKeyValueStorage(),
    deviceInfo: createDeviceInfoService(),
    orientation: createOrientationService(),
    connectivity: createConnectivityService(),
    haptics: createHapticsService(),
    keepAwake: createKeepAwakeService(),
    camera: createCameraService(),
  };
}
