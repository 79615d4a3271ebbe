import { createContext, DEFAULT_RULES } from '../scoring/defaults';
import { parseHand } from '../scoring/notation';
import { findRelevantWinds } from './windRelevance';

it.each([
  ['no wind', '123m 567m 345p 22s 67s +8s', false, false],
  ['an East triplet', 'EEE 567m 345p 22s 67s +8s', true, false],
  ['a South triplet', 'SSS 567m 345p 22s 67s +8s', true, true],
  ['a West triplet', 'WWW 567m 345p 22s 67s +8s', false, true],
  ['a North pair that can block pinfu', '123m 567m 345p NN 67s +8s', false, true],
  ['a North pair whose fu are lost in rounding', '222m 567m 345p NN 67s +8s', false, false],
  ['a yakuman', '19m 19p 19s ESWN Wh G R +R', false, false],
])(
  'finds the relevant winds of a non-dealer with %s',
  (_description, notation, roundWind, seatWind) => {
    expect(
      findRelevantWinds(parseHand(notation), createContext({ riichi: 'riichi' }), DEFAULT_RULES),
    ).toEqual({ roundWind, seatWind });
  },
);

it('needs only the round of a dealer', () => {
  expect(
    findRelevantWinds(
      parseHand('SSS 567m 345p 22s 67s +8s'),
      createContext({ seatWind: 'E' }),
      DEFAULT_RULES,
    ),
  ).toEqual({ roundWind: true, seatWind: false });
});
