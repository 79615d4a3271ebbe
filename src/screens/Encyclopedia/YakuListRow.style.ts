import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../styles/theme';

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.sm,
    paddingRight: sizes.cardPadding,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  emblem: { width: 77, height: 52, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  // Stays right-aligned when large text wraps it onto its own line.
  detail: { marginLeft: 'auto' },
});
