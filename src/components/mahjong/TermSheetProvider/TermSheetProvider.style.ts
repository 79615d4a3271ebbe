import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles/theme';

export default StyleSheet.create({
  definition: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
