import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.launch, overflow: 'hidden' },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  limitedWidth: { maxWidth: sizes.maxContentWidth },
  footer: {
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
