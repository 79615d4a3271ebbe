import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  headline: { paddingTop: 2 },
  pill: { alignSelf: 'center', marginBottom: spacing.sm },
  // The glow and the confetti stay behind the text above the score.
  score: { zIndex: -1, marginBottom: -spacing.md },
  situation: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  situationText: { flexShrink: 1, paddingVertical: 10 },
  changeAnswers: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
