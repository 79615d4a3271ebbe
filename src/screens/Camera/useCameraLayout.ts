import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { calculateCameraLayout, type CameraLayout } from './cameraLayout';

export function useCameraLayout(): CameraLayout {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();

  return useMemo(() => calculateCameraLayout(windowSize, insets), [windowSize, insets]);
}
