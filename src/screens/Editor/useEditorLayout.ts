import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenLayout } from '../../hooks/useScreenLayout';
import { sizes } from '../../styles/theme';

const MIN_PANE_WIDTH = 280;

interface EditorLayout {
  /** Whether the palette is beside the hand instead of below it. */
  hasTwoPanes: boolean;
  paneWidth: number;
  /** The width inside a Card of the hand's pane. */
  cardContentWidth: number;
}

export function useEditorLayout(): EditorLayout {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const { contentWidth, cardContentWidth, isLandscape } = useScreenLayout();
  const columnWidth = contentWidth + 2 * sizes.screenPadding;
  const halfWidth = (width - left - right) / 2;
  const hasTwoPanes = isLandscape && halfWidth >= MIN_PANE_WIDTH;
  const paneWidth = hasTwoPanes ? Math.min(halfWidth, columnWidth) : columnWidth;

  return { hasTwoPanes, paneWidth, cardContentWidth: cardContentWidth - (columnWidth - paneWidth) };
}
