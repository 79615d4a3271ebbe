import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import TermText from '../../../components/mahjong/TermText/TermText';
import AppText from '../../../components/ui/AppText/AppText';
import FadeIn from '../../../components/ui/FadeIn/FadeIn';
import Pill from '../../../components/ui/Pill/Pill';
import SectionHeading from '../../../components/ui/SectionHeading/SectionHeading';
import VerdictCard from '../../../components/ui/VerdictCard/VerdictCard';
import type { LessonOption, LessonQuestion } from '../../../data/lessons';
import { stripTermMarkup } from '../../../data/termMarkup';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { useLanguage } from '../../../localization/LanguageContext';
import Picture from '../Picture/Picture';
import AnswerOption from './AnswerOption';
import styles from './QuestionPage.style';

const PICTURE_HEIGHT = 200;
const COMPACT_PICTURE_HEIGHT = 164;

interface QuestionPageProps {
  question: LessonQuestion;
  answer: LessonOption | null;
  disabled: boolean;
  onAnswer(option: LessonOption): void;
}

export default function QuestionPage({
  question,
  answer,
  disabled,
  onAnswer,
}: QuestionPageProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isCompactHeight } = useScreenLayout();
  const prompt = question.prompt[language];

  function formatVerdict({ isCorrect }: LessonOption): string {
    return t(isCorrect ? 'learn.lesson.correct' : 'learn.lesson.incorrect');
  }

  function selectOption(option: LessonOption): void {
    onAnswer(option);
    AccessibilityInfo.announceForAccessibility(
      `${formatVerdict(option)} ${stripTermMarkup(option.feedback[language])}`,
    );
  }

  return (
    <View style={styles.page}>
      <View style={styles.prompt}>
        <SectionHeading title={t('learn.lesson.question')} />
        <AppText variant="heading">{prompt}</AppText>
      </View>
      <Picture
        picture={question.picture}
        height={isCompactHeight ? COMPACT_PICTURE_HEIGHT : PICTURE_HEIGHT}
      />
      <View role="radiogroup" aria-label={prompt} style={styles.options}>
        {question.options.map(option => (
          <AnswerOption
            key={option.id}
            option={option}
            isSelected={option === answer}
            disabled={disabled}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
      {answer && (
        <FadeIn key={answer.id}>
          <VerdictCard
            verdict={answer.isCorrect ? 'valid' : 'invalid'}
            title={formatVerdict(answer)}
            badge={
              answer.isCorrect && (
                <Pill icon={Trophy} tone="accent" label={t('learn.lesson.completed')} />
              )
            }
          >
            <TermText>{answer.feedback[language]}</TermText>
          </VerdictCard>
        </FadeIn>
      )}
    </View>
  );
}
