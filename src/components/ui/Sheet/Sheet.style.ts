import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.cardBorder,
    backgroundColor: colors.sheet,
    boxShadow: shadows.overlay,
  },
  handleArea: { height: 30, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 44, height: 5, borderRadius: radii.pill, backgroundColor: colors.controlBorder },
  content: { gap: spacing.md, paddingHorizontal: sizes.screenPadding },
});
