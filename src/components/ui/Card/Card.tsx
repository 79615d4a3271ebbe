import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { tones, type Tone } from '../../../styles/tones';
import styles from './Card.style';

interface CardProps extends ViewProps {
  tone?: Tone;
}

export default function Card({ tone = 'neutral', style, ...viewProps }: CardProps): ReactElement {
  const { background, border } = tones[tone];

  return (
    <View
      style={[styles.card, { backgroundColor: background, borderColor: border }, style]}
      {...viewProps}
    />
  );
}
