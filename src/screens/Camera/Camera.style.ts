import { StyleSheet } from 'react-native';

import { colors } from '../../styles/theme';

export default StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.cameraBackground },
});
