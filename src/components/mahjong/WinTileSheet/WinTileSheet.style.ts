import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles/theme';

export default StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
