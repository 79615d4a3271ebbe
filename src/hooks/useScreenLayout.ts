import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '../styles/theme';

const COMPACT_HEIGHT_LIMIT = 700;
const CARD_BORDER_WIDTH = 1;

interface ScreenLayout {
  /** The width between the side paddings of a Screen. */
  contentWidth: number;
  /** The width inside a Card that is `contentWidth` wide. */
  cardContentWidth: number;
  /** True on short phones, and on any phone in landscape. */
  isCompactHeight: boolean;
  isLandscape: boolean;
}

export function useScreenLayout(): ScreenLayout {
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const contentWidth =
    Math.min(width - left - right, sizes.maxContentWidth) - 2 * sizes.screenPadding;

  return {
    contentWidth,
    cardContentWidth: contentWidth - 2 * (sizes.cardPadding + CARD_BORDER_WIDTH),
    isCompactHeight: height < COMPACT_HEIGHT_LIMIT,
    isLandscape: width > height,
  };
}
