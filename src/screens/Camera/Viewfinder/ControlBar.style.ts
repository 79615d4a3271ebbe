import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  bar: { alignItems: 'center', backgroundColor: colors.panel },
  horizontal: { flexDirection: 'row' },
  side: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  shutterRing: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.text,
  },
  shutterDisc: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.text },
  disabledRing: { borderColor: colors.controlBorder },
  disabledDisc: { backgroundColor: colors.controlBorder },
});
