import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '../../../styles/theme';
import AppText from '../AppText/AppText';
import styles from './SectionHeading.style';

interface SectionHeadingProps {
  title: string;
  /** A short note at the end of the row. */
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

export default function SectionHeading({
  title,
  detail,
  style,
}: SectionHeadingProps): ReactElement {
  return (
    <View style={[styles.heading, style]}>
      <AppText role="heading" variant="label" color={colors.sectionLabel}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color={colors.textSecondary}>
          {detail}
        </AppText>
      )}
    </View>
  );
}
