import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  selected: { borderColor: colors.accent },
  content: { flex: 1, gap: 2, paddingVertical: spacing.md, paddingLeft: sizes.cardPadding },
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  replacement: { marginTop: 6 },
});
