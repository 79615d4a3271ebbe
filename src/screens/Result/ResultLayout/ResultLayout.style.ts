import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  content: { gap: 0, paddingTop: 0 },
  hand: { marginHorizontal: -sizes.screenPadding, paddingTop: 6, paddingBottom: spacing.md },
  pinnedHand: {
    borderBottomLeftRadius: radii.button,
    borderBottomRightRadius: radii.button,
    backgroundColor: colors.sheet,
    boxShadow: shadows.card,
  },
  body: { gap: spacing.md },
  footer: { flexDirection: 'row', gap: spacing.sm },
});
