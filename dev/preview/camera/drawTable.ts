import {
  getFacePaths,
  TILE_BODY_LAYERS,
  TILE_COLORS,
  TILE_CORNER_RADIUS,
  TILE_VIEW_BOX,
} from '../../../src/assets/tiles/tileArt';
import {
  getSlotLeft,
  GUIDE_SLOT_COUNT,
  type CameraLayout,
} from '../../../src/screens/Camera/cameraLayout';
import type { TableTile } from '../../fakes/readings';

const FELT_COLORS = { center: '#23794F', torchCenter: '#45B27C', edge: '#0F4029' };
const TILE_WIDTH_RATIO = 0.96;
const WINNING_TILE_ANGLE = 0.07;

type CanvasContext = CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

export interface TableScene {
  tiles: TableTile[];
  layout: CameraLayout;
  isTorchOn: boolean;
}

interface TilePlacement {
  centerX: number;
  centerY: number;
  width: number;
  angle: number;
}

function drawFelt(context: CanvasContext, layout: CameraLayout, isTorchOn: boolean): void {
  const { width, height } = layout.previewSize;
  const [x, y] = [width / 2, height / 2];
  const gradient = context.createRadialGradient(x, y, 0, x, y, Math.hypot(x, y));
  gradient.addColorStop(0, isTorchOn ? FELT_COLORS.torchCenter : FELT_COLORS.center);
  gradient.addColorStop(1, FELT_COLORS.edge);
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);
}

function drawTile(
  context: CanvasContext,
  { tile, isFaceDown }: TableTile,
  { centerX, centerY, width, angle }: TilePlacement,
): void {
  const scale = (width * TILE_WIDTH_RATIO) / TILE_VIEW_BOX.width;
  context.save();
  context.translate(centerX, centerY);
  context.rotate(angle);
  context.scale(scale, scale);
  context.translate(-TILE_VIEW_BOX.width / 2, -TILE_VIEW_BOX.height / 2);
  for (const { y, height, fill } of TILE_BODY_LAYERS) {
    context.fillStyle = isFaceDown && fill === TILE_COLORS.face ? TILE_COLORS.backHighlight : fill;
    context.beginPath();
    context.roundRect(0, y, TILE_VIEW_BOX.width, height, TILE_CORNER_RADIUS);
    context.fill();
  }
  for (const { d, fill } of isFaceDown ? [] : getFacePaths(tile)) {
    context.fillStyle = fill;
    context.fill(new Path2D(d));
  }
  context.restore();
}

/** A row of more than 14 tiles is drawn smaller, as if the phone were held further away. */
function calculatePlacements(tiles: TableTile[], layout: CameraLayout): TilePlacement[] {
  const rowTileCount = tiles.filter(({ zone }) => zone === 'hand').length;
  const width = layout.slotWidth * Math.min(1, GUIDE_SLOT_COUNT / rowTileCount);

  return tiles.map(({ zone }, index) => {
    const rect = layout[`${zone}Zone`];
    const centerY = rect.y + rect.height / 2;
    return zone === 'hand'
      ? { centerX: getSlotLeft(layout, 0) + (index + 0.5) * width, centerY, width, angle: 0 }
      : { centerX: rect.x + rect.width / 2, centerY, width, angle: WINNING_TILE_ANGLE };
  });
}

/** Draws `tiles` on green felt, lined up with the guide, over the whole canvas. */
export function drawTable(context: CanvasContext, { tiles, layout, isTorchOn }: TableScene): void {
  const scale = context.canvas.width / layout.previewSize.width;
  context.setTransform(scale, 0, 0, scale, 0, 0);
  drawFelt(context, layout, isTorchOn);
  calculatePlacements(tiles, layout).forEach((placement, index) =>
    drawTile(context, tiles[index], placement),
  );
}
