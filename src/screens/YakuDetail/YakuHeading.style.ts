import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';

export default StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
  plainName: { marginBottom: spacing.sm },
});
