import { createContext } from './defaults';

it.each([
  ['E', true],
  ['S', false],
])('derives from seatWind %s that isDealer is %s', (seatWind, expected) => {
  expect(createContext({ seatWind }).isDealer).toBe(expected);
});
