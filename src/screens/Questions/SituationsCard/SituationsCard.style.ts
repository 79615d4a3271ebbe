import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: 6,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  rowText: { flex: 1 },
  switch: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  count: { minWidth: spacing.xxl },
});
