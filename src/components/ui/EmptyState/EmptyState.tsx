import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '../../../styles/theme';
import AppText from '../AppText/AppText';
import FadeIn from '../FadeIn/FadeIn';
import Glow from '../Glow/Glow';
import styles from './EmptyState.style';

const GLOW_SIZE = 260;

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The button for the next step. */
  action: ReactNode;
}

export default function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <FadeIn style={styles.container}>
      <View style={styles.illustration}>
        <Glow width={GLOW_SIZE} height={GLOW_SIZE} />
        <View style={styles.illustrationCard}>{illustration}</View>
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} isCentered style={styles.message}>
        {message}
      </AppText>
      <View style={styles.action}>{action}</View>
    </FadeIn>
  );
}
