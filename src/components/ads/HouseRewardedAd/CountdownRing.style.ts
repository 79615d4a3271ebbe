import { StyleSheet } from 'react-native';

export const RING_SIZE = 44;

export default StyleSheet.create({
  countdown: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
});
