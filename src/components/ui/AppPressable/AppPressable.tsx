import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  useAnimatedValue,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useHaptics } from '../../../hooks/useHaptics';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import type { HapticEvent } from '../../../services/deviceServices';

const PRESSED_SCALE = 0.96;
const PRESSED_OPACITY = 0.8;
const PRESS_IN_SPRING = { toValue: 1, friction: 7, tension: 220, useNativeDriver: true };
const PRESS_OUT_SPRING = { toValue: 0, friction: 6, tension: 140, useNativeDriver: true };

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface AppPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress(): void;
  haptic?: HapticEvent;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: press feedback, a haptic and the button role by default. */
export default function AppPressable({
  onPress,
  haptic = 'selection',
  style,
  ...pressableProps
}: AppPressableProps): ReactElement {
  const playHaptic = useHaptics();
  const isMotionReduced = useReducedMotion();
  const pressProgress = useAnimatedValue(0);
  const [hasBeenPressed, setHasBeenPressed] = useState(false);

  // Most controls are never pressed, so the animated nodes are created at the first press.
  const feedbackStyle = useMemo(() => {
    if (!hasBeenPressed) {
      return null;
    }
    const interpolateTo = (pressedValue: number): Animated.AnimatedInterpolation<number> =>
      pressProgress.interpolate({ inputRange: [0, 1], outputRange: [1, pressedValue] });
    return {
      opacity: interpolateTo(PRESSED_OPACITY),
      transform: [{ scale: interpolateTo(isMotionReduced ? 1 : PRESSED_SCALE) }],
    };
  }, [hasBeenPressed, pressProgress, isMotionReduced]);

  return (
    <AnimatedPressable
      role="button"
      onPress={() => {
        playHaptic(haptic);
        onPress();
      }}
      onPressIn={() => {
        setHasBeenPressed(true);
        Animated.spring(pressProgress, PRESS_IN_SPRING).start();
      }}
      onPressOut={() => Animated.spring(pressProgress, PRESS_OUT_SPRING).start()}
      style={[style, feedbackStyle]}
      {...pressableProps}
    />
  );
}
