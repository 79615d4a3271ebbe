import type { EdgeInsets, Rect } from 'react-native-safe-area-context';

import { sizes } from '../../styles/theme';

export const GUIDE_SLOT_COUNT = 14;
/** The width of the control bar in landscape and its height in portrait, without the inset. */
export const CONTROL_BAR_SIZE = 104;

// Lengths in slot widths.
const ROW_WIDTH = GUIDE_SLOT_COUNT + 0.5;
const ZONE_GAP = 0.3;
const ZONE_WIDTH = 1.7;
const ZONE_HEIGHT = 2.2;

type Size = Pick<Rect, 'width' | 'height'>;

/** In dp from the top left corner of the preview. The photo shows exactly `previewSize`. */
export interface CameraLayout {
  isLandscape: boolean;
  previewSize: Size;
  slotWidth: number;
  handZone: Rect;
  drawZone: Rect;
  discardZone: Rect;
}

export function calculateCameraLayout(windowSize: Size, insets: EdgeInsets): CameraLayout {
  const { width, height } = windowSize;
  const isLandscape = width > height;
  const previewSize = isLandscape
    ? { width: width - CONTROL_BAR_SIZE - insets.right, height }
    : { width, height: height - CONTROL_BAR_SIZE - insets.bottom };

  const left = insets.left + sizes.screenPadding;
  const right = Math.min(previewSize.width, width - insets.right) - sizes.screenPadding;
  const slotWidth = (right - left) / (ROW_WIDTH + ZONE_GAP + ZONE_WIDTH);
  const zoneSize = { width: ZONE_WIDTH * slotWidth, height: ZONE_HEIGHT * slotWidth };
  const rowTop = (previewSize.height - slotWidth) / 2;
  const handZone = { ...zoneSize, x: left, y: rowTop, width: ROW_WIDTH * slotWidth };

  return {
    isLandscape,
    previewSize,
    slotWidth,
    handZone,
    drawZone: { ...zoneSize, x: right - zoneSize.width, y: rowTop },
    discardZone: {
      ...zoneSize,
      x: left + (handZone.width - zoneSize.width) / 2,
      y: rowTop - (ZONE_GAP + ZONE_HEIGHT) * slotWidth,
    },
  };
}

/** Returns the left edge of the slot at `slotIndex`. */
export function getSlotLeft({ handZone, slotWidth }: CameraLayout, slotIndex: number): number {
  return handZone.x + ((ROW_WIDTH - GUIDE_SLOT_COUNT) / 2 + slotIndex) * slotWidth;
}
