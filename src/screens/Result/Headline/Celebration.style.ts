import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  particle: {
    position: 'absolute',
    top: '45%',
    left: '49%',
    width: 10,
    height: 5,
    borderRadius: 2,
  },
});
