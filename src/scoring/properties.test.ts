import { generateHands } from '../../dev/hands/generateHands';
import { createRandom } from '../../dev/hands/random';
import { listYakuIds } from '../../dev/hands/scoreNotation';
import { summarizeMajiangScore, summarizeScore } from '../../dev/hands/scoreSummary';
import { applyInputChange } from './noYaku/inputChange';
import { scoreHand } from './scoreHand';
import { listHandTiles } from './tiles';
import { findWaits } from './waits';

const SEED = 1;

const samples = generateHands(SEED, 2500).map(input => ({
  input,
  result: scoreHand(input.hand, input.context, input.rules),
}));
const wins = samples.map(({ result }) => result).filter(result => result.valid);
const noYakuSamples = samples.filter(({ result }) => !result.valid);
const fourPlayerSamples = samples.filter(({ input }) => input.rules.players === 4);

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

it('generates four-player hands with all 38 yaku', () => {
  expect(new Set(fourPlayerSamples.flatMap(({ result }) => listYakuIds(result))).size).toBe(38);
});

it('agrees with majiang-core on four-player hands', () => {
  for (const { input } of fourPlayerSamples) {
    expect(summarizeScore(input)).toEqual(summarizeMajiangScore(input));
  }
});

it('lists fu items that add up to the fu', () => {
  expect(wins.filter(({ fu, fuItems }) => sumValues(fuItems.map(item => item.fu)) !== fu)).toEqual(
    [],
  );
});

it('lists sticks that add up to each payment', () => {
  for (const { sticks, amount } of wins.flatMap(result => result.payments)) {
    expect(sumValues(Object.entries(sticks).map(([value, count]) => value * count))).toBe(amount);
  }
});

it('puts every tile in exactly one set', () => {
  for (const { input, result } of samples) {
    const tileIdx = result.sets.flatMap(set => set.tileIdx).sort((first, second) => first - second);

    expect(tileIdx).toEqual([...listHandTiles(input.hand).keys()]);
  }
});

it('gives the same score in any tile and meld order', () => {
  const { shuffleItems } = createRandom(SEED);
  for (const { input } of samples) {
    const concealed = shuffleItems(input.hand.concealed);
    const melds = shuffleItems(input.hand.melds).map(meld => ({
      ...meld,
      tiles: shuffleItems(meld.tiles),
    }));

    expect(summarizeScore({ ...input, hand: { ...input.hand, concealed, melds } })).toEqual(
      summarizeScore(input),
    );
  }
});

it('puts the winning tile in the set at winSetIndex', () => {
  for (const { input, result } of samples) {
    expect(result.sets[result.winSetIndex].tileIdx).toContain(listHandTiles(input.hand).length - 1);
  }
});

it('does not modify its arguments', () => {
  expect(samples.slice(0, 300).map(({ input }) => input)).toEqual(generateHands(SEED, 300));
});

it('suggests riichi for every closed hand without a yaku', () => {
  for (const { result } of noYakuSamples.filter(sample => !sample.result.isOpen)) {
    expect(result.nearYaku.map(({ id }) => id)).toContain('riichi');
  }
});

it('finds the winning tile among the waits', () => {
  for (const { input } of samples) {
    expect(findWaits(input.hand, input.rules)).toContain(input.hand.winTile.code);
  }
});

it('returns results that survive JSON serialization', () => {
  for (const { result } of samples.slice(0, 300)) {
    expect(JSON.parse(JSON.stringify(result))).toStrictEqual(result);
  }
});

it('gives every no-yaku hand one of the specific reasons', () => {
  const reasonIds = new Set(noYakuSamples.map(({ result }) => result.noYakuReason.id));

  expect([...reasonIds].sort()).toEqual([
    'closedRonWithoutRiichi',
    'guestWind',
    'openHandWithoutPattern',
    'openTanyaoDisabled',
    'yakuRemovedByCall',
  ]);
});

it('gives every no-yaku hand one to three near yaku', () => {
  const counts = new Set(noYakuSamples.map(({ result }) => result.nearYaku.length));

  expect([...counts].sort()).toEqual([1, 2, 3]);
});

it('suggests only changes that give the near yaku and its points', () => {
  for (const { input, result } of noYakuSamples) {
    for (const { id, change, points } of result.nearYaku) {
      const { hand, context, rules } = applyInputChange(input, change);

      const changedResult = scoreHand(hand, context, rules);

      expect(listYakuIds(changedResult)).toContain(id);
      expect(changedResult.points).toBe(points);
    }
  }
});
