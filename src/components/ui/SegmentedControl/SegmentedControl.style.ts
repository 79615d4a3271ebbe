import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.button, backgroundColor: colors.track },
  segment: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
  },
  indicator: { position: 'absolute', top: 0, bottom: 0, padding: spacing.xs },
  indicatorFill: { flex: 1 },
  indicatorBorder: {
    flex: 1,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.selectedBorder,
  },
});
