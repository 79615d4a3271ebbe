import { generateHands } from '../../../../dev/hands/generateHands';
import { createScoringInput, scoreWinningInput } from '../../../../dev/hands/scoreNotation';
import { PINFU_TSUMO_INPUT } from '../../../../dev/testing/resultFixtures';
import { i18n } from '../../../localization/i18n';
import { scoreHand } from '../../../scoring/scoreHand';
import { createFuStep } from './fuStep';
import { createHanStep } from './hanStep';
import { createPointsStep } from './pointsStep';

const SIMPLES_HAND = '234m 456p 678s 23s 55p +4s';
const THREE_PLAYER_HAND = '123p 456p 789s 24s 99m +3s';

function createStepInput(input, language = 'en') {
  return { ...input, result: scoreWinningInput(input), t: i18n.getFixedT(language), language };
}

function listRows({ items }) {
  return items.map(({ title, subtitle, value }) =>
    [title, subtitle, value].filter(Boolean).join(' | '),
  );
}

describe('createHanStep', () => {
  it('names each reason of a double wind', () => {
    const input = createScoringInput('123m 456p 78s 55p pon:EEE +9s', { seatWind: 'E' });

    expect(listRows(createHanStep(createStepInput(input)))).toEqual([
      'Yakuhai | Seat wind | 1',
      'Yakuhai | Round wind | 1',
    ]);
  });

  it('states the closed value of a yaku that a call reduced', () => {
    const input = createScoringInput('123m 456m 78s 55p chi:789m +9s');

    expect(createHanStep(createStepInput(input)).items[0].explanation).toContain(
      'it would be 2 han.',
    );
  });

  it('marks which indicators select a tile of the hand', () => {
    const input = createScoringInput(SIMPLES_HAND, { dora: '1m R' });

    expect(createHanStep(createStepInput(input)).items.at(-1).indicatedDora).toMatchObject([
      { dora: { code: '2m' }, isHeld: true },
      { dora: { code: 'Wh' }, isHeld: false },
    ]);
  });
});

describe('createFuStep', () => {
  it('lists the rounding as its own line', () => {
    const input = createScoringInput('123m 999p RR 68s pon:SSS +7s');

    expect(listRows(createFuStep(createStepInput(input)))).toEqual([
      'Every win starts with | 20',
      'Hidden triplet | 9 of circles | +8',
      'Open triplet | South wind | +4',
      'Value pair | Red dragon | +2',
      'Gap wait | +2',
      'Round up | 36 becomes 40 | +4',
    ]);
  });

  it('explains why a triplet completed by ron is open', () => {
    const input = createScoringInput('123m 456p 789s 22s RR +R');

    expect(createFuStep(createStepInput(input)).items[2].explanation).toContain(
      'It counts as open',
    );
  });

  it('says that fu no longer matter from 5 han', () => {
    const input = createScoringInput(SIMPLES_HAND, { dora: '4p' });

    expect(createFuStep(createStepInput(input))).toMatchObject({
      items: [],
      note: 'From 5 han, fu no longer matter: the han alone decide the points.',
    });
  });
});

describe('createPointsStep', () => {
  it('lists equal payers once and adds each of their payments', () => {
    expect(listRows(createPointsStep(createStepInput(PINFU_TSUMO_INPUT)))).toEqual([
      'Basic points | 20 fu, doubled 4 + 2 times | 1,280',
      'Dealer | 1,280 × 2, rounded up | 2,600',
      'Each non-dealer | 1,280 × 1, rounded up | 1,300',
      'Together | 2,600 + 1,300 + 1,300 | 5,200',
      'Riichi sticks | 1 × 1,000 | +1,000',
      'Winner gets | 5,200 + 1,000 | 6,200',
    ]);
  });

  it.each([
    ['split', 'Half from each payer | +200', '(500 + 200) + (300 + 200) | 1,200'],
    ['loss', 'Not paid | +0', '500 + 300 | 800'],
  ])(
    'accounts for the absent share when sanmaTsumo is %s',
    (sanmaTsumo, expectedShare, expectedSum) => {
      const input = createScoringInput(THREE_PLAYER_HAND, {
        winType: 'tsumo',
        rules: { players: 3, sanmaTsumo },
      });

      expect(listRows(createPointsStep(createStepInput(input))).slice(-2)).toEqual([
        `Empty seat's share | ${expectedShare}`,
        `Together | ${expectedSum}`,
      ]);
    },
  );

  it.each([
    ['1,920, rounded up to mangan | 2,000', SIMPLES_HAND, '1m 2m'],
    ['Capped at mangan | 2,000', '234m 456p 678s 24s 55p +3s', '4p'],
    ['Haneman, fixed for 6 han | 3,000', SIMPLES_HAND, '4p 1m'],
    ['Fixed from 13 han | 8,000', '2233445566788s +7s', '1s 2s'],
    ['3 yakuman × 8,000 | 24,000', 'WhWhWh GGG RRR EEE S +S', ''],
  ])('explains the basic points as "%s"', (expectedRow, notation, indicators) => {
    const input = createScoringInput(notation, {
      dora: indicators,
      rules: { kiriageMangan: true },
    });

    expect(listRows(createPointsStep(createStepInput(input)))[0]).toBe(
      `Basic points | ${expectedRow}`,
    );
  });
});

describe('on generated winning hands', () => {
  const inputs = generateHands(7, 1000).filter(
    ({ hand, context, rules }) => scoreHand(hand, context, rules).valid,
  );
  const stepInputs = inputs.map(input => createStepInput(input));

  function sumFigures(text) {
    return text
      .replaceAll(',', '')
      .match(/\d+/g)
      .reduce((sum, figure) => sum + Number(figure), 0);
  }

  it('shows han and fu lines that add up to the figure of their step', () => {
    const mismatchedSteps = stepInputs
      .filter(({ result }) => result.yakumanCount === 0)
      .flatMap(input => [createHanStep(input), createFuStep(input)])
      .filter(({ items }) => items.length > 0)
      .filter(
        ({ items, value }) =>
          sumFigures(items.map(item => item.value).join(' ')) !== sumFigures(value),
      );

    expect(mismatchedSteps).toEqual([]);
  });

  it('shows addends that add up to each total', () => {
    const mismatchedItems = stepInputs
      .flatMap(input => createPointsStep(input).items)
      .filter(item => item.isTotal && sumFigures(item.subtitle) !== sumFigures(item.value));

    expect(mismatchedItems).toEqual([]);
  });

  it('ends the points step on the total of the result', () => {
    const mismatchedInputs = stepInputs.filter(
      input => sumFigures(createPointsStep(input).items.at(-1).value) !== input.result.total,
    );

    expect(mismatchedInputs).toEqual([]);
  });

  it.each(['en', 'ja'])('resolves every message key and parameter in %s', language => {
    const unresolvedTexts = inputs
      .map(input => createStepInput(input, language))
      .flatMap(input => [createHanStep(input), createFuStep(input), createPointsStep(input)])
      .flatMap(step => [...listRows(step), ...step.items.map(item => item.explanation)])
      .filter(text => /result\.|{{/.test(text));

    expect(unresolvedTexts).toEqual([]);
  });
});
