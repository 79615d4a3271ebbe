import { createDraftFromScan } from '../../src/editor/createDraft';
import { EMPTY_DRAFT, type Answers, type Draft } from '../../src/editor/draft';
import type { RecognizedTile, TileZone } from '../../src/protocol/scan';
import { DEFAULT_RULES } from '../../src/scoring/defaults';
import { formatTile, parseHand, parseTiles } from '../../src/scoring/notation';
import type { Tile } from '../../src/scoring/types';

const HIGH_CONFIDENCE = 0.98;
const LOW_CONFIDENCE = 0.4;
const ZONE_PREFIXES: Record<string, TileZone> = { '+': 'draw', '^': 'discard' };

/** Parses hand notation in which the winning tile is optional. */
export function parseDraft(notation: string, answers: Partial<Answers> = {}): Draft {
  const hasWinTile = notation.includes('+');
  const { concealed, melds, winTile } = parseHand(hasWinTile ? notation : `${notation} +1m`);
  return {
    ...EMPTY_DRAFT,
    concealed,
    melds,
    winTile: hasWinTile ? winTile : null,
    answers: { ...EMPTY_DRAFT.answers, ...answers },
  };
}

/** Writes the suit once per run of tiles in that suit, as in `123m45pEE`. */
export function formatTiles(tiles: readonly Tile[]): string {
  return tiles
    .map(formatTile)
    .join('')
    .replace(/([mps])(?=\d\1)/g, '');
}

/** The inverse of `parseDraft`, with the concealed tiles as one token. */
export function formatDraft({ concealed, melds, winTile }: Draft): string {
  const meldTokens = melds.map(({ type, tiles }) => `${type}:${formatTiles(tiles)}`);
  return [formatTiles(concealed), ...meldTokens, winTile && `+${formatTile(winTile)}`]
    .filter(Boolean)
    .join(' ');
}

export function createScannedTile(
  tile: Tile,
  zone: TileZone,
  isUncertain: boolean,
): RecognizedTile {
  const confidence = isUncertain ? LOW_CONFIDENCE : HIGH_CONFIDENCE;
  return { tile, confidence, zone, box: { x: 0, y: 0, w: 0.05, h: 0.14 } };
}

/** Parses tile notation with the token prefixes `+` (draw zone), `^` (discard zone) and `?` (uncertain). */
export function parseScan(notation: string): RecognizedTile[] {
  return notation
    .split(' ')
    .flatMap(token =>
      parseTiles(token.replace(/^[+^?]/, '')).map(tile =>
        createScannedTile(tile, ZONE_PREFIXES[token[0]] ?? 'hand', token.startsWith('?')),
      ),
    );
}

/** Returns the draft that the scan in `notation` gives under the default rules. */
export function parseScannedDraft(notation: string): Draft {
  return createDraftFromScan(parseScan(notation), DEFAULT_RULES);
}
