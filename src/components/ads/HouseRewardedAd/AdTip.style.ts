import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles/theme';

export default StyleSheet.create({
  example: { alignSelf: 'stretch' },
  tiles: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
