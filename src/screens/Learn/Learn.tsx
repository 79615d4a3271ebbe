import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import TileFan from '../../components/mahjong/TileFan/TileFan';
import AppText from '../../components/ui/AppText/AppText';
import FadeIn from '../../components/ui/FadeIn/FadeIn';
import GradientCard from '../../components/ui/GradientCard/GradientCard';
import Pill from '../../components/ui/Pill/Pill';
import Screen from '../../components/ui/Screen/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader/ScreenHeader';
import ScreenScrollView from '../../components/ui/ScreenScrollView/ScreenScrollView';
import { TERMS } from '../../data/terms';
import { YAKU_ENTRIES } from '../../data/yaku';
import { useLessonProgressLabel } from '../../hooks/useLessonProgressLabel';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import type { RouteProps } from '../../navigation/routes';
import styles from './Learn.style';
import StickStack from './StickStack';

const TILE_WIDTH_RATIO = 0.115;
const STICK_WIDTH_RATIO = 0.29;

const SECTIONS = [
  { id: 'lessons', routeName: 'Lessons', tiles: '234s' },
  { id: 'encyclopedia', routeName: 'Encyclopedia', tiles: 'WhGR' },
  { id: 'scoreTable', routeName: 'ScoreTable', tiles: null },
  { id: 'glossary', routeName: 'Glossary', tiles: 'ESW' },
] as const;

export default function Learn({ navigation }: RouteProps<'Learn'>): ReactElement {
  const { t } = useTranslation();
  const { contentWidth } = useScreenLayout();
  const progressLabel = useLessonProgressLabel();
  const badges = {
    lessons: progressLabel,
    encyclopedia: t('learn.encyclopedia.yakuCount', { yakuCount: YAKU_ENTRIES.length }),
    scoreTable: t('learn.scoreTable.badge'),
    glossary: t('learn.glossary.termCount', { termCount: TERMS.length }),
  };

  return (
    <Screen>
      <ScreenHeader title={t('learn.title')} />
      <ScreenScrollView>
        {SECTIONS.map(({ id, routeName, tiles }, index) => (
          <FadeIn key={id} staggerIndex={index} style={styles.section}>
            <GradientCard style={styles.card} onPress={() => navigation.navigate(routeName)}>
              <View style={styles.text}>
                <AppText variant="title" style={styles.title}>
                  {t(`learn.${id}.title`)}
                </AppText>
                <AppText style={styles.summary}>{t(`learn.${id}.summary`)}</AppText>
                <Pill label={badges[id]} tone="accent" style={styles.badge} />
              </View>
              {tiles ? (
                <TileFan notation={tiles} tileWidth={contentWidth * TILE_WIDTH_RATIO} />
              ) : (
                <StickStack width={contentWidth * STICK_WIDTH_RATIO} />
              )}
            </GradientCard>
          </FadeIn>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
