import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  card: { backgroundColor: colors.transparent },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  waits: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
