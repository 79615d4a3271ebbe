import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  stack: { gap: 3, transform: [{ rotate: '-12deg' }] },
});
