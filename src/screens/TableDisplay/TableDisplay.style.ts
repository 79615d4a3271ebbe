import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../styles/theme';

export default StyleSheet.create({
  closeArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  cornerButton: { position: 'absolute', top: spacing.md, backgroundColor: colors.control },
  closeButton: { left: spacing.md },
  rotateButton: { right: spacing.md },
});
