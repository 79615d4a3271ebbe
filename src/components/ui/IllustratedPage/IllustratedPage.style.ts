import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles/theme';

const MAX_COLUMN_WIDTH = 340;

export default StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
  landscapePage: { flexDirection: 'row' },
  portraitColumn: { width: '100%', maxWidth: MAX_COLUMN_WIDTH },
  landscapeColumn: { flex: 1, maxWidth: MAX_COLUMN_WIDTH },
  illustration: { alignItems: 'center', gap: spacing.md },
  text: { gap: spacing.sm },
  title: { fontSize: 24, lineHeight: 31 },
  actions: { gap: spacing.md, marginTop: spacing.md },
});
