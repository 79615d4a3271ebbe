import fc from 'fast-check';

import { calculatePhotoGeometry } from './photoGeometry';

it.each([
  {
    title: 'crops the top and bottom of a 4:3 photo in a wide view',
    photoSize: { width: 2592, height: 1944 },
    viewSize: { width: 844, height: 390 },
    expected: {
      scaledSize: { width: 1600, height: 1200 },
      cropRect: { x: 0, y: 230, width: 1600, height: 739 },
    },
  },
  {
    title: 'crops the sides of a 3:4 photo in a tall view',
    photoSize: { width: 1944, height: 2592 },
    viewSize: { width: 400, height: 800 },
    expected: {
      scaledSize: { width: 1200, height: 1600 },
      cropRect: { x: 200, y: 0, width: 800, height: 1600 },
    },
  },
  {
    title: 'applies the 1600 px limit to the visible area and not to the whole photo',
    photoSize: { width: 3840, height: 2160 },
    viewSize: { width: 1024, height: 768 },
    expected: {
      scaledSize: { width: 2133, height: 1200 },
      cropRect: { x: 266, y: 0, width: 1600, height: 1200 },
    },
  },
  {
    title: 'does not enlarge a small photo',
    photoSize: { width: 640, height: 480 },
    viewSize: { width: 800, height: 400 },
    expected: {
      scaledSize: { width: 640, height: 480 },
      cropRect: { x: 0, y: 80, width: 640, height: 320 },
    },
  },
])('$title', ({ photoSize, viewSize, expected }) => {
  expect(calculatePhotoGeometry(photoSize, viewSize)).toEqual(expected);
});

describe('for any photo and view', () => {
  const photoSide = fc.integer({ min: 480, max: 9000 });
  const viewSide = fc.double({ min: 200, max: 1400, noNaN: true });

  function assertForAllSizes(assertGeometry) {
    const property = fc.property(
      fc.record({ width: photoSide, height: photoSide }),
      fc.record({ width: viewSide, height: viewSide }),
      (photoSize, viewSize) => assertGeometry(calculatePhotoGeometry(photoSize, viewSize)),
    );
    fc.assert(property, { seed: 1, numRuns: 1000 });
  }

  it('keeps the crop inside the scaled photo', () => {
    assertForAllSizes(({ scaledSize, cropRect }) => {
      expect(Math.min(cropRect.x, cropRect.y)).toBeGreaterThanOrEqual(0);
      expect(cropRect.x + cropRect.width).toBeLessThanOrEqual(scaledSize.width);
      expect(cropRect.y + cropRect.height).toBeLessThanOrEqual(scaledSize.height);
    });
  });

  it('keeps both sides of the crop within 1600 px', () => {
    assertForAllSizes(({ cropRect }) => {
      expect(Math.max(cropRect.width, cropRect.height)).toBeLessThanOrEqual(1600);
    });
  });
});
