import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '../../components/ui/AppText/AppText';
import FadeIn from '../../components/ui/FadeIn/FadeIn';
import Screen from '../../components/ui/Screen/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader/ScreenHeader';
import ScreenScrollView from '../../components/ui/ScreenScrollView/ScreenScrollView';
import { findNextLesson, LESSONS } from '../../data/lessons';
import { useLessonProgressLabel } from '../../hooks/useLessonProgressLabel';
import type { RouteProps } from '../../navigation/routes';
import { useLessonProgressStore } from '../../store/StoresContext';
import { colors } from '../../styles/theme';
import LessonCard from './LessonCard';
import styles from './Lessons.style';

export default function Lessons({ navigation }: RouteProps<'Lessons'>): ReactElement {
  const { t } = useTranslation();
  const progressLabel = useLessonProgressLabel();
  const completedIds = useLessonProgressStore(state => state.completedLessonIds);
  const nextLesson = findNextLesson(completedIds);

  return (
    <Screen>
      <ScreenHeader title={t('learn.lessons.title')} />
      <ScreenScrollView>
        <FadeIn style={styles.summary}>
          <View style={styles.progress}>
            <AppText variant="heading" color={colors.accent} style={styles.progressLabel}>
              {progressLabel}
            </AppText>
            {LESSONS.map(({ id }) => (
              <View
                key={id}
                style={[styles.segment, completedIds.includes(id) && styles.completedSegment]}
              />
            ))}
          </View>
          <AppText variant="caption" color={colors.textSecondary}>
            {t(nextLesson ? 'learn.lessons.introduction' : 'learn.lessons.allCompleted')}
          </AppText>
        </FadeIn>
        {LESSONS.map((lesson, index) => (
          <FadeIn key={lesson.id} staggerIndex={index + 1}>
            <LessonCard
              lesson={lesson}
              number={index + 1}
              isCompleted={completedIds.includes(lesson.id)}
              isNext={lesson === nextLesson}
              onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
            />
          </FadeIn>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
