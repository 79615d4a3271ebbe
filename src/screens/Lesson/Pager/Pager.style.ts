import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  pager: { flex: 1 },
  scrollContent: { paddingHorizontal: 0, paddingBottom: spacing.xs },
  viewport: { flexGrow: 1, overflow: 'hidden' },
  track: { flexGrow: 1 },
  page: { paddingHorizontal: sizes.screenPadding },
  // Out of the layout flow, so that only the current page sets the scrollable height.
  adjacentPage: { position: 'absolute', top: 0 },
});
