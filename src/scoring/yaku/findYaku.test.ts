import { listYakuIds, scoreNotation, scoreWin } from '../../../dev/hands/scoreNotation';
import { YAKU_IDS } from './yakuIds';

const PLAIN = '123m 456p 789s 24s 55p +3s';
const TSUMO = { winType: 'tsumo' };

const PRESENT_CASES = [
  ['riichi', 1, PLAIN, { riichi: 'riichi' }],
  ['ippatsu', 1, PLAIN, { riichi: 'riichi', ippatsu: true }],
  ['menzenTsumo', 1, PLAIN, TSUMO],
  ['tanyao', 1, '234m 456p 678s 24s 55p +3s', {}],
  ['pinfu', 1, '123m 456p 789s 23s WW +4s', {}],
  ['iipeikou', 1, '112233m 789s 24s 55p +3s', {}],
  ['yakuhai', 1, '123m 789s 24s 55p pon:RRR +3s', {}],
  ['haitei', 1, PLAIN, { ...TSUMO, haitei: true }],
  ['houtei', 1, PLAIN, { haitei: true }],
  ['rinshan', 1, '123m 789s 24s 55p kan_open:9999p +3s', { ...TSUMO, rinshan: true }],
  ['chankan', 1, PLAIN, { chankan: true }],
  ['doubleRiichi', 2, PLAIN, { riichi: 'double' }],
  ['chiitoitsu', 2, '1144m 2277p 3399s E +E', {}],
  ['toitoi', 2, '111m 44p 99s pon:777p pon:333s +9s', {}],
  ['sanankou', 2, '111m 444p 99s 22s chi:567m +9s', TSUMO],
  ['sanshokuDoujun', 2, '123m 123p 13s 789s 55p +2s', {}],
  ['sanshokuDoukou', 2, '999m 999p 13s 55p pon:999s +2s', {}],
  ['ittsu', 2, '123456789m 24s 55p +3s', {}],
  ['chanta', 2, '123m 789p 999s 13s WW +2s', {}],
  ['sankantsu', 2, '13s 55p kan_open:2222m kan_added:7777p kan_closed:9999s +2s', {}],
  ['shousangen', 2, 'WhWhWh GGG RR 456p 24s +3s', {}],
  ['honroutou', 2, '111m 999p 11s WW pon:NNN +1s', {}],
  ['honitsu', 3, '123m 345m 79m WWW NN +8m', {}],
  ['junchan', 3, '123m 789p 999s 13s 11p +2s', {}],
  ['ryanpeikou', 3, '112233m 778899p E +E', {}],
  ['chinitsu', 6, '123m 345m 666m 79m 22m +8m', {}],
  ['kokushi', 13, '19m 19p 19s E S W N Wh G R +R', {}],
  ['suuankou', 13, '111m 444p 777p 999s 2s +2s', {}],
  ['daisangen', 13, 'WhWhWh GGG 55p 24s pon:RRR +3s', {}],
  ['shousuushii', 13, 'EEE SSS WWW NN 24s +3s', {}],
  ['daisuushii', 13, 'EEE SSS WWW 2s pon:NNN +2s', {}],
  ['tsuuiisou', 13, 'EE SS WW NN WhWh GG R +R', {}],
  ['ryuuiisou', 13, '234s 24s 666s 888s GG +3s', {}],
  ['chinroutou', 13, '111m 999m 111p 9s pon:999p +9s', {}],
  ['chuuren', 13, '1112345678999p +5p', {}],
  ['suukantsu', 13, '5p kan_open:2222m kan_added:7777p kan_closed:9999s kan_open:WWWW +5p', {}],
  ['tenhou', 13, PLAIN, { ...TSUMO, firstDraw: true, seatWind: 'E' }],
  ['chiihou', 13, PLAIN, { ...TSUMO, firstDraw: true }],
];

const ABSENT_CASES = [
  ['riichi', 'double riichi', PLAIN, { riichi: 'double' }],
  ['ippatsu', 'riichi alone', PLAIN, { riichi: 'riichi' }],
  ['menzenTsumo', 'a call', '456p 789s 24s 55p pon:RRR +3s', TSUMO],
  ['tanyao', 'a 789', '234m 456p 789s 24s 55p +3s', TSUMO],
  ['pinfu', 'a seat wind pair', '123m 456p 789s 23s SS +4s', TSUMO],
  ['iipeikou', 'a call', '112233m 24s 55p pon:RRR +3s', {}],
  ['yakuhai', 'a guest wind', '123m 789s 24s 55p WWW +3s', TSUMO],
  ['haitei', 'ron', PLAIN, { haitei: true }],
  ['houtei', 'tsumo', PLAIN, { ...TSUMO, haitei: true }],
  ['rinshan', 'an ordinary draw', '123m 789s 24s 55p kan_closed:9999p +3s', TSUMO],
  ['chankan', 'an ordinary ron', PLAIN, { riichi: 'riichi' }],
  ['doubleRiichi', 'an ordinary riichi', PLAIN, { riichi: 'riichi' }],
  ['chiitoitsu', 'ryanpeikou', '112233m 778899p E +E', {}],
  ['toitoi', 'a sequence', '123m 44p 99s pon:777p pon:RRR +9s', {}],
  ['sanankou', 'ron on the third triplet', '111m 444p 99s 22s 567m +9s', { riichi: 'riichi' }],
  ['sanshokuDoujun', 'a shifted sequence', '123m 123p 24s 789s 55p +3s', TSUMO],
  ['sanshokuDoukou', 'a pair in the third suit', '999m 999p 13s 99s pon:RRR +2s', {}],
  ['ittsu', 'two suits', '123456m 789p 24s 55p +3s', TSUMO],
  ['chanta', 'a pair of simples', '123m 789p WWW 13s 55p +2s', TSUMO],
  ['sankantsu', 'two kans', '13s 55p pon:RRR kan_added:7777p kan_closed:9999s +2s', {}],
  ['shousangen', 'a wind pair', 'WhWhWh GGG EE 456p 24s +3s', {}],
  ['honroutou', 'a sequence', '123m 999p 11s WW pon:NNN +1s', {}],
  ['honitsu', 'a pair of another suit', '123m 345m 79m WWW 11p +8m', TSUMO],
  ['junchan', 'an honor pair', '123m 789p 999s 13s WW +2s', {}],
  ['ryanpeikou', 'a call', '112233m 789p E chi:789p +E', {}],
  ['chinitsu', 'an honor pair', '123m 345m 666m 79m WW +8m', {}],
  ['kokushi', 'seven pairs of orphans', '1199m 1199p 1199s E +E', {}],
  ['suuankou', 'ron on the fourth triplet', '111m 444p 777p 99s 22s +9s', {}],
  ['daisangen', 'a dragon pair', 'WhWhWh GGG RR 456p 24s +3s', {}],
  ['shousuushii', 'a dragon pair', 'EEE SSS WWW RR 24s +3s', {}],
  ['daisuushii', 'a wind pair', 'EEE SSS WWW NN 24s +3s', {}],
  ['tsuuiisou', 'a terminal pair', 'EE SS WW NN WhWh GG 1m +1m', {}],
  ['ryuuiisou', 'a 5s', '345s 24s 666s 888s GG +3s', {}],
  ['chinroutou', 'an honor pair', '111m 999m 111p E pon:999p +E', {}],
  ['chuuren', 'a closed kan', '2345678999p kan_closed:1111p +5p', {}],
  ['suukantsu', 'three kans', '5p kan_open:2222m kan_added:7777p kan_closed:9999s pon:WWW +5p', {}],
  ['tenhou', 'a non-dealer', PLAIN, { ...TSUMO, firstDraw: true }],
  ['chiihou', 'the dealer', PLAIN, { ...TSUMO, firstDraw: true, seatWind: 'E' }],
];

it.each([
  ['a present', PRESENT_CASES],
  ['an absent', ABSENT_CASES],
])('has %s case for every yaku', (_kind, cases) => {
  expect(cases.map(([id]) => id)).toEqual(YAKU_IDS);
});

it.each(PRESENT_CASES)('awards %s at %i han for %s', (id, han, notation, situation) => {
  expect(scoreWin(notation, situation).yaku).toContainEqual(expect.objectContaining({ id, han }));
});

it.each(ABSENT_CASES)('does not award %s with %s', (id, _cause, notation, situation) => {
  expect(listYakuIds(scoreNotation(notation, situation))).not.toContain(id);
});

it.each([
  ['sanshokuDoujun', 1, '123p 13s 789s 55p chi:123m +2s'],
  ['ittsu', 1, '456789m 24s 55p chi:123m +3s'],
  ['chanta', 1, '789p 999s 13s WW chi:123m +2s'],
  ['honitsu', 2, '345m 79m WWW NN chi:123m +8m'],
  ['junchan', 2, '789p 999s 13s 11p chi:123m +2s'],
  ['chinitsu', 5, '345m 666m 79m 22m chi:123m +8m'],
])('reduces open %s to %i han', (id, han, notation) => {
  expect(scoreWin(notation).yaku).toMatchObject([{ id, han }]);
});

it('lists a double wind once per reason', () => {
  expect(scoreWin('123m 789s 24s 55p pon:EEE +3s', { seatWind: 'E' }).yaku).toEqual([
    { id: 'yakuhai', han: 1, reason: 'seatWind', tileIdx: [10, 11, 12] },
    { id: 'yakuhai', han: 1, reason: 'roundWind', tileIdx: [10, 11, 12] },
  ]);
});

it('marks only the three sequences of sanshoku', () => {
  const [sanshoku] = scoreWin('123m 123p 13s 789s 55p +2s').yaku;

  expect(sanshoku.tileIdx).toEqual([0, 1, 2, 3, 4, 5, 6, 13, 7]);
});

it('marks no tiles for a situational yaku', () => {
  expect(scoreWin(PLAIN, { riichi: 'riichi' }).yaku[0].tileIdx).toEqual([]);
});

it('counts four identical sequences as ryanpeikou', () => {
  expect(listYakuIds(scoreWin('111122223333m 5p +5p'))).toEqual(['ryanpeikou']);
});

it('awards ryuuiisou without a green dragon', () => {
  expect(listYakuIds(scoreWin('234s 234s 666s 88s 44s +8s'))).toEqual(['ryuuiisou']);
});

it.each([
  ['a terminal', '19m 19p 19s E S W N Wh G R +1m'],
  ['an honor', '19m 19p 19s E S W N Wh G R +E'],
])('awards only kokushi to thirteen orphans with %s pair', (_pair, notation) => {
  expect(listYakuIds(scoreWin(notation))).toEqual(['kokushi']);
});
