import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  footer: { gap: spacing.md },
  dots: { flexDirection: 'row', alignSelf: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.controlBorder },
  reachedDot: { backgroundColor: colors.accent },
  currentDot: { width: 24 },
  buttons: { flexDirection: 'row', gap: 10 },
  previousButton: { minWidth: 96 },
  actionButton: { flex: 1 },
});
