import { StyleSheet } from 'react-native';

import { shadows } from '../../../styles/theme';

export default StyleSheet.create({
  fan: { flexDirection: 'row', alignItems: 'flex-start' },
  tile: { boxShadow: shadows.card },
  left: { transform: [{ rotate: '-15deg' }] },
  center: { zIndex: 1 },
  right: { transform: [{ rotate: '15deg' }] },
});
