import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  card: { gap: 10, backgroundColor: colors.card },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
