import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { formatDraft, parseScan } from '../../dev/testing/drafts';
import { PINFU_TSUMO_INPUT } from '../../dev/testing/resultFixtures';
import { createContext, DEFAULT_RULES } from '../scoring/defaults';
import { parseHand, parseTiles } from '../scoring/notation';
import { createDraftStore } from './draftStore';
import { createSettingsStore } from './settingsStore';

let settingsStore;
let getState;

beforeEach(() => {
  settingsStore = createSettingsStore({
    services: { storage: createMemoryStorage() },
    showToast: jest.fn(),
  });
  ({ getState } = createDraftStore(settingsStore));
});

function enterTiles(notation) {
  parseTiles(notation).forEach(tile => getState().enterTile(tile));
}

describe('prepareManualEntry', () => {
  beforeEach(() => enterTiles('123m'));

  it('keeps an unfinished hand', () => {
    getState().prepareManualEntry();

    expect(formatDraft(getState().draft)).toBe('123m');
  });

  it('starts a new hand after a scored one', () => {
    getState().markScored();
    getState().prepareManualEntry();

    expect(formatDraft(getState().draft)).toBe('');
  });

  it('keeps a hand that was edited after it was scored', () => {
    getState().markScored();
    enterTiles('4m');
    getState().prepareManualEntry();

    expect(formatDraft(getState().draft)).toBe('1234m');
  });
});

describe.each([
  ['startNewHand', undefined],
  ['loadScan', parseScan('123m')],
])('%s', (action, argument) => {
  it('resets the answers', () => {
    getState().updateAnswers({ isDealer: true, honba: 2 });
    getState()[action](argument);

    expect(getState().draft.answers).toMatchObject({ isDealer: null, seatWind: null, honba: 0 });
  });

  it('assigns a new draftId', () => {
    const { draftId } = getState();
    getState()[action](argument);

    expect(getState().draftId).not.toBe(draftId);
  });
});

it('loads the answers of a saved hand except its winds', () => {
  const context = createContext({ riichi: 'double', roundWind: 'S', seatWind: 'W', honba: 1 });
  getState().loadHand(
    { hand: parseHand('SSS 567m 345p 22s 67s +8s'), context, rules: DEFAULT_RULES },
    'manual',
  );

  expect(getState().draft.answers).toMatchObject({
    hasRiichi: true,
    situations: ['doubleRiichi'],
    honba: 1,
    roundWind: null,
    seatWind: null,
  });
});

describe('undoEdit', () => {
  it('reverts the last tile and keeps the answers given since', () => {
    enterTiles('123m');
    getState().updateAnswers({ isDealer: true });
    getState().undoEdit();

    expect(getState().draft).toMatchObject({
      concealed: parseTiles('12m'),
      answers: { isDealer: true },
    });
  });

  it.each([
    ['startNewHand', []],
    ['loadScan', [parseScan('456p')]],
    ['loadHand', [PINFU_TSUMO_INPUT, 'manual']],
  ])('restores the unfinished hand that %s replaced', (action, actionArguments) => {
    enterTiles('123m');
    const { draftId } = getState();
    getState()[action](...actionArguments);
    getState().undoEdit();

    expect(getState()).toMatchObject({ draftId, draft: { concealed: parseTiles('123m') } });
  });

  it('restores an unfinished hand after a saved hand and a scan replaced it', () => {
    enterTiles('123m');
    getState().loadHand(PINFU_TSUMO_INPUT, 'manual');
    getState().loadScan(parseScan('456p'));
    getState().undoEdit();

    expect(formatDraft(getState().draft)).toBe('123m');
  });

  it('keeps a scan that replaced an empty draft', () => {
    getState().loadScan(parseScan('456p'));
    getState().undoEdit();

    expect(formatDraft(getState().draft)).toBe('456p');
  });

  it('keeps a scan that replaced a scored hand', () => {
    enterTiles('123m');
    getState().markScored();
    getState().loadScan(parseScan('456p'));
    getState().undoEdit();

    expect(formatDraft(getState().draft)).toBe('456p');
  });

  it('reverts only the fourth copy during a kan question', () => {
    enterTiles('1111m');
    getState().undoEdit();

    expect(getState()).toMatchObject({
      cursor: { kind: 'automatic' },
      draft: { concealed: parseTiles('111m') },
    });
  });
});

describe('a change of rules', () => {
  it('deletes no tile', () => {
    enterTiles('340m');
    settingsStore.getState().updateRules({ players: 3, redDora: false });

    expect(formatDraft(getState().draft)).toBe('340m');
  });

  it('leaves the chi mode', () => {
    getState().setEntryMode('chi');
    settingsStore.getState().updateRules({ players: 3 });

    expect(getState().cursor).toEqual({ kind: 'automatic' });
  });
});
