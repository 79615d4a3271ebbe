import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { colors, spacing } from '../../../styles/theme';
import AppText from '../AppText/AppText';
import FadeIn from '../FadeIn/FadeIn';
import Glow from '../Glow/Glow';
import ScreenScrollView from '../ScreenScrollView/ScreenScrollView';
import styles from './IllustratedPage.style';

interface IllustratedPageProps {
  illustration: ReactNode;
  /** A short line above the title. */
  label?: string;
  title: string;
  message: string;
  actions?: ReactNode;
}

/** The body of a screen without the banner. In landscape the illustration is beside the text. */
export default function IllustratedPage({
  illustration,
  label,
  title,
  message,
  actions,
}: IllustratedPageProps): ReactElement {
  const { isLandscape } = useScreenLayout();
  const { bottom } = useSafeAreaInsets();
  const columnStyle = isLandscape ? styles.landscapeColumn : styles.portraitColumn;

  return (
    <ScreenScrollView
      contentContainerStyle={[
        styles.page,
        isLandscape && styles.landscapePage,
        { paddingBottom: bottom + spacing.xl },
      ]}
    >
      <View style={[styles.illustration, columnStyle]}>
        <Glow width={340} height={280} />
        {illustration}
      </View>
      <FadeIn style={[styles.text, columnStyle]}>
        {label !== undefined && (
          <AppText variant="label" color={colors.sectionLabel} isCentered={!isLandscape}>
            {label}
          </AppText>
        )}
        <AppText role="heading" variant="title" isCentered={!isLandscape} style={styles.title}>
          {title}
        </AppText>
        <AppText color={colors.textSecondary} isCentered={!isLandscape}>
          {message}
        </AppText>
        {actions !== undefined && <View style={styles.actions}>{actions}</View>}
      </FadeIn>
    </ScreenScrollView>
  );
}
