import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  banner: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    minHeight: 50,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: sizes.screenPadding,
  },
  text: { flex: 1 },
  adLabel: {
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: spacing.sm,
    borderWidth: 1,
    borderColor: colors.slotBorder,
  },
});
