import { listHandTiles } from '../scoring/tiles';
import type { HandProblem } from '../scoring/validation/problemTypes';
import { isUncertainTile, type Draft } from './draft';

export type TileWarning = 'uncertain' | 'invalid' | undefined;

/** Returns one entry per tile, in tile index order. An uncertain tile is the likelier cause. */
export function listTileWarnings(draft: Draft, problems: readonly HandProblem[]): TileWarning[] {
  const invalidIndexes = problems.flatMap(problem => problem.tileIdx);
  return listHandTiles(draft).map((tile, tileIndex) => {
    if (isUncertainTile(tile)) {
      return 'uncertain';
    }
    return invalidIndexes.includes(tileIndex) ? 'invalid' : undefined;
  });
}
