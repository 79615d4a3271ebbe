import { generateHands } from '../../dev/hands/generateHands';
import { parseDraft, parseScannedDraft } from '../../dev/testing/drafts';
import { createRules, DEFAULT_RULES } from '../scoring/defaults';
import { parseHand } from '../scoring/notation';
import { scoreHand } from '../scoring/scoreHand';
import { dropImpossibleAnswers, setAnswers } from './answers';
import { createDraftFromInput } from './createDraft';
import { getScoringInput } from './scoringInput';
import { findRelevantWinds } from './windRelevance';

const HAND = '123p 567p 345s 22s 67s +8s';
const ANSWERS = { winType: 'ron', isDealer: false, hasRiichi: true };

function summarizeScore({ hand, context, rules }) {
  const { valid, han, fu, total } = scoreHand(hand, context, rules);
  return { valid, han, fu, total };
}

it('returns the hand without the confidences of the scan', () => {
  const draft = setAnswers(parseScannedDraft(HAND), ANSWERS);

  expect(getScoringInput(draft, DEFAULT_RULES).hand).toStrictEqual(parseHand(HAND));
});

it.each(['winType', 'isDealer', 'hasRiichi'])('has no default for %s', question => {
  expect(
    getScoringInput(parseDraft(HAND, { ...ANSWERS, [question]: null }), DEFAULT_RULES),
  ).toBeNull();
});

it('requires the calls answer without riichi', () => {
  expect(
    getScoringInput(parseDraft(HAND, { ...ANSWERS, hasRiichi: false }), DEFAULT_RULES),
  ).toBeNull();
});

it('requires no calls answer for seven pairs', () => {
  const draft = parseDraft('1199m 2288p 3377s R +R', { ...ANSWERS, hasRiichi: false });

  expect(getScoringInput(draft, DEFAULT_RULES).context.riichi).toBe('none');
});

it('requires the North count with three players', () => {
  expect(getScoringInput(parseDraft(HAND, ANSWERS), createRules({ players: 3 }))).toBeNull();
});

it('requires the round when it can change the score', () => {
  expect(
    getScoringInput(parseDraft('EEE 567p 345s 22s 67s +8s', ANSWERS), DEFAULT_RULES),
  ).toBeNull();
});

it('returns null when the rules exclude a tile', () => {
  expect(
    getScoringInput(
      parseDraft('123p 067p 345s 22s 67s +8s', ANSWERS),
      createRules({ redDora: false }),
    ),
  ).toBeNull();
});

it('gives every generated hand its true score from only the winds that it asks for', () => {
  const inputs = generateHands(7, 1000);

  const rebuiltInputs = inputs.map(({ hand, context, rules }) => {
    const relevantWinds = findRelevantWinds(hand, context, rules);
    const draft = setAnswers(createDraftFromInput({ hand, context, rules }, 'manual'), {
      roundWind: relevantWinds.roundWind ? context.roundWind : null,
      seatWind: relevantWinds.seatWind ? context.seatWind : null,
    });
    return getScoringInput(dropImpossibleAnswers(draft, rules), rules);
  });

  expect(rebuiltInputs.map(summarizeScore)).toEqual(inputs.map(summarizeScore));
});
