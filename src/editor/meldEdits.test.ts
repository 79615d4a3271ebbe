import { formatDraft, formatTiles, parseDraft } from '../../dev/testing/drafts';
import { createRules, DEFAULT_RULES } from '../scoring/defaults';
import { canToggleRedFive, listMarkableMelds, toggleRedFive, unmarkMeld } from './meldEdits';

function formatMarkableMelds(notation, rules = DEFAULT_RULES) {
  return listMarkableMelds(parseDraft(notation), rules).map(
    ({ meld }) => `${meld.type}:${formatTiles(meld.tiles)}`,
  );
}

describe('listMarkableMelds', () => {
  it('omits the set of the winning tile', () => {
    expect(formatMarkableMelds('123m EEE 345p 22s 67s +8s')).toEqual([
      'chi:123m',
      'chi:345p',
      'pon:EEE',
    ]);
  });

  it('omits sequences that would break a complete hand', () => {
    expect(formatMarkableMelds('123456m pon:EEE 22s 67s +8s')).toEqual(['chi:123m', 'chi:456m']);
  });

  it('omits chi with three players', () => {
    expect(formatMarkableMelds('123p EEE', createRules({ players: 3 }))).toEqual(['pon:EEE']);
  });

  it('offers four equal tiles as an open and as a closed kan', () => {
    expect(formatMarkableMelds('1111m')).toEqual([
      'pon:111m',
      'kan_open:1111m',
      'kan_closed:1111m',
    ]);
  });
});

it('returns the tiles of an unmarked meld to the hand', () => {
  expect(formatDraft(unmarkMeld(parseDraft('11m chi:340p'), 0))).toBe('11m340p');
});

it.each([
  ['chi:345p', 'chi:340p'],
  ['pon:555s', 'pon:055s'],
  ['pon:550s', 'pon:555s'],
])('toggles the red five of %s to %s', (notation, expected) => {
  expect(formatDraft(toggleRedFive(parseDraft(notation), 0))).toBe(expected);
});

it.each(['0p chi:345p', 'kan_open:0555p', 'pon:EEE'])(
  'offers no red five toggle for %s',
  notation => {
    expect(canToggleRedFive(parseDraft(notation), 0, DEFAULT_RULES)).toBe(false);
  },
);
