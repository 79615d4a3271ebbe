import { Linking } from 'react-native';
import { VisionCamera, type PermissionStatus } from 'react-native-vision-camera';

import type { CameraPermission, CameraService } from '../../deviceServices';
import CameraPreview from './CameraPreview';

const PERMISSION_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  // Android also reports this after a refusal, for as long as it would show the prompt again.
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

export function createCameraService(): CameraService {
  return {
    getPermission: () => PERMISSION_BY_STATUS[VisionCamera.cameraPermissionStatus],
    async requestPermission() {
      const isGranted = await VisionCamera.requestCameraPermission();
      return isGranted ? 'granted' : 'denied';
    },
    openSystemSettings: () => Linking.openSettings(),
    Preview: CameraPreview,
  };
}
