import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  payments: { flexDirection: 'row', alignItems: 'flex-end' },
  payment: { flex: 1, alignItems: 'center' },
  yakuList: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  yaku: { flexDirection: 'row', alignItems: 'baseline', gap: 5 },
});
