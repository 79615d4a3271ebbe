import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles/theme';

export default StyleSheet.create({
  main: { flex: 1, paddingHorizontal: spacing.sm },
  secondary: { minWidth: 70 },
});
