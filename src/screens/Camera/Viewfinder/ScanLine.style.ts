import { StyleSheet } from 'react-native';

import { colors, shadows } from '../../../styles/theme';

export default StyleSheet.create({
  line: {
    position: 'absolute',
    width: 3,
    backgroundColor: colors.accent,
    boxShadow: shadows.highlight,
  },
});
