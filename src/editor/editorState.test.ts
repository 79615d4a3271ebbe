import { formatDraft, formatTiles, parseDraft } from '../../dev/testing/drafts';
import { createRules, DEFAULT_RULES } from '../scoring/defaults';
import { parseTiles } from '../scoring/notation';
import { EMPTY_DRAFT } from './draft';
import {
  answerKanQuestion,
  AUTOMATIC_CURSOR,
  enterTile,
  getRemovableSlot,
  pressSlot,
} from './editorState';

const THREE_PLAYER_RULES = createRules({ players: 3 });

function enterTiles(draft, notation, cursor = AUTOMATIC_CURSOR, rules = DEFAULT_RULES) {
  return parseTiles(notation).reduce((state, tile) => enterTile(state, tile, rules), {
    draft,
    cursor,
  });
}

function createSelection(area, index) {
  return { kind: 'selection', slot: { area, index } };
}

describe('automatic input', () => {
  it('advances from the hand to the winning tile to the dora indicator', () => {
    const { draft } = enterTiles(EMPTY_DRAFT, '123m 567m 345p 22s 67s 8s 3p');

    expect([formatDraft(draft), formatTiles(draft.doraIndicators)]).toEqual([
      '123567m345p2267s +8s',
      '3p',
    ]);
  });

  it('takes one more indicator per kan', () => {
    const { draft } = enterTiles(parseDraft('123m 345p 22s 67s kan_open:EEEE +8s'), '19p');

    expect(formatTiles(draft.doraIndicators)).toBe('19p');
  });
});

describe('a tile that is entered while no slot is active', () => {
  const state = enterTiles(parseDraft('122m 345p 22s 67s chi:567m +8s'), '9m');

  it('does not change the draft', () => {
    expect(formatDraft(state.draft)).toBe('122m345p2267s chi:567m +8s');
  });

  it('replaces the tile that is pressed next', () => {
    const { draft } = pressSlot(state, { area: 'concealed', index: 2 }, DEFAULT_RULES);

    expect(formatDraft(draft)).toBe('129m345p2267s chi:567m +8s');
  });

  it('only selects a slot that cannot take it', () => {
    expect(pressSlot(state, { area: 'melds', index: 0 }, DEFAULT_RULES)).toEqual({
      draft: state.draft,
      cursor: createSelection('melds', 0),
    });
  });
});

describe('tile availability', () => {
  it('counts indicators toward the four copies', () => {
    expect(
      enterTiles({ ...parseDraft('11m'), doraIndicators: parseTiles('11m') }, '1m'),
    ).toBeNull();
  });

  it('counts extracted Norths toward the four copies', () => {
    expect(
      enterTiles(parseDraft('NN', { northCount: 2 }), 'N', AUTOMATIC_CURSOR, THREE_PLAYER_RULES),
    ).toBeNull();
  });

  it('rejects a second red five of a suit', () => {
    expect(enterTiles(parseDraft('0p'), '0p')).toBeNull();
  });

  it('rejects 2m with three players', () => {
    expect(enterTiles(EMPTY_DRAFT, '2m', AUTOMATIC_CURSOR, THREE_PLAYER_RULES)).toBeNull();
  });

  it('accepts a replacement while other tiles are invalid', () => {
    const { draft } = enterTiles(
      parseDraft('23m'),
      '1p',
      createSelection('concealed', 0),
      THREE_PLAYER_RULES,
    );

    expect(formatDraft(draft)).toBe('1p3m');
  });
});

describe('a fourth copy', () => {
  it('asks about a kan instead of becoming the dora indicator', () => {
    expect(enterTiles(parseDraft('123m 567m 345p 22s 99s +9s'), '9s')).toMatchObject({
      cursor: { kind: 'kanQuestion' },
      draft: { doraIndicators: [] },
    });
  });

  it.each([
    ['kan_open', 'kan_open:1111m'],
    ['kan_closed', 'kan_closed:1111m'],
    [null, '1111m'],
  ])('with the answer %s gives %s', (kanType, expected) => {
    const state = enterTiles(EMPTY_DRAFT, '1111m');

    expect(formatDraft(answerKanQuestion(state, kanType, DEFAULT_RULES))).toBe(expected);
  });

  it('empties the winning slot when its tile joins the kan', () => {
    const state = enterTiles(parseDraft('123m 567m 345p 22s 99s +9s'), '9s');

    expect(formatDraft(answerKanQuestion(state, 'kan_open', DEFAULT_RULES))).toBe(
      '123567m345p22s kan_open:9999s',
    );
  });

  it('extends a pon', () => {
    const state = enterTiles(parseDraft('pon:EEE'), 'E');

    expect(formatDraft(answerKanQuestion(state, 'kan_open', DEFAULT_RULES))).toBe('kan_open:EEEE');
  });
});

describe('a call mode', () => {
  it.each([
    ['chi', '3p', 'chi:345p'],
    ['chi', '0p', 'chi:067p'],
    ['pon', '0s', 'pon:055s'],
    ['kan_open', '5m', 'kan_open:0555m'],
    ['kan_closed', 'R', 'kan_closed:RRRR'],
  ])('%s on %s adds %s', (callType, tile, expected) => {
    expect(formatDraft(enterTiles(EMPTY_DRAFT, tile, { kind: 'call', callType }).draft)).toBe(
      expected,
    );
  });

  it.each(['8m', '9s', 'E', 'R'])('starts no sequence at %s', tile => {
    expect(enterTiles(EMPTY_DRAFT, tile, { kind: 'call', callType: 'chi' })).toBeNull();
  });

  it('marks the tiles of a full hand instead of adding more', () => {
    const { draft } = enterTiles(parseDraft('123m 567m 340p 22s 67s +8s'), '3p', {
      kind: 'call',
      callType: 'chi',
    });

    expect(formatDraft(draft)).toBe('123567m2267s chi:340p +8s');
  });

  it('completes three plain fives with the red one', () => {
    const { draft } = enterTiles(parseDraft('555p'), '5p', {
      kind: 'call',
      callType: 'kan_closed',
    });

    expect(formatDraft(draft)).toBe('kan_closed:5550p');
  });
});

it('rebuilds a selected meld from the tapped tile', () => {
  expect(
    formatDraft(enterTiles(parseDraft('chi:123m'), '4s', createSelection('melds', 0)).draft),
  ).toBe('chi:456s');
});

describe('Remove', () => {
  it('targets the last hand tile while the hand is unfinished', () => {
    const state = enterTiles({ ...EMPTY_DRAFT, doraIndicators: parseTiles('E') }, '12m');

    expect(getRemovableSlot(state)).toEqual({ area: 'concealed', index: 1 });
  });

  it('targets a meld that was just added', () => {
    const state = enterTiles(parseDraft('12m'), 'E', { kind: 'call', callType: 'pon' });

    expect(getRemovableSlot(state)).toEqual({ area: 'melds', index: 0 });
  });
});
