import { useEffect, type ReactElement } from 'react';
import { Animated, Easing, useAnimatedValue, View, type ViewStyle } from 'react-native';

import { colors } from '../../../styles/theme';
import styles from './Celebration.style';

const DURATION_MS = 1500;
const PARTICLE_COUNT = 26;
const PARTICLE_COLORS = [colors.accent, colors.text, colors.valid];
const MAX_OFFSET = { x: 195, y: 64 };
/** Particles spread to the left and right only, clear of the text above and below the score. */
const SPREAD_RADIANS = 1.1;
/** Particles start at the edge of the score, which keeps its digits readable. */
const START_RATIO = 0.6;
/** Adjacent particles travel different fractions of `MAX_OFFSET`, so they do not form an arc. */
const DISTANCE_RATIOS = [1, 0.78, 0.92, 0.7, 0.85];

function createParticleStyle(
  index: number,
  progress: Animated.Value,
): Animated.WithAnimatedObject<ViewStyle> {
  const direction = index % 2 === 0 ? 1 : -1;
  const angle = (index / PARTICLE_COUNT - 0.5) * SPREAD_RADIANS;
  const distanceRatio = DISTANCE_RATIOS[index % DISTANCE_RATIOS.length];
  const x = direction * Math.cos(angle) * MAX_OFFSET.x * distanceRatio;
  const y = Math.sin(angle) * MAX_OFFSET.y * distanceRatio;
  const inputRange = [0, 1];
  return {
    backgroundColor: PARTICLE_COLORS[index % PARTICLE_COLORS.length],
    opacity: progress.interpolate({ inputRange: [0, 0.3, 0.9, 1], outputRange: [0, 1, 1, 0] }),
    transform: [
      { translateX: progress.interpolate({ inputRange, outputRange: [x * START_RATIO, x] }) },
      { translateY: progress.interpolate({ inputRange, outputRange: [y * START_RATIO, y] }) },
      {
        rotate: progress.interpolate({
          inputRange,
          outputRange: ['0rad', `${direction * (Math.PI + index / 3)}rad`],
        }),
      },
    ],
  };
}

/** One burst of confetti, centred behind its siblings. */
export default function Celebration(): ReactElement {
  const progress = useAnimatedValue(0);

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return animation.stop;
  }, [progress]);

  return (
    <View style={styles.layer} aria-hidden>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Animated.View
          key={index}
          style={[styles.particle, createParticleStyle(index, progress)]}
        />
      ))}
    </View>
  );
}
