import { StyleSheet } from 'react-native';

import { colors } from '../../../styles/theme';

export default StyleSheet.create({
  slot: { alignItems: 'center', justifyContent: 'center', borderStyle: 'dashed' },
  active: { borderWidth: 2.5, borderColor: colors.accent, backgroundColor: colors.accentTint },
  inactive: { borderWidth: 1.5, borderColor: colors.slotBorder },
  placeholder: { backgroundColor: colors.track },
});
