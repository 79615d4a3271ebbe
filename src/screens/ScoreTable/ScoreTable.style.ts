import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../styles/theme';

export default StyleSheet.create({
  tabs: { paddingHorizontal: sizes.screenPadding, paddingBottom: spacing.sm },
  rulePills: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
  section: { gap: spacing.sm },
  expandedSection: { gap: spacing.sm, marginBottom: spacing.md },
  highFuHeading: { marginTop: spacing.lg },
});
