import { formatYakuSummary } from './formatYakuSummary';

it('names a single yaku without a count', () => {
  expect(formatYakuSummary([{ id: 'riichi', han: 1 }], 'ja')).toBe('リーチ');
});

it('names the yaku with the most han and counts the others', () => {
  const yaku = [
    { id: 'riichi', han: 1 },
    { id: 'honitsu', han: 3 },
    { id: 'ittsu', han: 2 },
  ];

  expect(formatYakuSummary(yaku, 'en')).toBe('Honitsu +2');
});
