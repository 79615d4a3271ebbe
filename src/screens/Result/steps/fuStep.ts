import { isFuRelevant } from '../../../localization/scoreLabels';
import { getTileName } from '../../../localization/tileNames';
import type { FuItem } from '../../../scoring/resultTypes';
import { joinSentences } from '../joinSentences';
import type { Step, StepInput, StepItem } from './stepTypes';

type FuText = Pick<StepItem, 'title' | 'subtitle' | 'explanation'>;
type SetFuItem = Extract<FuItem, { id: 'triplet' | 'kan' }>;

function describeSet(item: SetFuItem, { t, language }: StepInput): FuText {
  const sentences = [
    t(`result.fu.${item.id}.start`),
    item.isConcealed && t('result.fu.setFactors.concealed'),
    item.isTerminalOrHonor && t('result.fu.setFactors.terminalOrHonor'),
    item.isCompletedByRon && t('result.fu.setFactors.completedByRon'),
  ];
  return {
    title: t(`result.fu.${item.id}.${item.isConcealed ? 'concealed' : 'open'}`),
    subtitle: getTileName({ code: item.code, red: false }, language),
    explanation: joinSentences(sentences, t),
  };
}

function describeFuItem(item: FuItem, input: StepInput): FuText {
  const { result, t } = input;
  switch (item.id) {
    case 'triplet':
    case 'kan':
      return describeSet(item, input);
    case 'valuePair':
      return {
        title: t('result.fu.valuePair.title'),
        subtitle: t(`result.han.reasons.${item.reason}`),
        explanation: t('result.fu.valuePair.explanation'),
      };
    case 'wait':
      return {
        title: t(`result.fu.waits.${item.wait}.title`),
        explanation: t(`result.fu.waits.${item.wait}.explanation`),
      };
    case 'rounding':
      return {
        title: t('result.fu.rounding.title'),
        subtitle: t('result.fu.rounding.subtitle', {
          unroundedFu: item.unroundedFu,
          fu: result.fu,
        }),
        explanation: t('result.fu.rounding.explanation', { unroundedFu: item.unroundedFu }),
      };
    default:
      return {
        title: t(`result.fu.${item.id}.title`),
        explanation: t(`result.fu.${item.id}.explanation`),
      };
  }
}

export function createFuStep(input: StepInput): Step {
  const { result, t } = input;
  const title = t('result.fu.title');
  if (!isFuRelevant(result)) {
    const note = t(result.yakumanCount > 0 ? 'result.fu.yakumanNote' : 'result.fu.limitNote');
    return { title, value: t('result.fu.notNeeded'), items: [], note };
  }
  const isPinfuTsumo = result.fuItems.some(item => item.id === 'pinfu' && item.winType === 'tsumo');
  return {
    title,
    value: t('common.fu', { fu: result.fu }),
    items: result.fuItems.map((item, index) => ({
      ...describeFuItem(item, input),
      id: `fu:${index}`,
      value: index === 0 ? String(item.fu) : `+${item.fu}`,
      tileIdx: item.tileIdx,
    })),
    note: isPinfuTsumo ? t('result.fu.pinfuTsumoNote') : undefined,
  };
}
