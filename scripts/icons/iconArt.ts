import {
  createTileMarkup,
  getFacePaths,
  TILE_CORNER_RADIUS,
  TILE_VIEW_BOX,
} from '../../src/assets/tiles/tileArt';
import type { Tile } from '../../src/scoring/types';
import { colors, gradients } from '../../src/styles/theme';

/** Diameter of the circle around the origin that contains the logo, in tile view box units. */
const LOGO_DIAMETER = 148;
const SILHOUETTE_GAP = 3;

interface LogoTile {
  tile: Tile;
  transform: string;
}

/** In paint order. */
const LOGO_TILES: LogoTile[] = [
  { tile: { code: '1p', red: false }, transform: 'translate(-37 5) rotate(-16) scale(0.88)' },
  { tile: { code: '1s', red: false }, transform: 'translate(37 5) rotate(16) scale(0.88)' },
  { tile: { code: 'R', red: false }, transform: 'translate(0 -5) scale(1.04)' },
];

function drawTileRect(attributes: string): string {
  return `<rect width="${TILE_VIEW_BOX.width}" rx="${TILE_CORNER_RADIUS}" ${attributes}/>`;
}

function arrangeTiles(drawTile: (tile: Tile) => string): string {
  const centering = `translate(${-TILE_VIEW_BOX.width / 2} ${-TILE_VIEW_BOX.height / 2})`;
  return LOGO_TILES.map(
    ({ tile, transform }) => `<g transform="${transform} ${centering}">${drawTile(tile)}</g>`,
  ).join('');
}

function drawColorTile(tile: Tile): string {
  const shadow = drawTileRect(
    `y="3" height="${TILE_VIEW_BOX.height}" fill="${colors.panel}" opacity="0.7" filter="url(#blur)"`,
  );
  return shadow + createTileMarkup(tile);
}

function drawTileMask(tile: Tile): string {
  const body = drawTileRect(
    `height="${TILE_VIEW_BOX.height}" fill="white" stroke="black" stroke-width="${SILHOUETTE_GAP}"`,
  );
  const face = getFacePaths(tile).map(({ d }) => `<path d="${d}" fill="black"/>`);
  return [body, ...face].join('');
}

function fillCanvas(attributes: string): string {
  return `<rect x="-50%" y="-50%" width="100%" height="100%" ${attributes}/>`;
}

export function drawLogo(): string {
  return `
    <filter id="blur" x="-50%" y="-50%" width="200%" height="200%">
      <feGaussianBlur stdDeviation="3"/>
    </filter>
    ${arrangeTiles(drawColorTile)}`;
}

/** Android tints a themed icon by its alpha channel, so the faces are cut out of the tiles. */
export function drawLogoSilhouette(): string {
  return `
    <mask id="tiles">${arrangeTiles(drawTileMask)}</mask>
    ${fillCanvas('mask="url(#tiles)"')}`;
}

export function drawBackground(): string {
  const stops = gradients.screen.stops.map(
    ({ offset, color }) => `<stop offset="${offset}" stop-color="${color}"/>`,
  );
  return `
    <linearGradient id="screen" x2="0" y2="1">${stops.join('')}</linearGradient>
    <radialGradient id="glow">
      <stop offset="0.3" stop-color="${colors.glow}"/>
      <stop offset="1" stop-color="${colors.glow}" stop-opacity="0"/>
    </radialGradient>
    ${fillCanvas('fill="url(#screen)"')}
    <circle r="${LOGO_DIAMETER * 0.78}" fill="url(#glow)"/>`;
}

/** `logoRatio` is the logo's diameter divided by the side of the square image. */
export function createSvg(content: string, sidePixels: number, logoRatio: number): string {
  const side = LOGO_DIAMETER / logoRatio;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sidePixels}" height="${sidePixels}"
    viewBox="${-side / 2} ${-side / 2} ${side} ${side}">${content}</svg>`;
}
