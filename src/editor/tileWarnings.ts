import { listHandTiles } from '../scoring/tiles';
import type { RuleSettings } from '../scoring/types';
import type { HandProblem } from '../scoring/validation/problemTypes';
import { isUncertainTile, type Draft } from './draft';
import { listSuggestedCorrections } from './guidance';

export type TileWarning = 'uncertain' | 'invalid' | undefined;

/**
 * Returns one entry per tile, in tile index order. A suggested correction resolves every problem,
 * so while there is one, only the tiles to correct are marked.
 */
export function listTileWarnings(
  draft: Draft,
  problems: readonly HandProblem[],
  rules: RuleSettings,
): TileWarning[] {
  const tiles = listHandTiles(draft);
  const correctionIndexes = listSuggestedCorrections(draft, problems, rules).map(({ slot }) =>
    slot.area === 'winTile' ? tiles.length - 1 : slot.index,
  );
  if (correctionIndexes.length > 0) {
    return tiles.map((_, tileIndex) =>
      correctionIndexes.includes(tileIndex) ? 'uncertain' : undefined,
    );
  }
  const invalidIndexes = problems.flatMap(problem => problem.tileIdx);
  return tiles.map((tile, tileIndex) => {
    if (isUncertainTile(tile)) {
      return 'uncertain';
    }
    return invalidIndexes.includes(tileIndex) ? 'invalid' : undefined;
  });
}
