import { useEffect, useMemo } from 'react';
import {
  Animated,
  PanResponder,
  useAnimatedValue,
  type GestureResponderHandlers,
} from 'react-native';

const CLOSE_DISTANCE = 90;
const CLOSE_VELOCITY = 1.2;

interface DragToClose {
  dragOffset: Animated.Value;
  panHandlers: GestureResponderHandlers;
}

export function useDragToClose(isVisible: boolean, onClose: () => void): DragToClose {
  const dragOffset = useAnimatedValue(0);

  useEffect(() => {
    if (isVisible) {
      dragOffset.setValue(0);
    }
  }, [isVisible, dragOffset]);

  const { panHandlers } = useMemo(() => {
    const resetOffset = (): void =>
      Animated.spring(dragOffset, { toValue: 0, bounciness: 0, useNativeDriver: true }).start();
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dy }) => dragOffset.setValue(Math.max(0, dy)),
      onPanResponderRelease: (_event, { dy, vy }) =>
        dy > CLOSE_DISTANCE || vy > CLOSE_VELOCITY ? onClose() : resetOffset(),
      onPanResponderTerminate: resetOffset,
    });
  }, [dragOffset, onClose]);

  return { dragOffset, panHandlers };
}
