import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../styles/theme';
import { CARD_GAP, CARD_PADDING } from './tableLayout';

export default StyleSheet.create({
  // Keeps the glow behind the heading.
  total: { zIndex: -1 },
  cards: { gap: CARD_GAP, marginVertical: CARD_GAP },
  landscapeCards: { flexDirection: 'row', marginVertical: spacing.sm },
  card: { gap: 0, padding: CARD_PADDING, borderRadius: radii.sheet },
  landscapeCard: { flex: 1 },
});
