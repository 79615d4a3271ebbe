import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../../../styles/theme';

export const KEY_PADDING = 1.5;

export default StyleSheet.create({
  palette: { alignSelf: 'center' },
  row: { flexDirection: 'row' },
  key: {
    width: '10%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: KEY_PADDING,
  },
  mutedFace: { opacity: 0.66 },
  disabledFace: { opacity: 0.25 },
  removeKey: { flex: 1, padding: KEY_PADDING },
  removeFace: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.control,
  },
});
