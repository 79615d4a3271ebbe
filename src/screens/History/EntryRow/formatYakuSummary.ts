import { getYakuEntry } from '../../../data/yaku';
import { i18n } from '../../../localization/i18n';
import type { Language } from '../../../localization/languages';
import type { ScoredYaku } from '../../../scoring/resultTypes';

/** Names the yaku with the most han, the first among equals, and counts the others. */
export function formatYakuSummary(yaku: readonly ScoredYaku[], language: Language): string {
  const topYaku = yaku.reduce((top, other) => (other.han > top.han ? other : top));
  const { name } = getYakuEntry(topYaku.id).text[language];
  const otherCount = yaku.length - 1;
  return otherCount > 0 ? i18n.t('history.yakuSummary', { name, otherCount, lng: language }) : name;
}
