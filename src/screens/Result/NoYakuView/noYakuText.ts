import type { TFunction } from 'i18next';

import { getYakuEntry } from '../../../data/yaku';
import { formatPoints } from '../../../localization/formatPoints';
import type { Language } from '../../../localization/languages';
import { getTileName } from '../../../localization/tileNames';
import type { NearYaku, NoYakuResult } from '../../../scoring/resultTypes';
import type { Tile, TileCode } from '../../../scoring/types';
import { joinSentences } from '../joinSentences';

function getCodeName(code: TileCode, language: Language): string {
  return getTileName({ code, red: false }, language);
}

/** Returns term markup. */
export function describeNoYakuReason(
  { noYakuReason: reason, uncountedDoraHan }: NoYakuResult,
  t: TFunction,
  language: Language,
): string {
  const sentences = [
    t(`result.noYaku.reasons.${reason.id}`, {
      tile: 'code' in reason && getCodeName(reason.code, language),
      yaku: 'yakuId' in reason && getYakuEntry(reason.yakuId).text[language].name,
    }),
    uncountedDoraHan > 0 && t('result.noYaku.uncountedDora', { han: uncountedDoraHan }),
  ];
  return joinSentences(sentences, t);
}

export function describeNearYaku(
  nearYaku: NearYaku,
  winTile: Tile,
  t: TFunction,
  language: Language,
): string {
  if (nearYaku.cause === 'pinfuWait') {
    const { wait } = nearYaku;
    const isSingleWait = wait === 'kanchan' || wait === 'penchan' || wait === 'tanki';
    const sentences = [
      isSingleWait && t(`result.noYaku.waits.${wait}`, { tile: getTileName(winTile, language) }),
      t('result.noYaku.causes.pinfuWait'),
    ];
    return joinSentences(sentences, t);
  }
  const isBlockedByPair = nearYaku.cause === 'blockingTile' && nearYaku.tileIdx.length > 1;
  return t(`result.noYaku.causes.${isBlockedByPair ? 'blockingPair' : nearYaku.cause}`, {
    points: formatPoints(nearYaku.points),
    tile: 'code' in nearYaku && getCodeName(nearYaku.code, language),
    replacement: 'replacement' in nearYaku && getCodeName(nearYaku.replacement, language),
  });
}
