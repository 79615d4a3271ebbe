import { StyleSheet } from 'react-native';

import { colors } from '../../../styles/theme';

export default StyleSheet.create({
  card: { justifyContent: 'center', backgroundColor: colors.track },
});
