import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  // The value takes nearly all the width that the label leaves, so large text wraps it first.
  value: { flex: 10, flexDirection: 'row', alignItems: 'center' },
  valueText: { flex: 1, textAlign: 'right' },
  options: { gap: spacing.sm },
  option: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
  },
  optionLabel: { flex: 1 },
});
