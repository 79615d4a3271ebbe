import { StyleSheet } from 'react-native';

import { colors } from '../../../styles/theme';

export default StyleSheet.create({
  link: {
    color: colors.termLink,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.accent,
  },
});
