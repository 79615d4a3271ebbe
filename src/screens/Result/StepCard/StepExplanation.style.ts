import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles/theme';

export default StyleSheet.create({
  paragraph: { marginBottom: spacing.md },
  indicators: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    rowGap: spacing.sm,
    marginBottom: spacing.md,
  },
  link: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
