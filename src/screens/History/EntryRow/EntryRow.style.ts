import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../styles/theme';

export const DELETE_ACTION_WIDTH = 92;
const ROW_GAP = 10;

export default StyleSheet.create({
  // The card slides over the list's padding to the edge of the screen.
  row: { marginBottom: ROW_GAP, overflow: 'visible' },
  deleteAction: { width: DELETE_ACTION_WIDTH, paddingLeft: ROW_GAP },
  deleteReveal: { flex: 1 },
  deleteButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.destructive,
  },
  card: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  flexibleText: { flex: 1 },
});
