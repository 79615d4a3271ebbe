import { parseDraft } from '../../dev/testing/drafts';
import { createRules, DEFAULT_RULES } from '../scoring/defaults';
import { parseTiles } from '../scoring/notation';
import { dropImpossibleAnswers, listPossibleSituations, setAnswers } from './answers';

const CLOSED_HAND = '123m 567m 345p 22s 67s +8s';
const OPEN_KAN_HAND = '123m 567m kan_open:3333p 22s 67s +8s';

describe('listPossibleSituations', () => {
  it.each([
    [CLOSED_HAND, { winType: 'tsumo', hasRiichi: true }, ['ippatsu', 'doubleRiichi', 'haitei']],
    [CLOSED_HAND, { winType: 'tsumo', hasRiichi: false }, ['haitei', 'firstDraw']],
    [CLOSED_HAND, { winType: 'ron', hasRiichi: false }, ['haitei', 'chankan']],
    [OPEN_KAN_HAND, { winType: 'tsumo' }, ['haitei', 'rinshan']],
    [OPEN_KAN_HAND, { winType: 'tsumo', situations: ['rinshan'] }, ['rinshan']],
    ['123m 567m 345p 2s 678s +2s', { winType: 'ron' }, ['haitei']],
  ])('for %s with %j returns %j', (notation, answers, expected) => {
    expect(listPossibleSituations(parseDraft(notation, answers), DEFAULT_RULES)).toEqual(expected);
  });
});

describe('dropImpossibleAnswers', () => {
  it('drops riichi and all that depends on it from an open hand', () => {
    const draft = {
      ...parseDraft(OPEN_KAN_HAND, {
        hasRiichi: true,
        situations: ['ippatsu', 'doubleRiichi', 'haitei'],
      }),
      doraIndicators: parseTiles('E'),
      uraIndicators: parseTiles('S'),
    };

    expect(dropImpossibleAnswers(draft, DEFAULT_RULES)).toMatchObject({
      uraIndicators: [],
      answers: { hasRiichi: null, situations: ['haitei'] },
    });
  });

  it('drops rinshan from a hand without a kan', () => {
    const draft = parseDraft(CLOSED_HAND, { winType: 'tsumo', situations: ['rinshan'] });

    expect(dropImpossibleAnswers(draft, DEFAULT_RULES).answers.situations).toEqual([]);
  });

  it('drops the North seat with three players', () => {
    const draft = parseDraft('123p', { isDealer: false, seatWind: 'N' });

    expect(dropImpossibleAnswers(draft, createRules({ players: 3 })).answers.seatWind).toBeNull();
  });

  it('drops the East seat of a non-dealer', () => {
    const draft = parseDraft(CLOSED_HAND, { isDealer: false, seatWind: 'E' });

    expect(dropImpossibleAnswers(draft, DEFAULT_RULES).answers.seatWind).toBeNull();
  });

  it('drops a North count that makes a fifth copy', () => {
    const draft = parseDraft('NNN', { northCount: 2 });

    expect(dropImpossibleAnswers(draft, createRules({ players: 3 })).answers.northCount).toBeNull();
  });
});

it('makes the winner the dealer when the East seat is chosen', () => {
  expect(
    setAnswers(parseDraft(CLOSED_HAND, { isDealer: false }), { seatWind: 'E' }).answers.isDealer,
  ).toBe(true);
});
