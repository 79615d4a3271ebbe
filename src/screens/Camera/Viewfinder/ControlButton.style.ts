import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  button: { minWidth: 64, alignItems: 'center', gap: spacing.xs },
  disc: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.control },
  highlightedDisc: { backgroundColor: colors.accent },
});
