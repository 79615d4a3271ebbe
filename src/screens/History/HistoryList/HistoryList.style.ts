import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: sizes.screenPadding },
  dayHeader: { paddingTop: 6, paddingBottom: spacing.sm },
  // The height lets the last entry scroll clear of the Undo toast.
  footer: { minHeight: 128, alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
