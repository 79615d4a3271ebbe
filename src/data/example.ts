import { createContext } from '../scoring/defaults';
import { listMeldTileIndexes } from '../scoring/melds';
import { parseHand, parseTiles } from '../scoring/notation';
import type { HandSet, WinResult } from '../scoring/resultTypes';
import { scoreHand } from '../scoring/scoreHand';
import { compareTiles, listHandTiles } from '../scoring/tiles';
import type { Hand, RuleSettings, ScoringInput, WinContext } from '../scoring/types';

/** An example hand as the JSON files store it. */
export interface ExampleSource {
  /** Hand notation with one group per token. The winning tile follows the group it completes. */
  hand: string;
  /** Overrides for `createContext`. */
  context?: Partial<WinContext>;
}

type ExampleGroup = Pick<HandSet, 'meldType' | 'tileIdx'>;

export interface Example extends ScoringInput {
  /** The hand in display order. Unlike a result's `sets`, it exists for an incomplete hand too. */
  groups: ExampleGroup[];
}

function listConcealedGroups(notation: string, hand: Hand): ExampleGroup[] {
  const tiles = listHandTiles(hand);
  const concealedTokens = notation.split(' ').filter(token => !token.includes(':'));
  const groups: ExampleGroup[] = [];
  let nextIndex = 0;
  for (const token of concealedTokens) {
    if (token.startsWith('+')) {
      const { tileIdx } = groups[groups.length - 1];
      tileIdx.push(tiles.length - 1);
      tileIdx.sort((first, second) => compareTiles(tiles[first], tiles[second]));
    } else {
      groups.push({ meldType: null, tileIdx: parseTiles(token).map(() => nextIndex++) });
    }
  }
  return groups;
}

export function createExample(source: ExampleSource, rules: RuleSettings): Example {
  const hand = parseHand(source.hand);
  const meldGroups = listMeldTileIndexes(hand).map((tileIdx, meldIndex) => ({
    meldType: hand.melds[meldIndex].type,
    tileIdx,
  }));
  return {
    hand,
    context: createContext(source.context),
    rules,
    groups: [...listConcealedGroups(source.hand, hand), ...meldGroups],
  };
}

/** @throws {RangeError} if `example` has no yaku. */
export function scoreExample({ hand, context, rules }: Example): WinResult {
  const result = scoreHand(hand, context, rules);
  if (!result.valid) {
    throw new RangeError(`example has no yaku; noYakuReason is "${result.noYakuReason.id}"`);
  }
  return result;
}
