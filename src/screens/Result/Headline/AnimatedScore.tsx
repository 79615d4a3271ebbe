import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, useAnimatedValue } from 'react-native';

import AppText from '../../../components/ui/AppText/AppText';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { formatPoints } from '../../../localization/formatPoints';
import { colors } from '../../../styles/theme';

const DURATION_MS = 600;

interface AnimatedScoreProps {
  points: number;
}

/** Counts up to `points`. It owns the per-frame state, so nothing else re-renders. */
export default function AnimatedScore({ points }: AnimatedScoreProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const animatedPoints = useAnimatedValue(0);
  const [displayedPoints, setDisplayedPoints] = useState(0);

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const listenerId = animatedPoints.addListener(({ value }) =>
      setDisplayedPoints(Math.round(value)),
    );
    const animation = Animated.timing(animatedPoints, {
      toValue: points,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      animatedPoints.removeListener(listenerId);
    };
  }, [animatedPoints, points, isMotionReduced]);

  return (
    <AppText
      role="heading"
      aria-label={formatPoints(points)}
      variant="score"
      color={colors.accent}
      isCentered
    >
      {formatPoints(isMotionReduced ? points : displayedPoints)}
    </AppText>
  );
}
