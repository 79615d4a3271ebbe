import { sumHan } from '../arithmetic';
import type { Evaluation } from '../evaluateHand';
import { isOpenHand } from '../melds';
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
  proposePinfuPair,
  proposeThirdValueTile,
  proposeValueTriplet,
} from './tileCandidates';

const MAX_NEAR_YAKU_COUNT = 3;

type CandidateSource = (input: ScoringInput, decomposition: Decomposition) => Candidate[];

/** Most useful first: a yaku that the player probably counted on, then other ways to have won. */
const CANDIDATE_SOURCES: readonly CandidateSource[] = [
  proposeOpenTanyao,
  proposeValueTriplet,
  proposePinfuWait,
  proposePinfuPair,
  proposeClosedHand,
  proposeSanankouTsumo,
  proposeRiichi,
  proposeOtherTile,
  proposeMenzenTsumo,
  proposeThirdValueTile,
  proposeOtherPair,
  proposeClosedRiichi,
];

/** Common yaku first. The lowest points come first so that incidental dora do not inflate them. */
function compareNearYaku(first: NearYaku, second: NearYaku): number {
  return YAKU_IDS.indexOf(first.id) - YAKU_IDS.indexOf(second.id) || first.points - second.points;
}

function findNearYaku(input: ScoringInput, decomposition: Decomposition): NearYaku[] {
  const nearYaku: NearYaku[] = [];
  for (const proposeCandidates of CANDIDATE_SOURCES) {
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

function explainOpenHand(nearest: NearYaku, decomposition: Decomposition): NoYakuReason {
  const { tileIdx } = nearest;
  if (nearest.cause === 'openTanyaoDisabled') {
    return { id: 'openTanyaoDisabled', tileIdx };
  }
  if (nearest.cause === 'guestWind') {
    return { id: 'guestWind', code: nearest.code, tileIdx };
  }
  if (nearest.cause === 'openHand' && nearest.id !== 'riichi') {
    return { id: 'yakuRemovedByCall', yakuId: nearest.id, tileIdx };
  }
  return { id: 'openHandWithoutPattern', tileIdx: listCalledTileIndexes(decomposition) };
}

export function analyzeNoYaku(
  input: ScoringInput,
  { decomposition, dora }: Evaluation,
): NoYakuResult {
  const isOpen = isOpenHand(input.hand);
  // Never empty: without its calls, any hand has riichi or a closed-only yakuman.
  const nearYaku = findNearYaku(input, decomposition);
  const noYakuReason: NoYakuReason = isOpen
    ? explainOpenHand(nearYaku[0], decomposition)
    : { id: 'closedRonWithoutRiichi', tileIdx: [] };
  return {
    valid: false,
    isOpen,
    ...decomposition,
    uncountedDoraHan: sumHan(dora),
    noYakuReason,
    nearYaku,
  };
}
