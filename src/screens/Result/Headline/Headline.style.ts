import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../../styles/theme';

export default StyleSheet.create({
  headline: { paddingTop: 2 },
  pill: { alignSelf: 'center', marginBottom: spacing.sm },
  score: { marginBottom: -spacing.md },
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
