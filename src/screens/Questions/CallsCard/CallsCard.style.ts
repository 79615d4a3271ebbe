import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  sets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
    paddingVertical: 2,
  },
  set: { width: '48.8%', minHeight: sizes.button, paddingHorizontal: spacing.xs },
  confirmation: { minHeight: sizes.button },
  confirmationLabel: { flexShrink: 1 },
});
