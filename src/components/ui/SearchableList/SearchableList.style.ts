import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  container: { flex: 1 },
  searchBar: {
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  listContent: { paddingHorizontal: sizes.screenPadding, paddingBottom: spacing.md },
});
