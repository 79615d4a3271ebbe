import { trigger, type HapticFeedbackTypes } from 'react-native-haptic-feedback';

import type { HapticEvent, HapticsService } from '../deviceServices';

const MIN_SELECTION_INTERVAL_MS = 45;

// Android plays these types through performHapticFeedback, which follows the touch feedback
// setting. The library's impact and notification types drive the vibrator directly.
const FEEDBACK_TYPES: Record<HapticEvent, keyof typeof HapticFeedbackTypes> = {
  selection: 'virtualKey',
  confirmation: 'longPress',
  rejection: 'reject',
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
      setTimeout(() => trigger(FEEDBACK_TYPES[event]), 0);
    },
  };
}
