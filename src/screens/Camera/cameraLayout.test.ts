import { calculateCameraLayout } from './cameraLayout';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

it('leaves the control bar and the right inset out of a landscape preview', () => {
  const layout = calculateCameraLayout({ width: 844, height: 390 }, { ...NO_INSETS, right: 47 });

  expect(layout.previewSize).toEqual({ width: 693, height: 390 });
});

describe.each([
  [844, 390, { left: 47, right: 47, bottom: 21 }],
  [640, 360, {}],
  [360, 640, { top: 24 }],
  [1180, 820, { bottom: 20 }],
])('at %i × %i', (width, height, deviceInsets) => {
  const insets = { ...NO_INSETS, ...deviceInsets };
  const layout = calculateCameraLayout({ width, height }, insets);

  it.each(['handZone', 'drawZone', 'discardZone'])(
    'keeps %s in the safe part of the photo',
    name => {
      const zone = layout[name];

      expect(zone.x).toBeGreaterThan(insets.left);
      expect(zone.y).toBeGreaterThan(insets.top);
      expect(zone.x + zone.width).toBeLessThan(layout.previewSize.width);
      expect(zone.y + zone.height).toBeLessThan(layout.previewSize.height);
    },
  );
});
