import type { Localized } from '../localization/languages';
import { DEFAULT_RULES } from '../scoring/defaults';
import { listHandTiles, TILE_INFO } from '../scoring/tiles';
import type { YakuHan } from '../scoring/yaku/yakuDefinition';
import { YAKU_HAN } from '../scoring/yaku/yakuHan';
import type { YakuId } from '../scoring/yaku/yakuIds';
import { createExample, scoreExample, type Example, type ExampleSource } from './example';
import { getEntryById } from './getEntryById';
import yakuJson from './yaku.json';

type YakuFrequency = 'veryCommon' | 'common' | 'uncommon' | 'rare' | 'veryRare';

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

/** The engine gives these yaku no tiles, but each depends on where the winning tile came from. */
const WIN_TILE_YAKU_IDS: readonly YakuId[] = [
  'menzenTsumo',
  'ippatsu',
  'haitei',
  'houtei',
  'rinshan',
  'chankan',
  'chiihou',
];

/** The engine gives these yaku every tile, but only the 1s, 9s and honors show the pattern. */
const OUTSIDE_HAND_YAKU_IDS: readonly YakuId[] = ['chanta', 'junchan'];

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

function findYakuTileIndexes(id: YakuId, example: Example): number[] {
  const tiles = listHandTiles(example.hand);
  if (WIN_TILE_YAKU_IDS.includes(id)) {
    return [tiles.length - 1];
  }
  if (OUTSIDE_HAND_YAKU_IDS.includes(id)) {
    return [...tiles.keys()].filter(index => TILE_INFO[tiles[index].code].category !== 'simple');
  }
  return scoreExample(example).yaku.flatMap(yaku => (yaku.id === id ? yaku.tileIdx : []));
}

/** The example carries its own rules, so it opens under any settings. */
export function getValidExample({ id, validExample }: YakuEntry): YakuExample {
  const example = createExample(validExample, DEFAULT_RULES);
  return { ...example, markedTileIndexes: findYakuTileIndexes(id, example) };
}

/**
 * For display only. The mistake of chiitoitsu and of kokushi is an incomplete hand, which
 * `scoreHand` rejects.
 */
export function getInvalidExample({ invalidExample }: YakuEntry): YakuExample {
  const { markedTileIndexes } = invalidExample;
  return { ...createExample(invalidExample, DEFAULT_RULES), markedTileIndexes };
}
