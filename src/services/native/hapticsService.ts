import { impact, trigger, type HapticOptions } from 'react-native-haptic-feedback';

import type { HapticEvent, HapticsService } from '../deviceServices';

const MIN_SELECTION_INTERVAL_MS = 45;
const SELECTION_INTENSITY = 0.3;
const CONFIRMATION_INTENSITY = 0.65;
const HAPTIC_OPTIONS: HapticOptions = { ignoreAndroidSystemSettings: false };

const HAPTIC_EFFECTS: Record<HapticEvent, () => void> = {
  selection: () => impact('selection', SELECTION_INTENSITY, HAPTIC_OPTIONS),
  confirmation: () => impact('impactMedium', CONFIRMATION_INTENSITY, HAPTIC_OPTIONS),
  rejection: () => trigger('notificationError', HAPTIC_OPTIONS),
};

export function createHapticsService(): HapticsService {
  let isSelectionThrottled = false;
  return {
    playHaptic(event) {
      if (event === 'selection') {
        if (isSelectionThrottled) {
          return;
        }
        isSelectionThrottled = true;
        setTimeout(() => {
          isSelectionThrottled = false;
        }, MIN_SELECTION_INTERVAL_MS);
      }
      // Deferred so that the native call does not delay the render caused by the same press.
      setTimeout(HAPTIC_EFFECTS[event], 0);
    },
  };
}
