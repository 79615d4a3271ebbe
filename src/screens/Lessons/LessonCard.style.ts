import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';

export default StyleSheet.create({
  card: { minHeight: 100, paddingRight: spacing.md },
  emblem: { marginRight: 2, transform: [{ rotate: '-6deg' }] },
  text: { flex: 1, gap: 2 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
