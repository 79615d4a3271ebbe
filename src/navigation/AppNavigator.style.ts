import { StyleSheet } from 'react-native';

import { colors } from '../styles/theme';

export default StyleSheet.create({
  screens: { flex: 1 },
  banner: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.panel },
  hidden: { display: 'none' },
});
