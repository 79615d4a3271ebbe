import {
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { getDefaultCameraDevice, type CameraDevice } from 'react-native-vision-camera';

import { getIsForeground, subscribeToAppState } from '../../appState';
import type { CameraPreviewProps } from '../../deviceServices';
import CameraSession from './CameraSession';
import type { Size } from './photoGeometry';

/** Unlike the library's useCameraDevice, this distinguishes "no camera" from "still loading". */
function useBackCamera(onUnavailable: () => void): CameraDevice | undefined {
  const [device, setDevice] = useState<CameraDevice>();
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    getDefaultCameraDevice('back').then(
      backCamera => (backCamera ? setDevice(backCamera) : reportUnavailable()),
      (error: unknown) => {
        console.warn('Camera device lookup failed', error);
        reportUnavailable();
      },
    );
  }, []);

  return device;
}

/**
 * On iOS, vision-camera reads the interface orientation when a session mounts, gets no value unless
 * the app is active (it is inactive under the permission prompt), and misses a rotation caused by an
 * orientation lock. The session therefore mounts only in the active state and again after a rotation.
 */
export default function CameraPreview(props: CameraPreviewProps): ReactElement {
  const device = useBackCamera(props.onUnavailable);
  const [viewSize, setViewSize] = useState<Size>();
  const isForeground = useSyncExternalStore(subscribeToAppState, getIsForeground);
  const windowSize = useWindowDimensions();
  const orientation = windowSize.width > windowSize.height ? 'landscape' : 'portrait';
  // An Android session follows the display, and its teardown unbinds every session in the process.
  const sessionKey = Platform.OS === 'ios' ? orientation : undefined;

  return (
    <View style={StyleSheet.absoluteFill} onLayout={event => setViewSize(event.nativeEvent.layout)}>
      {device && viewSize && isForeground && (
        <CameraSession key={sessionKey} {...props} device={device} viewSize={viewSize} />
      )}
    </View>
  );
}
