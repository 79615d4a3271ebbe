import Majiang from '@kobalab/majiang-core';
import { sumHan } from '../../src/scoring/arithmetic';
import { scoreHand } from '../../src/scoring/scoreHand';
import type { ScoringInput } from '../../src/scoring/types';
import { YAKUMAN_HAN } from '../../src/scoring/yaku/yakuDefinition';
import type { YakuId } from '../../src/scoring/yaku/yakuIds';
import { createHuleArguments } from './majiangInput';

/** The fields that both engines report. */
interface ScoreSummary {
  /** Sorted entries of the form `id:han`. */
  yaku: string[];
  doraHan: number;
  fu: number;
  yakumanCount: number;
  points: number;
  /** Highest first. */
  paymentAmounts: number[];
  total: number;
}

const MAJIANG_YAKU_NAMES: Record<YakuId, RegExp> = {
  riichi: /^立直/,
  ippatsu: /一発/,
  menzenTsumo: /門前清自摸和/,
  tanyao: /断幺九/,
  pinfu: /平和/,
  iipeikou: /一盃口/,
  yakuhai: /場風|自風|翻牌/,
  haitei: /海底摸月/,
  houtei: /河底撈魚/,
  rinshan: /嶺上開花/,
  chankan: /槍槓/,
  doubleRiichi: /ダブル立直/,
  chiitoitsu: /七対子/,
  toitoi: /対々和/,
  sanankou: /三暗刻/,
  sanshokuDoujun: /三色同順/,
  sanshokuDoukou: /三色同刻/,
  ittsu: /一気通貫/,
  chanta: /混全帯幺九/,
  sankantsu: /三槓子/,
  shousangen: /小三元/,
  honroutou: /混老頭/,
  honitsu: /混一色/,
  junchan: /純全帯幺九/,
  ryanpeikou: /二盃口/,
  chinitsu: /清一色/,
  kokushi: /国士無双/,
  suuankou: /四暗刻/,
  daisangen: /大三元/,
  shousuushii: /小四喜/,
  daisuushii: /大四喜/,
  tsuuiisou: /字一色/,
  ryuuiisou: /緑一色/,
  chinroutou: /清老頭/,
  chuuren: /九蓮宝燈/,
  suukantsu: /四槓子/,
  tenhou: /天和/,
  chiihou: /地和/,
};
const MAJIANG_DORA_NAME = /ドラ/;

function convertYakuName(name: string): string {
  return Object.entries(MAJIANG_YAKU_NAMES).find(([, pattern]) => pattern.test(name))?.[0] ?? name;
}

/** Returns null for a hand without a yaku. */
export function summarizeMajiangScore(input: ScoringInput): ScoreSummary | null {
  const { hupai, fenpei, fu, damanguan, defen } = Majiang.Util.hule(...createHuleArguments(input));
  if (!hupai || !fenpei) {
    return null;
  }
  const entries = hupai.map(({ name, fanshu }) => ({
    name,
    han: typeof fanshu === 'number' ? fanshu : YAKUMAN_HAN,
  }));
  return {
    yaku: entries
      .filter(({ name }) => !MAJIANG_DORA_NAME.test(name))
      .map(({ name, han }) => `${convertYakuName(name)}:${han}`)
      .sort(),
    doraHan: sumHan(entries.filter(({ name }) => MAJIANG_DORA_NAME.test(name))),
    fu: fu ?? 0,
    yakumanCount: damanguan ?? 0,
    points: defen,
    paymentAmounts: fenpei
      .filter(change => change < 0)
      .map(change => -change)
      .sort((first, second) => second - first),
    total: Math.max(...fenpei),
  };
}

/** Returns null for a hand without a yaku. */
export function summarizeScore({ hand, context, rules }: ScoringInput): ScoreSummary | null {
  const result = scoreHand(hand, context, rules);
  if (!result.valid) {
    return null;
  }
  const { doraHan, fu, yakumanCount, points, total } = result;
  const yaku = result.yaku.map(({ id, han }) => `${id}:${han}`).sort();
  const paymentAmounts = result.payments.map(payment => payment.amount);
  return { yaku, doraHan, fu, yakumanCount, points, paymentAmounts, total };
}
