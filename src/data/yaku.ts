import type { Localized } from '../localization/languages';
import { DEFAULT_RULES } from '../scoring/defaults';
import type { YakuHan } from '../scoring/yaku/yakuDefinition';
import type { YakuId } from '../scoring/yaku/yakuIds';
import { YAKU_HAN } from '../scoring/yaku/yakuList';
import { createExample, scoreExample, type Example, type ExampleSource } from './example';
import { getEntryById } from './getEntryById';
import yakuJson from './yaku.json';

export type YakuFrequency = 'veryCommon' | 'common' | 'uncommon' | 'rare' | 'veryRare';

interface YakuText {
  name: string;
  /** Short enough to share a row with `name`. */
  plainName: string;
  /** Term markup. */
  rule: string;
  /** Term markup. */
  validCaption: string;
  /** Term markup. */
  invalidReason: string;
}

interface YakuSource {
  id: YakuId;
  /** The formal Japanese name. It can equal `text.ja.name`. */
  kanji: string;
  /** The reading of `kanji`, in katakana. It can equal `text.ja.name`. */
  reading: string;
  /** Additional search keywords in any language. */
  aliases: string[];
  frequency: YakuFrequency;
  validExample: ExampleSource;
  invalidExample: ExampleSource & { markedTileIndexes: number[] };
  text: Localized<YakuText>;
}

export interface YakuEntry extends YakuSource, YakuHan {}

export interface YakuGroup {
  /** `YAKUMAN_HAN` for the yakuman group. */
  closedHan: number;
  entries: YakuEntry[];
}

export interface YakuExample extends Example {
  /** The tiles that form the yaku or show the mistake. Empty if only the situation matters. */
  markedTileIndexes: number[];
}

/** In the order of yaku.json: by closed han, then the most common first. */
export const YAKU_ENTRIES: readonly YakuEntry[] = (yakuJson as YakuSource[]).map(source => ({
  ...source,
  ...YAKU_HAN[source.id],
}));

export const YAKU_GROUPS: readonly YakuGroup[] = [
  ...new Set(YAKU_ENTRIES.map(entry => entry.closedHan)),
].map(closedHan => ({
  closedHan,
  entries: YAKU_ENTRIES.filter(entry => entry.closedHan === closedHan),
}));

export function getYakuEntry(id: YakuId): YakuEntry {
  return getEntryById(YAKU_ENTRIES, id);
}

/** The example carries its own rules, so it opens under any settings. */
export function getValidExample({ id, validExample }: YakuEntry): YakuExample {
  const example = createExample(validExample, DEFAULT_RULES);
  const matchingYaku = scoreExample(example).yaku.filter(yaku => yaku.id === id);
  return { ...example, markedTileIndexes: matchingYaku.flatMap(yaku => yaku.tileIdx) };
}

/**
 * For display only. The mistake of chiitoitsu and of kokushi is an incomplete hand, which
 * `scoreHand` rejects.
 */
export function getInvalidExample({ invalidExample }: YakuEntry): YakuExample {
  const { markedTileIndexes } = invalidExample;
  return { ...createExample(invalidExample, DEFAULT_RULES), markedTileIndexes };
}
