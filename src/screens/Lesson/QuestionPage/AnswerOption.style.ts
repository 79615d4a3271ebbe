import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  option: {
    flex: 1,
    minHeight: 80,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.controlBorder,
    backgroundColor: colors.control,
  },
  correct: { borderColor: colors.valid, backgroundColor: colors.validTint },
  incorrect: { borderColor: colors.invalid, backgroundColor: colors.invalidTint },
});
