import { parseDraft } from '../../../dev/testing/drafts';
import { createRules } from '../defaults';
import { parseTiles } from '../notation';
import { findHandProblems } from './handProblems';

/** `notation` may omit the winning tile. */
function findProblems(notation, { dora = '', ura = '', northCount = 0, ...rules } = {}) {
  const hand = { ...parseDraft(notation), northCount };
  const indicators = { doraIndicators: parseTiles(dora), uraIndicators: parseTiles(ura) };
  return findHandProblems(hand, indicators, createRules(rules));
}

describe('tile count', () => {
  it.each([
    ['', { id: 'missingTiles', count: 14 }],
    ['123m 456p 789s 23s 55p', { id: 'missingTiles', count: 1 }],
    ['123m 456p 23s 5p kan_open:9999s +4s', { id: 'missingTiles', count: 1 }],
    ['123m 456p 789s 23s 55p EE +4s', { id: 'extraTiles', count: 2 }],
    ['123456789m 123456789p 123456789s EEE', { id: 'extraTiles', count: 16 }],
    ['123m 456p 789s 234s 55p', { id: 'missingWinTile' }],
  ])('reports for "%s" only %j', (notation, expected) => {
    expect(findProblems(notation)).toMatchObject([expected]);
  });

  it('accepts one more tile for each kan', () => {
    expect(findProblems('123m 23s 55p kan_open:9999s kan_closed:EEEE +4s')).toEqual([]);
  });
});

describe('tile supply', () => {
  it('locates all five copies across the hand and the indicators', () => {
    expect(findProblems('1p EEE', { dora: '2m E', ura: 'E' })[0]).toEqual({
      id: 'tooManyCopies',
      code: 'E',
      tileIdx: [1, 2, 3],
      doraIndicatorIdx: [1],
      uraIndicatorIdx: [0],
    });
  });

  it.each([
    ['NN', { players: 3, northCount: 3 }, { id: 'tooManyCopies', code: 'N' }],
    ['', { players: 3, northCount: 99 }, { id: 'tooManyCopies', code: 'N' }],
    ['5555p', {}, { id: 'tooManyPlainFives', code: '5p' }],
    ['500p', {}, { id: 'tooManyRedFives', tileIdx: [1, 2] }],
    ['50p', { redDora: false }, { id: 'redFiveDisabled', tileIdx: [1] }],
    ['129m', { players: 3 }, { id: 'tileNotInPlay', code: '2m', tileIdx: [1] }],
    ['', { players: 3, dora: '8m' }, { id: 'tileNotInPlay', doraIndicatorIdx: [0] }],
    ['', { northCount: 1 }, { id: 'northExtractionDisabled' }],
    ['', { players: 3, northDora: false, northCount: 1 }, { id: 'northExtractionDisabled' }],
    ['', { dora: '123456m' }, { id: 'tooManyDoraIndicators', doraIndicatorIdx: [5] }],
    ['', { dora: '1m', ura: '23m' }, { id: 'tooManyUraIndicators', uraIndicatorIdx: [1] }],
  ])('reports for "%s" with %j first %j', (notation, options, expected) => {
    expect(findProblems(notation, options)[0]).toMatchObject(expected);
  });

  it.each([
    ['0555p', true],
    ['5555p', false],
  ])('accepts %s when redDora is %s', (notation, redDora) => {
    expect(findProblems(notation, { redDora })).toMatchObject([{ id: 'missingTiles' }]);
  });
});

describe('melds', () => {
  it.each([
    'chi:124m',
    'chi:89m1p',
    'chi:ESW',
    'chi:113m',
    'pon:112m',
    'pon:1111m',
    'kan_open:111m',
  ])('reports %s as malformed', meld => {
    expect(findProblems(meld)[0]).toMatchObject({ id: 'malformedMeld', meldIndex: 0 });
  });

  it('accepts a chi in any order', () => {
    expect(findProblems('456p 789s 23s 55p chi:312m +4s')).toEqual([]);
  });

  it('reports a chi with three players', () => {
    expect(findProblems('E chi:123p', { players: 3 })[0]).toMatchObject({
      id: 'chiWithThreePlayers',
      tileIdx: [1, 2, 3],
    });
  });
});

describe('winning shape', () => {
  it.each([
    ['a broken sequence', '123m 457p 789s 23s EE +4s', [3, 4, 5]],
    ['a broken pair beside a meld', '123m 456p 789s E pon:RRR +S', [9, 13]],
    ['a broken sequence that holds a second pair', '122m 567m 345p 22s 67s +8s', [0, 1, 2]],
    ['a broken sequence after the pair', '22m 567m 345p 122s 67s +8s', [8, 9, 10]],
    ['a broken triplet of honors', '22m 567m 345p EES 67s +8s', [8, 9, 10]],
    ['a broken sequence in the suit of the pair', '122m 88m 345p 123s 67s +8s', [0, 1, 2]],
    ['a broken sequence that touches a complete one', '124m 567m 345p 22s 67s +8s', [0, 1, 2]],
    ['six pairs', '1144m 2277p 3399s E +S', [12, 13]],
    ['twelve orphans and a pair', '119m 19p 19s E S W N Wh 5p +R', [12]],
  ])('marks the unmatched tiles of %s', (_description, notation, tileIdx) => {
    expect(findProblems(notation)).toMatchObject([{ id: 'noWinningShape', tileIdx }]);
  });
});
