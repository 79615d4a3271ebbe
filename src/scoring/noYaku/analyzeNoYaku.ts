import type { Evaluation } from '../evaluateHand';
import type { Decomposition, NearYaku, NoYakuReason, NoYakuResult } from '../resultTypes';
import type { ScoringInput } from '../types';
import { YAKU_IDS } from '../yaku/yakuIds';
import { verifyCandidate, type Candidate } from './candidate';
import {
  listCalledTileIndexes,
  proposeClosedHand,
  proposeClosedRiichi,
  proposeMenzenTsumo,
  proposeOpenTanyao,
  proposePinfuWait,
  proposeRiichi,
  proposeSanankouTsumo,
} from './conditionCandidates';
import {
  proposeOtherPair,
  proposeOtherTile,
  proposeOtherWinTile,
  proposePinfuPair,
  proposeThirdValueTile,
  proposeValueTriplet,
} from './tileCandidates';

const MAX_NEAR_YAKU_COUNT = 3;

type CandidateSource = (input: ScoringInput, decomposition: Decomposition) => Candidate[];

// Most useful first: a yaku that the player probably counted on, then other ways to have won.

/** At most two sources before `proposeRiichi` apply to one hand, so riichi is always listed. */
const CLOSED_HAND_SOURCES: readonly CandidateSource[] = [
  proposeValueTriplet,
  proposePinfuWait,
  proposePinfuPair,
  proposeSanankouTsumo,
  proposeRiichi,
  proposeOtherWinTile,
  proposeThirdValueTile,
  proposeOtherTile,
  proposeMenzenTsumo,
  proposeOtherPair,
];

const OPEN_HAND_SOURCES: readonly CandidateSource[] = [
  proposeOpenTanyao,
  proposeValueTriplet,
  proposeOtherWinTile,
  proposeSanankouTsumo,
  proposeThirdValueTile,
  proposeClosedHand,
  proposeOtherTile,
  proposeOtherPair,
  proposeClosedRiichi,
];

/** Common yaku first. The lowest points come first so that incidental dora do not inflate them. */
function compareNearYaku(first: NearYaku, second: NearYaku): number {
  return YAKU_IDS.indexOf(first.id) - YAKU_IDS.indexOf(second.id) || first.points - second.points;
}

function findNearYaku(
  input: ScoringInput,
  decomposition: Decomposition,
  sources: readonly CandidateSource[],
): NearYaku[] {
  const nearYaku: NearYaku[] = [];
  for (const proposeCandidates of sources) {
    const verifiedYaku = proposeCandidates(input, decomposition)
      .flatMap(candidate => verifyCandidate(input, candidate))
      .sort(compareNearYaku);
    for (const yaku of verifiedYaku) {
      if (!nearYaku.some(({ id }) => id === yaku.id)) {
        nearYaku.push(yaku);
      }
      if (nearYaku.length === MAX_NEAR_YAKU_COUNT) {
        return nearYaku;
      }
    }
  }
  return nearYaku;
}

function explainOpenHand(nearYaku: NearYaku[], decomposition: Decomposition): NoYakuReason {
  const [nearest] = nearYaku;
  const { tileIdx } = nearest;
  if (nearest.cause === 'openTanyaoDisabled') {
    return { id: 'openTanyaoDisabled', tileIdx };
  }
  if (nearest.cause === 'guestWind') {
    return { id: 'guestWind', code: nearest.code, tileIdx };
  }
  const removedYaku = nearYaku.find(({ id, cause }) => cause === 'openHand' && id !== 'riichi');
  if (removedYaku) {
    return { id: 'yakuRemovedByCall', yakuId: removedYaku.id, tileIdx: removedYaku.tileIdx };
  }
  return { id: 'openHandWithoutPattern', tileIdx: listCalledTileIndexes(decomposition) };
}

export function analyzeNoYaku(
  input: ScoringInput,
  { decomposition, isOpen, doraHan }: Evaluation,
): NoYakuResult {
  // Never empty: without its calls, any hand has riichi or a closed-only yakuman.
  const nearYaku = findNearYaku(
    input,
    decomposition,
    isOpen ? OPEN_HAND_SOURCES : CLOSED_HAND_SOURCES,
  );
  const noYakuReason: NoYakuReason = isOpen
    ? explainOpenHand(nearYaku, decomposition)
    : { id: 'closedRonWithoutRiichi', tileIdx: [] };
  return {
    valid: false,
    isOpen,
    ...decomposition,
    uncountedDoraHan: doraHan,
    noYakuReason,
    nearYaku,
  };
}
