import { createRules, DEFAULT_RULES } from '../scoring/defaults';
import { scoreHand } from '../scoring/scoreHand';
import { calculateCellScore, FU_GRIDS, getCellExample, HAN_ROWS, LIMIT_ROWS } from './scoreTable';

const NON_DEALER_RON = { isDealer: false, winType: 'ron' };
const NON_DEALER_TSUMO = { isDealer: false, winType: 'tsumo' };

const ALL_RULE_SETTINGS = [
  { players: 3 },
  { redDora: false },
  { openTanyao: false },
  { kiriageMangan: true },
  { sanmaTsumo: 'split' },
  { northDora: false },
].reduce(
  (settings, override) => settings.flatMap(rules => [rules, { ...rules, ...override }]),
  [DEFAULT_RULES],
);

const CELL_HALVES = [
  ...Object.values(FU_GRIDS)
    .flat()
    .flatMap(fu => HAN_ROWS.map(han => ({ name: `${han} han ${fu} fu`, cell: { han, fu } }))),
  ...LIMIT_ROWS.map(cell => ({ name: cell.limit, cell })),
].flatMap(half => ['ron', 'tsumo'].map(winType => ({ ...half, winType })));

function calculateDefaultScore({ cell, winType }) {
  return calculateCellScore(cell, { isDealer: false, winType }, DEFAULT_RULES);
}

function listAmounts(cell, win, overrides = {}) {
  const { payments } = calculateCellScore(cell, win, createRules(overrides));
  return payments.map(payment => payment.amount);
}

describe('calculateCellScore', () => {
  it.each([
    [false, 'ron', [3900]],
    [false, 'tsumo', [2000, 1000, 1000]],
    [true, 'ron', [5800]],
    [true, 'tsumo', [2000, 2000, 2000]],
  ])('pays 3 han 30 fu with isDealer %s on %s as %j', (isDealer, winType, expected) => {
    expect(listAmounts({ han: 3, fu: 30 }, { isDealer, winType })).toEqual(expected);
  });

  it.each([
    [false, [7700]],
    [true, [8000]],
  ])('pays 4 han 30 fu with kiriageMangan %s as %j', (kiriageMangan, expected) => {
    expect(listAmounts({ han: 4, fu: 30 }, NON_DEALER_RON, { kiriageMangan })).toEqual(expected);
  });

  it.each([
    ['loss', [1000, 500]],
    ['split', [1300, 800]],
  ])('pays a three-player tsumo with sanmaTsumo %s as %j', (sanmaTsumo, expected) => {
    const overrides = { players: 3, sanmaTsumo };

    expect(listAmounts({ han: 2, fu: 30 }, NON_DEALER_TSUMO, overrides)).toEqual(expected);
  });

  it('pays the limit rows from mangan to yakuman', () => {
    const amounts = LIMIT_ROWS.flatMap(row => listAmounts(row, NON_DEALER_RON));

    expect(amounts).toEqual([8000, 12000, 16000, 24000, 32000]);
  });

  it('reports exactly the impossible halves, each with its reason', () => {
    const impossibleHalves = CELL_HALVES.filter(half => !calculateDefaultScore(half).isPossible);

    expect(
      impossibleHalves.map(half => [half.name, half.winType, calculateDefaultScore(half).reason]),
    ).toEqual([
      ['1 han 20 fu', 'ron', 'ronMinimumFu'],
      ['1 han 20 fu', 'tsumo', 'pinfuTsumoMinimumHan'],
      ['2 han 20 fu', 'ron', 'ronMinimumFu'],
      ['3 han 20 fu', 'ron', 'ronMinimumFu'],
      ['4 han 20 fu', 'ron', 'ronMinimumFu'],
      ['1 han 25 fu', 'ron', 'sevenPairsMinimumHan'],
      ['1 han 25 fu', 'tsumo', 'sevenPairsMinimumHan'],
      ['2 han 25 fu', 'tsumo', 'sevenPairsTsumoMinimumHan'],
      ['1 han 110 fu', 'tsumo', 'highFuTsumoMinimumHan'],
    ]);
  });
});

describe('LIMIT_ROWS', () => {
  it('gives each limit its han range', () => {
    expect(LIMIT_ROWS.map(({ limit, minHan, maxHan }) => [limit, minHan, maxHan])).toEqual([
      ['mangan', 5, 5],
      ['haneman', 6, 7],
      ['baiman', 8, 10],
      ['sanbaiman', 11, 12],
      ['yakuman', 13, null],
    ]);
  });
});

describe('getCellExample', () => {
  const possibleHalves = CELL_HALVES.filter(half => calculateDefaultScore(half).isPossible);

  describe.each([false, true])('with isDealer %s', isDealer => {
    it.each(possibleHalves)(
      'scores as $name on $winType under every rule setting',
      ({ cell, winType }) => {
        const win = { isDealer, winType };
        const hanAndFu = 'limit' in cell ? { han: cell.minHan } : cell;

        for (const rules of ALL_RULE_SETTINGS) {
          const { limit, points, payments } = calculateCellScore(cell, win, rules);
          const { hand, context } = getCellExample(cell, win, rules);

          const result = scoreHand(hand, context, rules);

          expect(result).toMatchObject({ ...hanAndFu, limit, points, payments });
        }
      },
    );
  });

  it('keeps the rules that it was given', () => {
    const example = getCellExample({ han: 1, fu: 30 }, NON_DEALER_RON, createRules({ players: 3 }));

    expect(example.rules.players).toBe(3);
  });

  it('rejects an impossible half', () => {
    expect(() => getCellExample({ han: 2, fu: 20 }, NON_DEALER_RON, DEFAULT_RULES)).toThrow(
      'entries has no entry with id "2han-20fu-ron"',
    );
  });
});
