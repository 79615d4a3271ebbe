import type { Hand, Meld, MeldType, Tile, TileCode } from './types';

const TILE_GROUP_PATTERN = /\d+[mps]|Wh|[ESWNGR]/g;
const MELD_PATTERN = /^(chi|pon|kan_open|kan_closed|kan_added):(.+)$/;
const RED_FIVE_DIGIT = '0';

function parseTileGroup(group: string): Tile[] {
  if (!/^\d/.test(group)) {
    return [{ code: group as TileCode, red: false }];
  }
  const suit = group.slice(-1);
  return [...group.slice(0, -1)].map(digit => {
    const red = digit === RED_FIVE_DIGIT;
    return { code: `${red ? 5 : digit}${suit}` as TileCode, red };
  });
}

/** Parses notation such as `123m 406p EEE WhWh`, in which `0` is a red five. */
export function parseTiles(notation: string): Tile[] {
  const unparsedText = notation.replace(TILE_GROUP_PATTERN, '').trim();
  if (unparsedText !== '') {
    throw new SyntaxError(`notation "${notation}" has unexpected text "${unparsedText}"`);
  }
  return (notation.match(TILE_GROUP_PATTERN) ?? []).flatMap(parseTileGroup);
}

export function parseTile(notation: string): Tile {
  const tiles = parseTiles(notation);
  if (tiles.length !== 1) {
    throw new SyntaxError(`notation "${notation}" has ${tiles.length} tiles; expected 1`);
  }
  return tiles[0];
}

/** The inverse of `parseTile`. */
export function formatTile({ code, red }: Tile): string {
  return red ? `${RED_FIVE_DIGIT}${code[1]}` : code;
}

/**
 * Parses notation such as `234m 55p 23s pon:EEE kan_closed:9999p +4s`.
 * A meld has its type as a prefix, and `+` marks the winning tile.
 */
export function parseHand(notation: string, northCount: number = 0): Hand {
  const concealed: Tile[] = [];
  const melds: Meld[] = [];
  const winTiles: Tile[] = [];
  for (const token of notation.trim().split(/\s+/)) {
    const meldMatch = MELD_PATTERN.exec(token);
    if (meldMatch) {
      melds.push({ type: meldMatch[1] as MeldType, tiles: parseTiles(meldMatch[2]) });
    } else if (token.startsWith('+')) {
      winTiles.push(parseTile(token.slice(1)));
    } else {
      concealed.push(...parseTiles(token));
    }
  }
  if (winTiles.length !== 1) {
    throw new SyntaxError(
      `notation "${notation}" has ${winTiles.length} winning tiles; expected 1`,
    );
  }
  return { concealed, melds, winTile: winTiles[0], northCount };
}
