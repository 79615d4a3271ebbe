import { createDraftFromScan } from '../../src/editor/createDraft';
import { findDraftProblems, type Draft } from '../../src/editor/draft';
import { isKan } from '../../src/scoring/melds';
import {
  compareTiles,
  isHonorCode,
  listHandTiles,
  TILE_CODES,
  TILE_INFO,
} from '../../src/scoring/tiles';
import type { RuleSettings, ScoringInput, TileCode } from '../../src/scoring/types';
import { createScannedTile } from '../testing/drafts';
import { generateHands } from './generateHands';
import { createRandom, type Random } from './random';

export interface MisreadScan {
  draft: Draft;
  rules: RuleSettings;
  scannedCode: TileCode;
  trueCode: TileCode;
}

function listAdjacentCodes(code: TileCode): TileCode[] {
  const { ordinal, suit } = TILE_INFO[code];
  return TILE_CODES.filter(
    (other, otherOrdinal) =>
      Math.abs(otherOrdinal - ordinal) === 1 && TILE_INFO[other].suit === suit,
  );
}

function createMisreadScan(
  { hand, rules }: ScoringInput,
  isUncertain: boolean,
  random: Random,
): MisreadScan {
  const tiles = listHandTiles({ ...hand, concealed: [...hand.concealed].sort(compareTiles) });
  const misreadIndex = tiles.indexOf(
    random.pickItem(tiles.filter(tile => !isHonorCode(tile.code))),
  );
  const trueCode = tiles[misreadIndex].code;
  const scannedCode = random.pickItem(listAdjacentCodes(trueCode));
  tiles[misreadIndex] = { code: scannedCode, red: false };
  const scan = tiles.map((tile, index) =>
    createScannedTile(
      tile,
      index === tiles.length - 1 ? 'draw' : 'hand',
      isUncertain && index === misreadIndex,
    ),
  );
  return { draft: createDraftFromScan(scan, rules), rules, scannedCode, trueCode };
}

/**
 * Misreads one tile by one rank in each of `handCount` generated hands, and returns the 14-tile scans
 * that this makes invalid. `isUncertain` gives the misread tile a low confidence.
 */
export function generateMisreadScans(
  seed: number,
  handCount: number,
  isUncertain: boolean,
): MisreadScan[] {
  const random = createRandom(seed);
  return generateHands(seed, handCount)
    .filter(
      ({ hand }) =>
        !hand.melds.some(isKan) && listHandTiles(hand).some(tile => !isHonorCode(tile.code)),
    )
    .map(input => createMisreadScan(input, isUncertain, random))
    .filter(({ draft, rules }) => findDraftProblems(draft, rules).length > 0);
}
