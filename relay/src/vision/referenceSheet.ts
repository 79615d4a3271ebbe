import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';
import { createTileMarkup, TILE_VIEW_BOX } from '../../../src/assets/tiles/tileArt';
import { formatTile } from '../../../src/scoring/notation';
import { TILE_ROWS } from '../../../src/scoring/tileRows';
import type { Tile } from '../../../src/scoring/types';

const TILE_WIDTH = 90;
const CELL = { width: 104, height: 192, padding: 7, labelTop: 142 };
const BACKGROUND_COLOR = '#C4CCD0';
// SVG text needs a system font, which a server may lack, so labels use the app's font file.
const LABEL_FONT = {
  font: 'Nunito ExtraBold 30',
  fontfile: path.join(__dirname, '../../../src/assets/fonts/Nunito-ExtraBold.ttf'),
};

export function renderTileSvg(tile: Tile, widthPixels: number): Buffer {
  const { width, height } = TILE_VIEW_BOX;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
      width="${widthPixels}" height="${(widthPixels * height) / width}">
      ${createTileMarkup(tile)}
    </svg>`,
  );
}

async function renderCell(tile: Tile, left: number, top: number): Promise<OverlayOptions[]> {
  const label = await sharp({ text: { text: formatTile(tile), rgba: true, ...LABEL_FONT } })
    .png()
    .toBuffer({ resolveWithObject: true });
  const labelLeft = left + Math.round((CELL.width - label.info.width) / 2);
  return [
    { input: renderTileSvg(tile, TILE_WIDTH), left: left + CELL.padding, top: top + CELL.padding },
    { input: label.data, left: labelLeft, top: top + CELL.labelTop },
  ];
}

/** Returns a PNG of every tile face with its code below it. */
export async function renderReferenceSheet(): Promise<Buffer> {
  const cells = await Promise.all(
    TILE_ROWS.flatMap((row, rowIndex) =>
      row.map((tile, columnIndex) =>
        renderCell(tile, columnIndex * CELL.width, rowIndex * CELL.height),
      ),
    ),
  );
  const width = TILE_ROWS[0].length * CELL.width;
  const height = TILE_ROWS.length * CELL.height;
  return sharp({ create: { width, height, channels: 3, background: BACKGROUND_COLOR } })
    .composite(cells.flat())
    .png({ palette: true, effort: 1 })
    .toBuffer();
}
