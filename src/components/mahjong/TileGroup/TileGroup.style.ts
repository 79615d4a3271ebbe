import { StyleSheet } from 'react-native';

import { TILE_GAP } from './tileGroupLayout';

export default StyleSheet.create({
  group: { flexDirection: 'row', alignItems: 'flex-end', gap: TILE_GAP },
});
