import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findNextLesson, LESSONS } from '../../../data/lessons';
import { parseTile } from '../../../scoring/notation';
import type { AdBannerProps } from '../../../services/Services';
import { useLessonProgressStore } from '../../../store/StoresContext';
import { colors } from '../../../styles/theme';
import TileGraphic from '../../mahjong/TileView/TileGraphic';
import AppPressable from '../../ui/AppPressable/AppPressable';
import AppText from '../../ui/AppText/AppText';
import styles from './HouseBanner.style';

/** Promotes a lesson other than `currentLessonId`, preferring one that is not completed. */
export default function HouseBanner({
  currentLessonId,
  onOpenLesson,
}: AdBannerProps): ReactElement {
  const { t } = useTranslation();
  const completedLessonIds = useLessonProgressStore(state => state.completedLessonIds);
  const otherLessons = LESSONS.filter(({ id }) => id !== currentLessonId);
  const { id: lessonId, emblemTile } =
    findNextLesson(completedLessonIds, currentLessonId) ?? otherLessons[0];

  return (
    <AppPressable style={styles.banner} onPress={() => onOpenLesson(lessonId)}>
      <TileGraphic {...parseTile(emblemTile)} width={25} />
      <View style={styles.text}>
        <AppText variant="captionStrong" numberOfLines={1}>
          {t(`ads.banner.titles.${lessonId}`)}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary} numberOfLines={1}>
          {t('ads.banner.message')}
        </AppText>
      </View>
      <View style={styles.adLabel}>
        <AppText variant="caption" color={colors.textSecondary}>
          {t('ads.label')}
        </AppText>
      </View>
    </AppPressable>
  );
}
