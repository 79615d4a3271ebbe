import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import TermText from '../../../components/mahjong/TermText/TermText';
import FadeIn from '../../../components/ui/FadeIn/FadeIn';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { formatPoints } from '../../../localization/formatPoints';
import { useLanguage } from '../../../localization/LanguageContext';
import type { ResultParams } from '../../../navigation/routes';
import type { WinResult } from '../../../scoring/resultTypes';
import { colors } from '../../../styles/theme';
import FuritenNote from '../FuritenNote/FuritenNote';
import Headline from '../Headline/Headline';
import PaymentCard from '../PaymentCard/PaymentCard';
import WinFooter from '../ResultFooter/WinFooter';
import ResultHand from '../ResultHand/ResultHand';
import ResultLayout from '../ResultLayout/ResultLayout';
import StepCard from '../StepCard/StepCard';
import { createFuStep } from '../steps/fuStep';
import { createHanStep } from '../steps/hanStep';
import { createPointsStep } from '../steps/pointsStep';
import { useHandActions } from '../useHandActions';

interface WinViewProps {
  params: ResultParams;
  result: WinResult;
}

export default function WinView({ params, result }: WinViewProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isMotionReduced = useReducedMotion();
  const actions = useHandActions(params);
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  const steps = useMemo(() => {
    const input = { ...params, result, t, language };
    return [createHanStep(input), createFuStep(input), createPointsStep(input)];
  }, [params, result, t, language]);
  // The later steps fade in after a delay, so they mount after the first frame.
  const hasAllSteps = useDeferredValue(true, isMotionReduced);
  const mountedSteps = hasAllSteps ? steps : steps.slice(0, 1);
  const selectedItem = steps.flatMap(step => step.items).find(({ id }) => id === selectedItemId);
  const isDoraMissing =
    params.origin !== 'example' &&
    params.context.doraIndicators.length === 0 &&
    result.limit !== 'yakuman';

  return (
    <ResultLayout
      actions={actions}
      collapsedTitle={formatPoints(result.points)}
      summary={<Headline input={params} result={result} onChangeAnswers={actions?.changeAnswers} />}
      hand={<ResultHand hand={params.hand} sets={result.sets} selection={selectedItem} />}
      footer={<WinFooter params={params} result={result} actions={actions} />}
    >
      <PaymentCard result={result} context={params.context} />
      {isDoraMissing && (
        <TermText variant="caption" color={colors.textSecondary} isCentered>
          {t('result.missingDora')}
        </TermText>
      )}
      {mountedSteps.map((step, index) => (
        <FadeIn key={index} staggerIndex={index + 1}>
          <StepCard
            step={step}
            stepNumber={index + 1}
            selectedItemId={
              selectedItem && step.items.includes(selectedItem) ? selectedItem.id : null
            }
            onSelectItem={setSelectedItemId}
          />
        </FadeIn>
      ))}
      {hasAllSteps && params.context.winType === 'ron' && <FuritenNote input={params} />}
    </ResultLayout>
  );
}
