import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';

export default StyleSheet.create({
  section: { flexGrow: 1, maxHeight: 220 },
  card: { flexGrow: 1, paddingRight: spacing.xl },
  text: { flex: 1 },
  title: { fontSize: 20, lineHeight: 27 },
  summary: { fontSize: 14, lineHeight: 20 },
  badge: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.sm },
});
