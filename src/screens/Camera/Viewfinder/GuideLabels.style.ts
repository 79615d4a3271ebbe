import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  label: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.button,
    backgroundColor: colors.cameraScrim,
  },
  discardArea: { position: 'absolute', flexDirection: 'row', alignItems: 'center' },
  // When the labels need two lines, the draw label takes the line next to its zone.
  footer: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  drawLabel: { marginLeft: 'auto' },
  rotationHint: { position: 'absolute', bottom: spacing.lg, maxWidth: '92%', alignSelf: 'center' },
});
