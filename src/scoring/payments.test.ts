import { createContext, createRules } from './defaults';
import { calculatePayments } from './payments';

const TSUMO = { winType: 'tsumo' };
const DEALER_TSUMO = { winType: 'tsumo', seatWind: 'E' };
const LOSS = { players: 3, sanmaTsumo: 'loss' };
const SPLIT = { players: 3, sanmaTsumo: 'split' };

function listPayments(basicPoints, context, rules) {
  return calculatePayments(basicPoints, createContext(context), createRules(rules)).payments;
}

it.each([
  ['a non-dealer ron', [2000], {}, {}],
  ['a dealer ron', [2900], { seatWind: 'E' }, {}],
  ['a ron with 2 honba', [2600], { honba: 2 }, {}],
  ['a dealer tsumo', [1000, 1000, 1000], DEALER_TSUMO, {}],
  ['a tsumo with 2 honba', [1200, 700, 700], { ...TSUMO, honba: 2 }, {}],
  ['a four-player tsumo with split set', [1000, 500, 500], TSUMO, { sanmaTsumo: 'split' }],
  ['a three-player tsumo with loss', [1000, 500], TSUMO, LOSS],
  ['a three-player tsumo with split', [1300, 800], TSUMO, SPLIT],
  ['a three-player dealer tsumo with split', [1500, 1500], DEALER_TSUMO, SPLIT],
  ['a three-player ron with split and 1 honba', [2300], { honba: 1 }, SPLIT],
])('charges %s of 480 basic points as %j', (_description, expected, context, rules) => {
  expect(listPayments(480, context, rules).map(payment => payment.amount)).toEqual(expected);
});

it('names each payer of a non-dealer tsumo of 3 han 30 fu, with sticks', () => {
  expect(listPayments(960, TSUMO)).toMatchObject([
    { payer: 'dealer', amount: 2000, sticks: { 10000: 0, 5000: 0, 1000: 2, 100: 0 } },
    { payer: 'nonDealer', amount: 1000, sticks: { 10000: 0, 5000: 0, 1000: 1, 100: 0 } },
    { payer: 'nonDealer', amount: 1000, sticks: { 10000: 0, 5000: 0, 1000: 1, 100: 0 } },
  ]);
});

it('itemizes the parts of a payment', () => {
  const [dealerPayment] = listPayments(480, { ...TSUMO, honba: 1 }, SPLIT);

  expect(dealerPayment).toMatchObject({
    multiplier: 2,
    baseShare: 1000,
    splitExtra: 300,
    honbaBonus: 100,
    amount: 1400,
  });
});
