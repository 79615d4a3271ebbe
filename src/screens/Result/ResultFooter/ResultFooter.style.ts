import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles/theme';

export default StyleSheet.create({
  main: { flex: 1, paddingHorizontal: spacing.xs },
  save: { minWidth: 70, paddingHorizontal: spacing.sm },
  edit: { minWidth: 94, paddingHorizontal: spacing.sm },
});
