import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii } from '../../../styles/theme';
import AppPressable, { type AppPressableProps } from '../AppPressable/AppPressable';
import Gradient from '../Gradient/Gradient';
import styles from './GradientCard.style';

interface GradientCardProps extends AppPressableProps {
  isHighlighted?: boolean;
}

/** A pressable list card that lays its children out in a row. */
export default function GradientCard({
  isHighlighted = false,
  style,
  children,
  ...pressableProps
}: GradientCardProps): ReactElement {
  return (
    <AppPressable style={[styles.card, style]} {...pressableProps}>
      <Gradient name="primary" borderRadius={radii.card} />
      <View style={[styles.border, isHighlighted && styles.highlightedBorder]} />
      {children}
    </AppPressable>
  );
}
