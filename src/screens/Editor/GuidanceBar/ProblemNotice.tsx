import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/ui/Button/Button';
import { isRuleProblem } from '../../../editor/guidance';
import { useLanguage } from '../../../localization/LanguageContext';
import type { Language } from '../../../localization/languages';
import { getTileName } from '../../../localization/tileNames';
import type { HandProblem } from '../../../scoring/validation/problemTypes';
import Notice from './Notice';

interface ProblemNoticeProps {
  problem: HandProblem;
  onChooseWinTile(): void;
}

function describeProblem(
  problem: HandProblem,
  t: TFunction,
  language: Language,
): { title: string; message: string } {
  switch (problem.id) {
    case 'tooManyCopies': {
      const name = getTileName({ code: problem.code, red: false }, language);
      return {
        title: t('editor.problems.tooManyCopies.title', { name }),
        message: t('editor.problems.tooManyCopies.message'),
      };
    }
    // No edit produces these problems.
    case 'malformedMeld':
    case 'northExtractionDisabled':
    case 'tooManyDoraIndicators':
    case 'tooManyUraIndicators':
      return {
        title: t('editor.problems.other.title'),
        message: t('editor.problems.other.message'),
      };
    default:
      return {
        title: t(`editor.problems.${problem.id}.title`),
        message: t(`editor.problems.${problem.id}.message`),
      };
  }
}

export default function ProblemNotice({
  problem,
  onChooseWinTile,
}: ProblemNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const text = describeProblem(problem, t, useLanguage());

  if (problem.id === 'missingWinTile') {
    const chooseButton = (
      <Button label={t('editor.problems.choose')} isCompact onPress={onChooseWinTile} />
    );
    return <Notice tone="accent" accessory={chooseButton} {...text} />;
  }
  const settingsButton = isRuleProblem(problem) && (
    <Button
      label={t('home.settings')}
      variant="secondary"
      isCompact
      onPress={() => navigation.navigate('Settings')}
    />
  );
  return <Notice tone="warning" accessory={settingsButton} {...text} />;
}
