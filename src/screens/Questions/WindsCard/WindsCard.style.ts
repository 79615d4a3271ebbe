import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles/theme';

export default StyleSheet.create({
  seats: { gap: spacing.sm, paddingBottom: spacing.xs },
  note: { flex: 1 },
});
