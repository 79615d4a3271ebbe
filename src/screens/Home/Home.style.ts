import { StyleSheet } from 'react-native';

import { radii, shadows, sizes, spacing } from '../../styles/theme';

export default StyleSheet.create({
  content: { gap: 0, paddingTop: spacing.sm, paddingBottom: sizes.screenPadding },
  statusRow: {
    minHeight: 32,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  body: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.md },
  twoColumnContent: { paddingTop: spacing.xs, paddingBottom: spacing.xs },
  twoColumnStatusRow: {
    position: 'absolute',
    bottom: spacing.sm,
    left: 0,
    width: '50%',
    justifyContent: 'center',
  },
  twoColumnBody: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xxl },
  // The padding leaves room for two lines of the status row.
  brandColumn: { flex: 1, paddingBottom: 80 },
  menuColumn: { flex: 1 },
  brand: { alignItems: 'center' },
  name: { marginTop: spacing.sm, fontSize: 44, lineHeight: 52 },
  compactName: { marginTop: spacing.xs, fontSize: 34, lineHeight: 40 },
  menu: { width: '94%', maxWidth: 440, alignSelf: 'center', gap: 14 },
  compactMenu: { gap: spacing.sm },
  menuItem: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  compactMenuItem: { minHeight: 50 },
  mainMenuItem: { minHeight: 74, boxShadow: shadows.action },
  compactMainMenuItem: { minHeight: 60 },
  menuLabel: { fontSize: 18, lineHeight: 25 },
});
