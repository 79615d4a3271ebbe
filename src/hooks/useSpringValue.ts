import { useEffect } from 'react';
import { Animated, useAnimatedValue } from 'react-native';

import { useReducedMotion } from './useReducedMotion';

/** Returns an animated value that follows `targetValue`, immediately when motion is reduced. */
export function useSpringValue(targetValue: number): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const value = useAnimatedValue(targetValue);

  useEffect(() => {
    if (isMotionReduced) {
      value.setValue(targetValue);
      return;
    }
    const animation = Animated.spring(value, {
      toValue: targetValue,
      friction: 11,
      tension: 110,
      useNativeDriver: true,
    });
    animation.start();
    return animation.stop;
  }, [value, targetValue, isMotionReduced]);

  return value;
}
