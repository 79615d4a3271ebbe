import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles/theme';
import { SET_GAP } from './handLayout';

export default StyleSheet.create({
  hand: { gap: spacing.sm, alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SET_GAP },
});
