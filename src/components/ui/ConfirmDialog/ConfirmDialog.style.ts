import { StyleSheet } from 'react-native';

import { colors, radii, shadows, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  dialog: {
    width: '86%',
    maxWidth: 420,
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: 1.5,
    borderColor: colors.cardBorder,
    backgroundColor: colors.sheet,
    boxShadow: shadows.overlay,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%', minHeight: 48 },
});
