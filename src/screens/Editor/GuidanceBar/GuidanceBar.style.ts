import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../../styles/theme';

export const NOTICE_TILE_WIDTH = 22;

export default StyleSheet.create({
  bar: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: sizes.screenPadding,
    paddingVertical: 5,
  },
  compactBar: { minHeight: 42, paddingVertical: 3 },
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  hintText: { flexShrink: 1 },
  notice: { gap: spacing.xs, paddingVertical: 6 },
  compactNotice: { gap: 2, paddingVertical: 5 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  noticeText: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  action: { flexGrow: 1, paddingHorizontal: spacing.xs },
  switchRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
  },
});
