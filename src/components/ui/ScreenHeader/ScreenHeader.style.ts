import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  side: { flex: 1, minWidth: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  actions: { minWidth: 2 * sizes.touchTarget, justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
