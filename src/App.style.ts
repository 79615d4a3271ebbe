import { StyleSheet } from 'react-native';

import { colors } from './styles/theme';

export default StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.launch },
});
