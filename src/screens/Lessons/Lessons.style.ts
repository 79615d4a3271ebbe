import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../styles/theme';

export default StyleSheet.create({
  summary: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  progressLabel: { marginRight: spacing.sm },
  segment: { flex: 1, height: 8, borderRadius: radii.pill, backgroundColor: colors.cardBorder },
  completedSegment: { backgroundColor: colors.accent },
});
