import { useEffect, type ReactElement } from 'react';
import { Animated, Easing, useAnimatedValue } from 'react-native';
import type { Rect } from 'react-native-safe-area-context';

import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { spacing } from '../../../styles/theme';
import styles from './ScanLine.style';

const CYCLE_DURATION_MS = 2600;

/** A line that moves across `zone` and back while the tiles are read. */
export default function ScanLine({ zone }: { zone: Rect }): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  const progress = useAnimatedValue(0);

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: CYCLE_DURATION_MS,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return animation.stop;
  }, [progress, isMotionReduced]);

  if (isMotionReduced) {
    return null;
  }
  const translateX = progress.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [spacing.md, zone.width - spacing.md, spacing.md],
  });
  const position = { top: zone.y, left: zone.x, height: zone.height, transform: [{ translateX }] };

  return <Animated.View style={[styles.line, position]} />;
}
