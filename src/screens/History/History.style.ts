import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../styles/theme';

export default StyleSheet.create({
  clearButton: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
