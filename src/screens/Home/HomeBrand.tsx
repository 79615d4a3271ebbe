import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import TileFan from '../../components/mahjong/TileFan/TileFan';
import AppText from '../../components/ui/AppText/AppText';
import FadeIn from '../../components/ui/FadeIn/FadeIn';
import Glow from '../../components/ui/Glow/Glow';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { colors } from '../../styles/theme';
import styles from './Home.style';

export default function HomeBrand(): ReactElement {
  const { t } = useTranslation();
  const { isCompactHeight } = useScreenLayout();

  return (
    <FadeIn style={styles.brand}>
      <View>
        <Glow width={320} height={isCompactHeight ? 180 : 240} />
        <TileFan notation="1p R 1s" tileWidth={isCompactHeight ? 56 : 78} />
      </View>
      <AppText
        role="heading"
        variant="score"
        style={isCompactHeight ? styles.compactName : styles.name}
      >
        {t('common.appName')}
      </AppText>
      <AppText color={colors.textSecondary} isCentered>
        {t('home.tagline')}
      </AppText>
    </FadeIn>
  );
}
