import { formatTile } from '../../scoring/notation';
import type { Tile } from '../../scoring/types';
import tileFaces from './tileFaces.json';

export const TILE_VIEW_BOX = { width: 60, height: 86 } as const;
export const TILE_CORNER_RADIUS = 8;

export const TILE_COLORS = {
  back: '#E39B1B',
  backHighlight: '#F0AE2E',
  edge: '#DDD2B8',
  face: '#FFFBF0',
  label: '#6B4E16',
} as const;

export const INK_COLORS = { navy: '#1D2A5B', red: '#C8202F', green: '#12724A' } as const;

type Ink = keyof typeof INK_COLORS;

/** Full-width rounded rectangles of a face-up tile, in paint order. */
export const TILE_BODY_LAYERS = [
  { y: 8, height: 78, fill: TILE_COLORS.back },
  { y: 2, height: 80, fill: TILE_COLORS.edge },
  { y: 0, height: 80, fill: TILE_COLORS.face },
] as const;

export interface FacePath {
  d: string;
  fill: string;
}

const FACES: Record<string, Partial<Record<Ink, string>>> = tileFaces;

/**
 * Returns one SVG path per ink of `tile`, in `TILE_VIEW_BOX` coordinates. Every command is
 * relative, so a preceding `M` command translates the whole path.
 */
export function getFacePaths(tile: Tile): FacePath[] {
  return Object.entries(FACES[formatTile(tile)]).map(([ink, d]) => ({
    d,
    fill: INK_COLORS[ink as Ink],
  }));
}

/** Returns the SVG elements of a face-up `tile`, in `TILE_VIEW_BOX` coordinates. */
export function createTileMarkup(tile: Tile): string {
  const body = TILE_BODY_LAYERS.map(
    ({ y, height, fill }) =>
      `<rect y="${y}" width="${TILE_VIEW_BOX.width}" height="${height}" rx="${TILE_CORNER_RADIUS}" fill="${fill}"/>`,
  );
  const face = getFacePaths(tile).map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`);
  return [...body, ...face].join('');
}
