import { i18n } from './i18n';
import { formatHandValue } from './scoreLabels';

it.each([
  ['30 fu · 4 han', 'en', { fu: 30, han: 4, limit: 'none', yakumanCount: 0 }],
  ['40 fu · 4 han · Mangan', 'en', { fu: 40, han: 4, limit: 'mangan', yakumanCount: 0 }],
  ['5 han · Mangan', 'en', { fu: 30, han: 5, limit: 'mangan', yakumanCount: 0 }],
  ['14 han · Counted yakuman', 'en', { fu: 30, han: 14, limit: 'yakuman', yakumanCount: 0 }],
  ['Yakuman', 'en', { fu: 0, han: 13, limit: 'yakuman', yakumanCount: 1 }],
  ['Double yakuman', 'en', { fu: 0, han: 26, limit: 'yakuman', yakumanCount: 2 }],
  ['Yakuman × 4', 'en', { fu: 0, han: 52, limit: 'yakuman', yakumanCount: 4 }],
  ['30符 4翻', 'ja', { fu: 30, han: 4, limit: 'none', yakumanCount: 0 }],
])('formats "%s"', (expectedLabel, language, result) => {
  expect(formatHandValue(result, i18n.getFixedT(language))).toBe(expectedLabel);
});
