import { LIMIT_ROWS } from '../../data/scoreTable';
import { i18n } from '../../localization/i18n';
import { DEFAULT_RULES } from '../../scoring/defaults';
import { formatCellLabels, formatHanRange } from './cellLabels';

const t = i18n.getFixedT('en');
const NON_DEALER = { isDealer: false, rules: DEFAULT_RULES };

it("puts the non-dealer's payment before the dealer's", () => {
  expect(formatCellLabels({ han: 4, fu: 30 }, NON_DEALER, t).tsumo).toBe('2,000 / 3,900');
});

it('shows a dash for an impossible half and names it in words', () => {
  expect(formatCellLabels({ han: 2, fu: 20 }, NON_DEALER, t)).toEqual({
    ron: '–',
    tsumo: '400 / 700',
    accessibleName: '20 fu 2 han. Discard: Not possible. Self-draw: 400 / 700.',
  });
});

it('formats the han range of each limit', () => {
  expect(LIMIT_ROWS.map(row => formatHanRange(row, t))).toEqual([
    '5 han',
    '6–7 han',
    '8–10 han',
    '11–12 han',
    '13+ han',
  ]);
});
