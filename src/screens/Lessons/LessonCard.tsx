import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import TileGraphic from '../../components/mahjong/TileView/TileGraphic';
import AppText from '../../components/ui/AppText/AppText';
import GradientCard from '../../components/ui/GradientCard/GradientCard';
import Icon from '../../components/ui/Icon/Icon';
import type { Lesson } from '../../data/lessons';
import { useLanguage } from '../../localization/LanguageContext';
import { parseTile } from '../../scoring/notation';
import { colors } from '../../styles/theme';
import styles from './LessonCard.style';

const TILE_WIDTH = 42;

interface LessonCardProps {
  lesson: Lesson;
  number: number;
  isCompleted: boolean;
  isNext: boolean;
  onPress(): void;
}

export default function LessonCard({
  lesson,
  number,
  isCompleted,
  isNext,
  onPress,
}: LessonCardProps): ReactElement {
  const { t } = useTranslation();
  const { title, summary } = lesson.text[useLanguage()];

  return (
    <GradientCard isHighlighted={isNext} style={styles.card} onPress={onPress}>
      <View style={styles.emblem} aria-hidden>
        <TileGraphic {...parseTile(lesson.emblemTile)} width={TILE_WIDTH} />
      </View>
      <View style={styles.text}>
        <View style={styles.labels}>
          <AppText variant="label">{t('learn.lessons.number', { number })}</AppText>
          {isCompleted && (
            <AppText variant="label" color={colors.valid}>
              {t('learn.lessons.completed')}
            </AppText>
          )}
          {isNext && (
            <AppText variant="label" color={colors.accent}>
              {t('learn.lessons.upNext')}
            </AppText>
          )}
        </View>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption">{summary}</AppText>
      </View>
      {isCompleted ? (
        <Icon icon={CircleCheck} color={colors.valid} />
      ) : (
        <Icon icon={ChevronRight} />
      )}
    </GradientCard>
  );
}
