import { getInvalidExample, getValidExample, getYakuEntry } from '../../../data/yaku';
import { i18n } from '../../../localization/i18n';
import { createContext } from '../../../scoring/defaults';
import { formatWinType, listSituationLabels } from './situationLabels';

const t = i18n.getFixedT('en');

it.each([
  ['tanyao', []],
  ['ippatsu', ['Riichi', 'Within one turn']],
  ['houtei', ['Last tile']],
  ['tenhou', ['First draw', 'Dealer']],
  ['chiihou', ['First draw', 'South seat']],
])('labels the valid example of %s with %j', (yakuId, expectedLabels) => {
  expect(listSituationLabels(getValidExample(getYakuEntry(yakuId)), t)).toEqual(expectedLabels);
});

it('states the round and the seat when they change the score', () => {
  const example = getInvalidExample(getYakuEntry('tsuuiisou'));

  expect(listSituationLabels(example, t)).toEqual(['East round', 'South seat']);
});

it('does not describe a chankan tile as a discard', () => {
  expect(formatWinType(createContext({ chankan: true }), t)).toBe(
    'Winning tile: robbed from a kan',
  );
});
