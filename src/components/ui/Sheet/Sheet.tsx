import type { ReactElement, ReactNode } from 'react';
import { Animated, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../styles/theme';
import Overlay, { type OverlayControlProps } from '../Overlay/Overlay';
import styles from './Sheet.style';
import { useDragToClose } from './useDragToClose';

interface SheetProps extends OverlayControlProps {
  /** Rendered until the sheet has slid out, so keep their data while `isVisible` is false. */
  children: ReactNode;
}

export default function Sheet({ children, ...overlayProps }: SheetProps): ReactElement {
  const { height } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { dragOffset, panHandlers } = useDragToClose(overlayProps.isVisible, overlayProps.onClose);

  function renderContent(progress: Animated.Value): ReactNode {
    const slideOffset = progress.interpolate({ inputRange: [0, 1], outputRange: [height, 0] });
    const transform = [{ translateY: Animated.add(slideOffset, dragOffset) }];
    return (
      <View
        style={[
          styles.container,
          { paddingTop: top + spacing.md, paddingLeft: left, paddingRight: right },
        ]}
      >
        <Animated.View style={[styles.sheet, { transform }]}>
          <View style={styles.handleArea} {...panHandlers}>
            <View style={styles.handle} />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    );
  }

  return <Overlay {...overlayProps} renderContent={renderContent} />;
}
