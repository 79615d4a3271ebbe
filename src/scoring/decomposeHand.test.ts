import { decomposeHand } from './decomposeHand';
import { createContext } from './defaults';
import { parseHand } from './notation';
import { createTileTable } from './tileTable';

function decomposeNotation(notation) {
  const hand = parseHand(notation);
  return decomposeHand(hand, createTileTable(hand, createContext()));
}

it('lists concealed sets, the pair and the melds, each with sorted tiles', () => {
  const [{ sets }] = decomposeNotation('55p 42s 999m chi:312m kan_added:RRRR +3s');

  expect(sets).toEqual([
    { kind: 'triplet', code: '9m', meldType: null, tileIdx: [4, 5, 6] },
    { kind: 'sequence', code: '2s', meldType: null, tileIdx: [3, 14, 2] },
    { kind: 'pair', code: '5p', meldType: null, tileIdx: [0, 1] },
    { kind: 'sequence', code: '1m', meldType: 'chi', tileIdx: [8, 9, 7] },
    { kind: 'kan', code: 'R', meldType: 'kan_added', tileIdx: [10, 11, 12, 13] },
  ]);
});

it('reads three consecutive triplets as sequences too', () => {
  const decompositions = decomposeNotation('111222333m 789s 5p +5p');

  expect(decompositions.map(({ sets }) => sets[0].kind)).toEqual(['triplet', 'sequence']);
});

it('puts the winning tile in each set that can hold it', () => {
  const decompositions = decomposeNotation('123m 456p 789s 2344s +4s');

  expect(decompositions.map(({ wait }) => wait)).toEqual(['ryanmen', 'tanki']);
});

it('moves the winning tile into the set that it completes', () => {
  const [{ sets }] = decomposeNotation('123m 456p 789s 2344s +4s');

  expect(sets.map(set => set.tileIdx).slice(2)).toEqual([
    [9, 10, 13],
    [6, 7, 8],
    [12, 11],
  ]);
});

it('lists two sets with the same kind of wait once', () => {
  expect(decomposeNotation('123m 456p 23456s EE +4s')).toMatchObject([{ wait: 'ryanmen' }]);
});

it('divides thirteen orphans into twelve tiles and the pair', () => {
  const [{ sets }] = decomposeNotation('19m 19p 19s E S W N Wh G R +1m');

  expect(sets).toMatchObject([
    { kind: 'orphans', tileIdx: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] },
    { kind: 'pair', tileIdx: [0, 13] },
  ]);
});

it.each([
  ['23s 55p +1s', 'ryanmen'],
  ['78s 55p +9s', 'ryanmen'],
  ['45s 55p +3s', 'ryanmen'],
  ['56s 55p +7s', 'ryanmen'],
  ['12s 55p +3s', 'penchan'],
  ['89s 55p +7s', 'penchan'],
  ['24s 55p +3s', 'kanchan'],
  ['22s 55p +2s', 'shanpon'],
  ['222s 5p +5p', 'tanki'],
])('classifies %s as %s', (notation, wait) => {
  expect(decomposeNotation(`123m 789m EEE ${notation}`)).toMatchObject([{ wait }]);
});
