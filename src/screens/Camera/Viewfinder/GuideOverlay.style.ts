import { StyleSheet, type ViewStyle } from 'react-native';

import { spacing } from '../../../styles/theme';
import type { CameraLayout } from '../cameraLayout';

/** The area below the hand zone and the draw zone. */
export function getFooterPosition({ handZone, drawZone }: CameraLayout): ViewStyle {
  return {
    position: 'absolute',
    top: handZone.y + handZone.height + spacing.md,
    left: handZone.x,
    width: drawZone.x + drawZone.width - handZone.x,
  };
}

export default StyleSheet.create({
  footer: { alignItems: 'center' },
});
