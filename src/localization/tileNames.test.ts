import { parseTile } from '../scoring/notation';
import { getTileName } from './tileNames';

it.each([
  ['9m', 'en', '9 of characters'],
  ['0s', 'en', 'red 5 of bamboo'],
  ['Wh', 'en', 'White dragon'],
  ['0p', 'ja', '赤5筒'],
])('names %s in %s as "%s"', (notation, language, expectedName) => {
  expect(getTileName(parseTile(notation), language)).toBe(expectedName);
});
