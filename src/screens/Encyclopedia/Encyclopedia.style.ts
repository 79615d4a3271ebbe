import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';

export default StyleSheet.create({
  groupHeading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  resultHeading: { paddingBottom: spacing.sm },
});
