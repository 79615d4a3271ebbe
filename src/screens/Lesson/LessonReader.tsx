import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '../../components/ui/Screen/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader/ScreenHeader';
import { findNextLesson, type Lesson, type LessonId, type LessonOption } from '../../data/lessons';
import { useLanguage } from '../../localization/LanguageContext';
import { useLessonProgressStore } from '../../store/StoresContext';
import LessonFooter, { type FooterAction } from './LessonFooter/LessonFooter';
import Pager from './Pager/Pager';
import QuestionPage from './QuestionPage/QuestionPage';
import TopicPage from './TopicPage/TopicPage';

interface LessonReaderProps {
  lesson: Lesson;
  onOpenLesson(lessonId: LessonId): void;
  onFinish(): void;
}

export default function LessonReader({
  lesson,
  onOpenLesson,
  onFinish,
}: LessonReaderProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const completeLesson = useLessonProgressStore(state => state.completeLesson);
  const nextLesson = useLessonProgressStore(state =>
    findNextLesson(state.completedLessonIds, lesson.id),
  );
  const [pageIndex, setPageIndex] = useState(0);
  const [answer, setAnswer] = useState<LessonOption | null>(null);
  const questionIndex = lesson.pages.length;
  const paging = { pageIndex, pageCount: questionIndex + 1, onChangePage: setPageIndex };

  function selectAnswer(option: LessonOption): void {
    setAnswer(option);
    if (option.isCorrect) {
      completeLesson(lesson.id);
    }
  }

  function getFooterAction(): FooterAction {
    if (pageIndex < questionIndex) {
      return { label: t('learn.lesson.next'), onPress: () => setPageIndex(pageIndex + 1) };
    }
    const action = nextLesson
      ? { label: t('learn.lesson.nextLesson'), onPress: () => onOpenLesson(nextLesson.id) }
      : { label: t('learn.lesson.finish'), onPress: onFinish };
    return answer?.isCorrect
      ? action
      : { ...action, label: t('learn.lesson.chooseAnswer'), disabled: true };
  }

  function renderPage(index: number, isActive: boolean): ReactElement {
    return index === questionIndex ? (
      <QuestionPage
        question={lesson.question}
        answer={answer}
        disabled={!isActive}
        onAnswer={selectAnswer}
      />
    ) : (
      <TopicPage page={lesson.pages[index]} />
    );
  }

  return (
    <Screen footer={<LessonFooter {...paging} action={getFooterAction()} />}>
      <ScreenHeader title={lesson.text[language].title} />
      <Pager
        {...paging}
        isAnchoredToEnd={pageIndex === questionIndex && answer !== null}
        renderPage={renderPage}
      />
    </Screen>
  );
}
