import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles/theme';

export default StyleSheet.create({
  example: { gap: spacing.md },
  situation: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  winTile: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingRight: spacing.xs },
});
