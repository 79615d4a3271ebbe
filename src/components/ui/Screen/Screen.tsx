import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Gradient from '../Gradient/Gradient';
import styles from './Screen.style';

interface ScreenProps {
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Removes the width limit that keeps content readable on a tablet. */
  isFullWidth?: boolean;
}

/** The shell of a screen. It omits the bottom inset, which the banner below the navigator applies. */
export default function Screen({
  children,
  footer,
  isFullWidth = false,
}: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <Gradient name="screen" />
      <View style={[styles.column, !isFullWidth && styles.limitedWidth]}>
        {children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );
}
