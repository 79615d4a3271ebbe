import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles/theme';

export default StyleSheet.create({
  card: { alignItems: 'center', marginTop: spacing.xs, marginBottom: spacing.sm },
});
