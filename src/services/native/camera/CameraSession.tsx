import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  type CameraDevice,
  type CameraRef,
} from 'react-native-vision-camera';

import type { CameraPreviewProps } from '../../deviceServices';
import { captureJpeg } from './captureJpeg';
import type { Size } from './photoGeometry';

interface CameraSessionProps extends CameraPreviewProps {
  device: CameraDevice;
  viewSize: Size;
}

export default function CameraSession({
  ref,
  device,
  viewSize,
  isActive,
  isTorchOn,
  onReady,
  onUnavailable,
}: CameraSessionProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  // 4:3 is the whole sensor, so the photo contains everything that the preview stream shows.
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });

  // On iOS, a capture from a configured but stopped session raises an uncaught native exception.
  useImperativeHandle(
    isRunning ? ref : null,
    () => ({ capturePhoto: () => captureJpeg(photoOutput, viewSize) }),
    [photoOutput, viewSize],
  );

  // Not the torchMode prop: it is also applied to a stopped camera, which Android rejects, and the
  // rejection reaches onError as if the session had failed.
  useEffect(() => {
    if (isRunning && device.hasTorch) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch((error: unknown) =>
          console.warn(`setTorchMode failed; isTorchOn is ${isTorchOn}`, error),
        );
    }
  }, [device, isRunning, isTorchOn]);

  function handleStart(): void {
    setIsRunning(true);
    onReady({ hasTorch: device.hasTorch });
  }

  function handleError(error: Error): void {
    console.warn('Camera session failed', error);
    onUnavailable();
  }

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      resizeMode="cover"
      // The accelerometer gives no orientation while the phone points down at a table.
      orientationSource="interface"
      // Android's default SurfaceView does not support view layering or screen transitions.
      implementationMode="compatible"
      onStarted={handleStart}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
    />
  );
}
