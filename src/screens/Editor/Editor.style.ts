import { StyleSheet } from 'react-native';

export default StyleSheet.create({
  panes: { flex: 1 },
  twoPanes: { flexDirection: 'row', justifyContent: 'center' },
  handPane: { flex: 1 },
});
