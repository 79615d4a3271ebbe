import { MAX_PHOTO_SIDE_PIXELS } from '../../../protocol/scan';

export interface Size {
  width: number;
  height: number;
}

interface PhotoGeometry {
  /** Size to which the whole photo is scaled before it is cropped. */
  scaledSize: Size;
  /** The visible area, in pixels of the scaled photo. */
  cropRect: Size & { x: number; y: number };
}

function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/**
 * Finds the centred area of an upright photo that a cover-fit view of `viewSize` shows, scaled down
 * so that its longer side is at most MAX_PHOTO_SIDE_PIXELS.
 */
export function calculatePhotoGeometry(photoSize: Size, viewSize: Size): PhotoGeometry {
  const viewAspectRatio = viewSize.width / viewSize.height;
  const visibleSize = {
    width: Math.min(photoSize.width, photoSize.height * viewAspectRatio),
    height: Math.min(photoSize.height, photoSize.width / viewAspectRatio),
  };
  const scale = Math.min(
    1,
    MAX_PHOTO_SIDE_PIXELS / Math.max(visibleSize.width, visibleSize.height),
  );
  const scaledSize = scaleSize(photoSize, scale);
  const cropSize = scaleSize(visibleSize, scale);
  return {
    scaledSize,
    cropRect: {
      x: Math.floor((scaledSize.width - cropSize.width) / 2),
      y: Math.floor((scaledSize.height - cropSize.height) / 2),
      ...cropSize,
    },
  };
}
