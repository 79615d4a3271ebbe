import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '../../../styles/theme';
import AppText from '../../ui/AppText/AppText';
import styles, { RING_SIZE } from './CountdownRing.style';

const STROKE_WIDTH = 3.5;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

interface CountdownRingProps {
  remainingSeconds: number;
  totalSeconds: number;
}

export default function CountdownRing({
  remainingSeconds,
  totalSeconds,
}: CountdownRingProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="timer"
      aria-label={t('ads.rewarded.countdown', { count: remainingSeconds })}
      style={styles.countdown}
    >
      <View style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.control} />
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * remainingSeconds) / totalSeconds, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <AppText variant="bodyStrong" isLatin>
        {remainingSeconds}
      </AppText>
    </View>
  );
}
