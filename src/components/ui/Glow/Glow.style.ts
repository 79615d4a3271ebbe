import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  graphic: { flexShrink: 0 },
});
