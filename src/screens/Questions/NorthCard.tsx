import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import SegmentedControl from '../../components/ui/SegmentedControl/SegmentedControl';
import { getMaxNorthCount } from '../../editor/answers';
import { useDraftEditing } from '../../hooks/useDraftEditing';
import QuestionCard from './QuestionCard/QuestionCard';

export default function NorthCard(): ReactElement {
  const { t } = useTranslation();
  const { draft, updateAnswers } = useDraftEditing();
  const options = Array.from({ length: getMaxNorthCount(draft) + 1 }, (_, count) => ({
    value: count,
    label: String(count),
  }));

  return (
    <QuestionCard question={t('questions.north.question')} staggerIndex={4}>
      <SegmentedControl
        label={t('questions.north.label')}
        options={options}
        value={draft.answers.northCount}
        onChange={northCount => updateAnswers({ northCount })}
      />
    </QuestionCard>
  );
}
