import { parseTermMarkup, stripTermMarkup } from './termMarkup';

describe('parseTermMarkup', () => {
  it('splits text around a link', () => {
    expect(parseTermMarkup('Make four [runs](run) first.')).toEqual([
      { text: 'Make four ' },
      { text: 'runs', termId: 'run' },
      { text: ' first.' },
    ]);
  });

  it('returns no empty segment around adjacent links', () => {
    expect(parseTermMarkup('[門前](closedHand)[ツモ](tsumo)')).toEqual([
      { text: '門前', termId: 'closedHand' },
      { text: 'ツモ', termId: 'tsumo' },
    ]);
  });

  it('keeps other brackets and parentheses as plain text', () => {
    expect(parseTermMarkup('[a] pair (two tiles)')).toEqual([{ text: '[a] pair (two tiles)' }]);
  });
});

describe('stripTermMarkup', () => {
  it('keeps the visible words of every link', () => {
    expect(stripTermMarkup('No [winds](wind) or [dragons](dragon).')).toBe('No winds or dragons.');
  });
});
