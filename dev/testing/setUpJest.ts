import { AccessibilityInfo } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Reduced motion makes animations end at once, so no timer outlives a test.
jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
