import { getYakuEntry } from '../../../data/yaku';
import { formatHandValue } from '../../../localization/scoreLabels';
import { getDoraCode } from '../../../scoring/dora';
import type { ScoredDora, ScoredYaku } from '../../../scoring/resultTypes';
import { listHandTiles } from '../../../scoring/tiles';
import { joinSentences } from '../joinSentences';
import type { IndicatedDora, Step, StepInput, StepItem } from './stepTypes';

function createYakuItem(yaku: ScoredYaku, { result, t, language }: StepInput): StepItem {
  const { id, han, reason, tileIdx } = yaku;
  const { text, closedHan } = getYakuEntry(id);
  const { name, plainName, rule } = text[language];
  const sentences = [
    reason ? t(`result.han.yakuhai.${reason}`) : rule,
    han < closedHan && t('result.han.openReduction', { han: closedHan }),
  ];
  return {
    id: `yaku:${reason ?? id}`,
    title: name,
    subtitle: reason ? t(`result.han.reasons.${reason}`) : plainName,
    value: result.yakumanCount > 0 ? t('common.limits.yakuman') : String(han),
    explanation: joinSentences(sentences, t),
    tileIdx,
    yakuId: id,
  };
}

function listIndicatedDora(
  { kind, tileIdx }: ScoredDora,
  { hand, context, rules }: StepInput,
): IndicatedDora[] {
  const tiles = listHandTiles(hand);
  const indicatorsByKind = {
    dora: context.doraIndicators,
    ura: context.uraIndicators,
    red: [],
    north: [],
  };
  return indicatorsByKind[kind].map(indicator => {
    const code = getDoraCode(indicator.code, rules);
    const isInHand = tileIdx.some(tileIndex => tiles[tileIndex].code === code);
    const isExtracted = code === 'N' && hand.northCount > 0;
    return { indicator, dora: { code, red: false }, isHeld: isInHand || isExtracted };
  });
}

function createDoraItem(scoredDora: ScoredDora, input: StepInput): StepItem {
  const { t } = input;
  const { kind, han, tileIdx } = scoredDora;
  const indicatedDora = listIndicatedDora(scoredDora, input);
  return {
    id: `dora:${kind}`,
    title: t(`result.han.dora.${kind}.title`),
    subtitle: t(`result.han.dora.${kind}.subtitle`),
    value: String(han),
    explanation: t(`result.han.dora.${kind}.explanation`),
    tileIdx,
    includesNorths: kind === 'north' || indicatedDora.some(({ dora }) => dora.code === 'N'),
    indicatedDora,
  };
}

export function createHanStep(input: StepInput): Step {
  const { result, t } = input;
  const hasYakuman = result.yakumanCount > 0;
  return {
    title: t('result.han.title'),
    value: hasYakuman ? formatHandValue(result, t) : t('common.han', { han: result.han }),
    items: [
      ...result.yaku.map(yaku => createYakuItem(yaku, input)),
      ...result.dora.map(dora => createDoraItem(dora, input)),
    ],
    note: t(hasYakuman ? 'result.han.yakumanNote' : 'result.han.hint'),
  };
}
