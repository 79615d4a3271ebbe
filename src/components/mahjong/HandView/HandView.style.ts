import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles/theme';

export default StyleSheet.create({
  hand: { gap: spacing.sm, alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
});
