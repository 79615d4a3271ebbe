import { useCallback } from 'react';

import type { HapticEvent } from '../services/deviceServices';
import { useServices } from '../services/ServicesContext';
import { useStores } from '../store/StoresContext';

/** Returns a function that plays a haptic unless the haptics setting is off. */
export function useHaptics(): (event: HapticEvent) => void {
  const { haptics } = useServices();
  const { settingsStore } = useStores();

  return useCallback(
    event => {
      if (settingsStore.getState().isHapticsEnabled) {
        haptics.playHaptic(event);
      }
    },
    [haptics, settingsStore],
  );
}
