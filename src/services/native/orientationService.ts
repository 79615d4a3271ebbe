import Orientation from 'react-native-orientation-locker';

import type { OrientationLock, OrientationService } from '../deviceServices';

const LOCK_ACTIONS: Record<OrientationLock, () => void> = {
  portrait: () => Orientation.lockToPortrait(),
  // lockToLandscape sets UIDevice.orientation, which has no effect since iOS 16.
  landscape: () => Orientation.lockToLandscapeLeft(),
  none: () => Orientation.unlockAllOrientations(),
};

export function createOrientationService(): OrientationService {
  return { setOrientationLock: lock => LOCK_ACTIONS[lock]() };
}
