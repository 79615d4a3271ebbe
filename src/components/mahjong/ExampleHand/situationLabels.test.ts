import { getInvalidExample, getValidExample, getYakuEntry } from '../../../data/yaku';
import { i18n } from '../../../localization/i18n';
import { createContext } from '../../../scoring/defaults';
import { formatWinType, listSituationLabels, listWindLabels } from './situationLabels';

const t = i18n.getFixedT('en');

it.each([
  ['tanyao', []],
  ['ippatsu', ['Riichi', 'Within one turn']],
  ['houtei', ['Last tile']],
  ['tenhou', ['First draw']],
])('labels the valid example of %s with %j', (yakuId, expectedLabels) => {
  const { context } = getValidExample(getYakuEntry(yakuId));

  expect(listSituationLabels(context, t)).toEqual(expectedLabels);
});

it.each([
  ['tanyao', []],
  ['tenhou', ['Dealer']],
  ['chiihou', ['South seat']],
])('labels the winds of the valid example of %s with %j', (yakuId, expectedLabels) => {
  expect(listWindLabels(getValidExample(getYakuEntry(yakuId)), t)).toEqual(expectedLabels);
});

it('states the round and the seat when they change the score', () => {
  const example = getInvalidExample(getYakuEntry('tsuuiisou'));

  expect(listWindLabels(example, t)).toEqual(['East round', 'South seat']);
});

it('does not describe a chankan tile as a discard', () => {
  expect(formatWinType(createContext({ chankan: true }), t)).toBe(
    'Winning tile: robbed from a kan',
  );
});
