import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: spacing.xs },
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.sm,
  },
  pills: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
