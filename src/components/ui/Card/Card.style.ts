import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  card: { gap: spacing.sm, padding: sizes.cardPadding, borderRadius: radii.card, borderWidth: 1 },
});
