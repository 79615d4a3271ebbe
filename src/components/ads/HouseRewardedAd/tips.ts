/** In each example, the `source` tiles lead to the `target` tiles. Both are tile notation. */
export const TIPS = [
  {
    id: 'twoSidedWait',
    examples: [
      { source: '45p', target: '36p', captionKey: 'ads.tips.twoSidedWait.open' },
      { source: '46s', target: '5s', captionKey: 'ads.tips.twoSidedWait.gap' },
    ],
  },
  {
    id: 'doraIndicator',
    examples: [
      { source: '3p', target: '4p', captionKey: 'ads.tips.doraIndicator.next' },
      { source: '9s', target: '1s', captionKey: 'ads.tips.doraIndicator.wrap' },
    ],
  },
  {
    id: 'dragonPair',
    examples: [
      { source: 'RR', target: 'R', captionKey: 'ads.tips.dragonPair.drawn' },
      { source: 'GG', target: 'G', captionKey: 'ads.tips.dragonPair.called' },
    ],
  },
] as const;
