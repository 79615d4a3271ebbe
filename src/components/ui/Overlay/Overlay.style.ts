import { StyleSheet } from 'react-native';

import { colors } from '../../../styles/theme';

export default StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
});
