import { listYakuIds, scoreInput } from '../../dev/hands/scoreNotation';
import { listHandTiles } from '../scoring/tiles';
import { YAKU_IDS } from '../scoring/yaku/yakuIds';
import {
  getInvalidExample,
  getValidExample,
  getYakuEntry,
  YAKU_ENTRIES,
  YAKU_GROUPS,
} from './yaku';

const FREQUENCIES = ['veryCommon', 'common', 'uncommon', 'rare', 'veryRare'];
const INCOMPLETE_EXAMPLE_IDS = ['chiitoitsu', 'kokushi'];
const COMPLETE_EXAMPLE_IDS = YAKU_IDS.filter(id => !INCOMPLETE_EXAMPLE_IDS.includes(id));

function listExampleYakuIds(example) {
  return listYakuIds(scoreInput(example));
}

function formatTiles({ hand }, tileIndexes) {
  return tileIndexes.map(index => listHandTiles(hand)[index].code).join(' ');
}

function formatGroups(example, groups) {
  return groups.map(group => formatTiles(example, group.tileIdx)).sort();
}

describe('YAKU_ENTRIES', () => {
  it('has 38 entries', () => {
    expect(YAKU_ENTRIES).toHaveLength(38);
  });

  it('takes closed and open han from the engine', () => {
    expect(getYakuEntry('honitsu')).toMatchObject({ closedHan: 3, openHan: 2 });
  });
});

describe('YAKU_GROUPS', () => {
  it('groups the entries by ascending closed han', () => {
    expect(YAKU_GROUPS.map(group => [group.closedHan, group.entries.length])).toEqual([
      [1, 11],
      [2, 11],
      [3, 3],
      [6, 1],
      [13, 12],
    ]);
  });

  it.each(YAKU_GROUPS)('lists the common $closedHan han yaku first', ({ entries }) => {
    const expected = FREQUENCIES.flatMap(frequency =>
      entries.filter(entry => entry.frequency === frequency),
    );

    expect(entries).toEqual(expected);
  });
});

describe('getValidExample', () => {
  it.each(YAKU_IDS)('has the yaku %s', id => {
    expect(listExampleYakuIds(getValidExample(getYakuEntry(id)))).toContain(id);
  });

  it('marks the tiles that form the yaku', () => {
    const example = getValidExample(getYakuEntry('yakuhai'));

    expect(formatTiles(example, example.markedTileIndexes)).toBe('R R R');
  });

  it('marks the winning tile of a yaku that depends on its source', () => {
    const example = getValidExample(getYakuEntry('rinshan'));

    expect(formatTiles(example, example.markedTileIndexes)).toBe('6s');
  });

  it('marks only the 1s, 9s and honors of chanta', () => {
    const example = getValidExample(getYakuEntry('chanta'));

    expect(formatTiles(example, example.markedTileIndexes)).toBe('1m 9p W W W 9s 9s 1s');
  });

  it('marks no tile only if the yaku depends on none', () => {
    const unmarkedEntries = YAKU_ENTRIES.filter(
      entry => getValidExample(entry).markedTileIndexes.length === 0,
    );

    expect(unmarkedEntries.map(entry => entry.id)).toEqual(['riichi', 'doubleRiichi', 'tenhou']);
  });
});

describe('getInvalidExample', () => {
  it.each(COMPLETE_EXAMPLE_IDS)('lacks the yaku %s', id => {
    expect(listExampleYakuIds(getInvalidExample(getYakuEntry(id)))).not.toContain(id);
  });

  it.each(INCOMPLETE_EXAMPLE_IDS)('has no winning shape for %s', id => {
    expect(() => scoreInput(getInvalidExample(getYakuEntry(id)))).toThrow('noWinningShape');
  });

  it.each([
    ['riichi', []],
    ['ippatsu', ['riichi']],
    ['haitei', ['houtei']],
    ['doubleRiichi', ['riichi']],
    ['honroutou', ['chanta']],
    ['junchan', ['chanta']],
    ['ryanpeikou', ['pinfu', 'iipeikou']],
    ['chinitsu', ['honitsu']],
    ['suuankou', ['toitoi', 'sanankou']],
    ['daisangen', ['yakuhai', 'yakuhai', 'shousangen']],
    ['chinroutou', ['honroutou', 'toitoi']],
    ['chuuren', ['chinitsu']],
    ['daisuushii', ['shousuushii']],
    ['suukantsu', ['toitoi', 'sankantsu']],
  ])('has the yaku that the reason of %s names instead', (id, expected) => {
    expect(listExampleYakuIds(getInvalidExample(getYakuEntry(id)))).toEqual(expected);
  });

  it('marks the tile that blocks the yaku', () => {
    const example = getInvalidExample(getYakuEntry('tanyao'));

    expect(formatTiles(example, example.markedTileIndexes)).toBe('9s');
  });

  it('marks no index outside its hand', () => {
    const outOfRangeIndexes = YAKU_ENTRIES.map(getInvalidExample).flatMap(example =>
      example.markedTileIndexes.filter(index => !listHandTiles(example.hand)[index]),
    );

    expect(outOfRangeIndexes).toEqual([]);
  });
});

describe.each([
  ['valid', getValidExample, YAKU_IDS.filter(id => id !== 'kokushi')],
  ['invalid', getInvalidExample, COMPLETE_EXAMPLE_IDS],
])('the groups of the %s example', (_name, getExample, ids) => {
  it.each(ids)("equal the engine's sets for %s", id => {
    const example = getExample(getYakuEntry(id));
    const { sets } = scoreInput(example);

    expect(formatGroups(example, example.groups)).toEqual(formatGroups(example, sets));
  });
});
