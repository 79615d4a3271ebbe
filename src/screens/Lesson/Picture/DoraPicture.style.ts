import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles/theme';
import { ROW_GAP } from './pictureLayout';

export default StyleSheet.create({
  pairs: { alignItems: 'center', gap: ROW_GAP },
  labels: { flexDirection: 'row', gap: spacing.sm },
});
