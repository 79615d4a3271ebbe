import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles/theme';
import { GROUP_GAP, ROW_GAP } from './pictureLayout';

export default StyleSheet.create({
  groups: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: GROUP_GAP,
    rowGap: ROW_GAP,
  },
  group: { alignItems: 'center', gap: spacing.xs },
  label: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
