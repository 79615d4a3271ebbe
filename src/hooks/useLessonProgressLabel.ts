import { useTranslation } from 'react-i18next';

import { LESSON_IDS } from '../data/lessons';
import { useLessonProgressStore } from '../store/StoresContext';

/** Returns a label such as "2 of 5 done". */
export function useLessonProgressLabel(): string {
  const { t } = useTranslation();
  const completedCount = useLessonProgressStore(
    state => LESSON_IDS.filter(id => state.completedLessonIds.includes(id)).length,
  );

  return t('learn.lessons.progress', { completedCount, lessonCount: LESSON_IDS.length });
}
