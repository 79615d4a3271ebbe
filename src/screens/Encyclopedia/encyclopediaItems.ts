import { isBlankQuery, searchYaku } from '../../data/search';
import { YAKU_GROUPS, type YakuEntry, type YakuGroup } from '../../data/yaku';

export type EncyclopediaItem = { key: string } & (
  | { type: 'introduction' }
  | { type: 'groupHeading'; group: YakuGroup }
  | { type: 'resultHeading'; resultCount: number }
  | { type: 'yaku'; entry: YakuEntry }
);

function createYakuItem(entry: YakuEntry): EncyclopediaItem {
  return { type: 'yaku', key: entry.id, entry };
}

const GROUPED_ITEMS: readonly EncyclopediaItem[] = [
  { type: 'introduction', key: 'introduction' },
  ...YAKU_GROUPS.flatMap((group): EncyclopediaItem[] => [
    { type: 'groupHeading', key: `${group.closedHan}han`, group },
    ...group.entries.map(createYakuItem),
  ]),
];

/** Search results are not grouped by han, so that the best match comes first. */
export function findEncyclopediaItems(query: string): readonly EncyclopediaItem[] {
  if (isBlankQuery(query)) {
    return GROUPED_ITEMS;
  }
  const results = searchYaku(query).map(createYakuItem);
  return results.length === 0
    ? []
    : [{ type: 'resultHeading', key: 'results', resultCount: results.length }, ...results];
}
