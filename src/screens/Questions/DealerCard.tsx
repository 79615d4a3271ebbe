import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftStore } from '../../store/StoresContext';
import QuestionCard from './QuestionCard/QuestionCard';
import YesNoControl from './YesNoControl';

function DealerCard(): ReactElement {
  const { t } = useTranslation();
  const isDealer = useDraftStore(state => state.draft.answers.isDealer);
  const updateAnswers = useDraftStore(state => state.updateAnswers);

  return (
    <QuestionCard question={t('questions.dealer.question')} staggerIndex={1}>
      <YesNoControl
        label={t('questions.dealer.label')}
        value={isDealer}
        onChange={value => updateAnswers({ isDealer: value })}
      />
    </QuestionCard>
  );
}

export default memo(DealerCard);
