import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { generateHands } from '../../dev/hands/generateHands';
import { createRandom } from '../../dev/hands/random';
import { scoreInput } from '../../dev/hands/scoreNotation';
import { createScannedTile } from '../../dev/testing/drafts';
import { listCallToggles } from '../editor/calledSets';
import { findDraftProblems, SITUATIONS } from '../editor/draft';
import { answerKanQuestion, getRemovableSlot } from '../editor/editorState';
import { getGuidance } from '../editor/guidance';
import { acceptKanOffer } from '../editor/kanOffers';
import { KAN_TYPES, listCallTypes, toggleRedFive, unmarkMeld } from '../editor/meldEdits';
import { getScoringInput } from '../editor/scoringInput';
import { findEmptyIndicatorSlot } from '../editor/slots';
import { makeWinTile, putTile } from '../editor/tileEdits';
import { TILE_ROWS } from '../scoring/tileRows';
import { listHandTiles, WINDS } from '../scoring/tiles';
import { createDraftStore } from './draftStore';
import { createSettingsStore } from './settingsStore';

const PALETTE_TILES = TILE_ROWS.flat();
const STEP_COUNT = 40;

function pickTile({ random, state }) {
  const handTiles = listHandTiles(state.draft);
  return random.pickItem(handTiles.length > 0 && random.nextBoolean() ? handTiles : PALETTE_TILES);
}

function selectAnySlot({ random, state }) {
  const slots = ['concealed', 'melds', 'doraIndicators', 'uraIndicators'].flatMap(area =>
    state.draft[area].map((_, index) => ({ area, index })),
  );
  state.pressSlot(
    random.pickItem([
      ...slots,
      { area: 'winTile', index: 0 },
      { area: 'concealed', index: state.draft.concealed.length },
    ]),
  );
}

function selectEmptyIndicator({ state }) {
  state.pressSlot(findEmptyIndicatorSlot(state.draft) ?? { area: 'doraIndicators', index: 0 });
}

function pressRemove({ state }) {
  const slot = getRemovableSlot(state);
  if (slot) {
    state.clearSlot(slot);
  }
}

function getGuidedDraft({ random, state, rules }) {
  const { draft } = state;
  const guidance = getGuidance(state, findDraftProblems(draft, rules), rules);
  const edits = {
    kanQuestion: () => answerKanQuestion(state, random.pickItem([...KAN_TYPES, null]), rules),
    quadOffer: () => acceptKanOffer(draft, guidance.copies, random.pickItem(KAN_TYPES), rules),
    pairOffer: () => acceptKanOffer(draft, guidance.pairs[0], 'kan_closed', rules),
    corrections: () =>
      putTile(draft, guidance.corrections[0].slot, guidance.corrections[0].suggestedTile, rules),
    selectedTile: () => makeWinTile(draft, guidance.index),
    selectedMeld: () => unmarkMeld(draft, guidance.index),
    redFiveQuestion: () => toggleRedFive(draft, guidance.index),
  };
  return edits[guidance.kind]?.() ?? draft;
}

function toggleAnyCall({ random, state, rules }) {
  state.applyEdit(random.pickItem(listCallToggles(state.draft, rules))?.editedDraft ?? state.draft);
}

/** Ignores what the screen would offer, so most of these answers contradict something. */
function answerAtRandom({ random, state }) {
  const answers = Object.entries({
    winType: random.pickItem(['tsumo', 'ron']),
    isDealer: random.nextBoolean(),
    roundWind: random.pickItem(['E', 'S']),
    seatWind: random.pickItem(WINDS),
    hasRiichi: random.nextBoolean(),
    areCallsConfirmed: true,
    northCount: random.nextInteger(5),
    situations: random.shuffleItems(SITUATIONS).slice(0, 3),
  });
  state.updateAnswers(Object.fromEntries(answers.filter(() => random.nextBoolean(0.7))));
}

const ACTIONS = [
  step => step.state.enterTile(pickTile(step)),
  step => step.state.applyEdit(getGuidedDraft(step)),
  ({ random, state, rules }) => state.setEntryMode(random.pickItem(listCallTypes(rules))),
  ({ state }) => state.undoEdit(),
  ({ random, updateRules }) =>
    updateRules({
      players: random.nextBoolean(0.3) ? 3 : 4,
      redDora: random.nextBoolean(0.8),
      northDora: random.nextBoolean(),
    }),
  selectAnySlot,
  selectEmptyIndicator,
  pressRemove,
  toggleAnyCall,
  answerAtRandom,
];

/** Returns the draft and the rules after each step of one random action sequence per loader. */
function runRandomSequences(random, loaders) {
  const settingsStore = createSettingsStore({
    services: { storage: createMemoryStorage() },
    showToast: () => {},
  });
  const draftStore = createDraftStore(settingsStore);
  return loaders.flatMap(loadDraft => {
    loadDraft(draftStore.getState(), settingsStore.getState());
    return Array.from({ length: STEP_COUNT }, () => {
      random.pickItem(ACTIONS)({
        random,
        state: draftStore.getState(),
        ...settingsStore.getState(),
      });
      return { draft: draftStore.getState().draft, rules: settingsStore.getState().rules };
    });
  });
}

describe('random sequences of edits, answers and rule changes', () => {
  let states;

  beforeAll(() => {
    const random = createRandom(11);
    const handLoaders = generateHands(11, 400).map(input => (state, settings) => {
      settings.updateRules(input.rules);
      state.loadHand(input, random.pickItem(['manual', 'camera']));
    });
    const scanLoaders = Array.from(
      { length: 40 },
      (_, index) => state =>
        state.loadScan(
          Array.from({ length: index + 1 }, () =>
            createScannedTile(
              random.pickItem(PALETTE_TILES),
              random.nextBoolean(0.1) ? 'draw' : 'hand',
              random.nextBoolean(0.2),
            ),
          ),
        ),
    );
    states = runRandomSequences(random, [...handLoaders, ...scanLoaders]);
  });

  it('never produce a scoring input that the engine rejects', () => {
    const inputs = states.flatMap(({ draft, rules }) => getScoringInput(draft, rules) ?? []);

    expect(inputs.length).toBeGreaterThan(3000);
    expect(() => inputs.forEach(scoreInput)).not.toThrow();
  });

  it('cause only problems that the editor explains specifically', () => {
    const problemIds = states
      .flatMap(({ draft, rules }) => findDraftProblems(draft, rules))
      .map(({ id }) => id);

    expect([
      'chiWithThreePlayers',
      'extraTiles',
      'missingTiles',
      'missingWinTile',
      'noWinningShape',
      'redFiveDisabled',
      'tileNotInPlay',
      'tooManyCopies',
      'tooManyPlainFives',
      'tooManyRedFives',
    ]).toEqual(expect.arrayContaining([...new Set(problemIds)]));
  });
});
