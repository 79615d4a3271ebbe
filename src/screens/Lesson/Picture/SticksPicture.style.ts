import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  payments: { flexDirection: 'row' },
  payment: { flex: 1, alignItems: 'center', gap: 6 },
  stack: { alignItems: 'center', gap: 3 },
});
