import type { RecognizedTile, TileZone } from '../protocol/scan';
import type { RuleSettings, ScoringInput, WinType } from '../scoring/types';
import { canExtractNorth } from '../scoring/validation/handProblems';
import { EMPTY_DRAFT, SITUATIONS, type Draft, type DraftTile, type HandSource } from './draft';
import { isFive } from './meldEdits';

const ZONE_WIN_TYPES: Record<TileZone, WinType | null> = {
  hand: null,
  draw: 'tsumo',
  discard: 'ron',
};

/** Keeps the photographed order. Only a single tile in the winning zones becomes the winning tile. */
export function createDraftFromScan(tiles: readonly RecognizedTile[], rules: RuleSettings): Draft {
  function createDraftTile({ tile, confidence }: RecognizedTile): DraftTile {
    return { code: tile.code, red: tile.red && isFive(tile) && rules.redDora, confidence };
  }

  const zonedTiles = tiles.filter(({ zone }) => zone !== 'hand');
  const winTile = zonedTiles.length === 1 ? zonedTiles[0] : null;
  return {
    ...EMPTY_DRAFT,
    source: 'camera',
    concealed: tiles.filter(tile => tile !== winTile).map(createDraftTile),
    winTile: winTile && createDraftTile(winTile),
    answers: { ...EMPTY_DRAFT.answers, winType: winTile && ZONE_WIN_TYPES[winTile.zone] },
  };
}

/** Leaves the winds unanswered: `context` holds placeholders wherever they were not asked. */
export function createDraftFromInput(
  { hand, context, rules }: ScoringInput,
  source: HandSource,
): Draft {
  return {
    source,
    concealed: hand.concealed,
    melds: hand.melds,
    winTile: hand.winTile,
    doraIndicators: context.doraIndicators,
    uraIndicators: context.uraIndicators,
    answers: {
      winType: context.winType,
      isDealer: context.isDealer,
      roundWind: null,
      seatWind: null,
      hasRiichi: context.riichi !== 'none',
      areCallsConfirmed: context.riichi === 'none',
      northCount: canExtractNorth(rules) ? hand.northCount : null,
      situations: SITUATIONS.filter(situation =>
        situation === 'doubleRiichi' ? context.riichi === 'double' : context[situation],
      ),
      honba: context.honba,
      riichiSticks: context.riichiSticks,
    },
  };
}
