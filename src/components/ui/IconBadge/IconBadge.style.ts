import { StyleSheet } from 'react-native';

import { colors, radii } from '../../../styles/theme';

export default StyleSheet.create({
  badge: {
    width: 58,
    height: 58,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
});
