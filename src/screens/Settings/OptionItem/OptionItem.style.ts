import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../../styles/theme';

const ICON_BOX_SIZE = 36;

export default StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  iconBox: {
    width: ICON_BOX_SIZE,
    height: ICON_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.control,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  description: { marginLeft: ICON_BOX_SIZE + spacing.md, marginBottom: spacing.xs },
  control: { marginVertical: 6 },
});
