import { useEffect, useState } from 'react';

import { useIsForeground } from '../../hooks/useIsForeground';
import type { CameraPermission } from '../../services/deviceServices';
import { useServices } from '../../services/ServicesContext';

/** Shows the system prompt once `shouldRequest` is true, and rechecks on each foreground. */
export function useCameraPermission(shouldRequest: boolean): CameraPermission {
  const { camera } = useServices();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState(() => camera.getPermission());

  useEffect(() => {
    if (shouldRequest && permission === 'undetermined') {
      camera.requestPermission().then(setPermission, (error: unknown) => {
        console.warn('Camera permission request failed', error);
        setPermission('denied');
      });
    }
  }, [camera, shouldRequest, permission]);

  useEffect(() => {
    const currentPermission = camera.getPermission();
    // Android reports 'undetermined' after a first refusal, which would repeat the prompt.
    if (isForeground && currentPermission !== 'undetermined') {
      setPermission(currentPermission);
    }
  }, [camera, isForeground]);

  return permission;
}
