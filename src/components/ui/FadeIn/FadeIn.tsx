import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, useAnimatedValue, type StyleProp, type ViewStyle } from 'react-native';

import { useReducedMotion } from '../../../hooks/useReducedMotion';

const DURATION_MS = 460;
const STAGGER_MS = 70;
const MAX_STAGGER_INDEX = 6;
const EASING = Easing.bezier(0.16, 1, 0.3, 1);
const START_OFFSETS = {
  bottom: { x: 0, y: 16 },
  left: { x: -22, y: 0 },
  right: { x: 22, y: 0 },
} as const;

interface FadeInProps {
  children: ReactNode;
  /** The position among the siblings that enter one after another. */
  staggerIndex?: number;
  from?: keyof typeof START_OFFSETS;
  style?: StyleProp<ViewStyle>;
}

export default function FadeIn({
  children,
  staggerIndex = 0,
  from = 'bottom',
  style,
}: FadeInProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useAnimatedValue(isMotionReduced ? 1 : 0);

  useEffect(() => {
    if (isMotionReduced) {
      progress.setValue(1);
      return;
    }
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      delay: Math.min(staggerIndex, MAX_STAGGER_INDEX) * STAGGER_MS,
      easing: EASING,
      useNativeDriver: true,
    });
    animation.start();
    return animation.stop;
  }, [progress, staggerIndex, isMotionReduced]);

  const animatedStyle = useMemo(() => {
    const { x, y } = START_OFFSETS[from];
    return {
      opacity: progress,
      transform: [
        { translateX: progress.interpolate({ inputRange: [0, 1], outputRange: [x, 0] }) },
        { translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [y, 0] }) },
      ],
    };
  }, [progress, from]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
