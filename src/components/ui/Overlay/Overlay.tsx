import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Animated,
  Easing,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  useAnimatedValue,
  View,
  type ModalProps,
} from 'react-native';

import { useReducedMotion } from '../../../hooks/useReducedMotion';
import styles from './Overlay.style';

const OPEN_DURATION_MS = 280;
const CLOSE_DURATION_MS = 190;
const SUPPORTED_ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

export interface OverlayControlProps {
  isVisible: boolean;
  /** Called for a backdrop tap, Android's back button and the screen reader's escape gesture. */
  onClose(): void;
  /** Called once the modal is gone. iOS cannot present a sibling modal any earlier. */
  onDismissed?(): void;
}

interface OverlayProps extends OverlayControlProps {
  /** `progress` runs from 0 (hidden) to 1 (open). */
  renderContent(progress: Animated.Value): ReactNode;
}

/** The modal and backdrop under Sheet and ConfirmDialog. It stays presented while it animates out. */
export default function Overlay({
  isVisible,
  onClose,
  onDismissed,
  renderContent,
}: OverlayProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useAnimatedValue(0);
  const isFullyOpenRef = useRef(false);
  const [isPresented, setIsPresented] = useState(isVisible);
  if (isVisible && !isPresented) {
    setIsPresented(true);
  }

  const dismissModal = useEffectEvent(() => {
    setIsPresented(false);
    // Only iOS dismisses asynchronously and reports it through Modal's onDismiss.
    if (Platform.OS !== 'ios') {
      onDismissed?.();
    }
  });

  useEffect(() => {
    if (!isPresented) {
      return;
    }
    const duration = isVisible ? OPEN_DURATION_MS : CLOSE_DURATION_MS;
    const animation = Animated.timing(progress, {
      toValue: isVisible ? 1 : 0,
      duration: isMotionReduced ? 0 : duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      isFullyOpenRef.current = finished && isVisible;
      if (finished && !isVisible) {
        dismissModal();
      }
    });
    return animation.stop;
  }, [isVisible, isPresented, isMotionReduced, progress]);

  // The second tap of a double tap lands on the backdrop while the overlay is still opening.
  function handleBackdropPress(): void {
    if (isFullyOpenRef.current) {
      onClose();
    }
  }

  return (
    <Modal
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={SUPPORTED_ORIENTATIONS}
      onRequestClose={onClose}
      onDismiss={Platform.OS === 'ios' ? onDismissed : undefined}
    >
      <View
        style={[styles.container, !isVisible && styles.closing]}
        onAccessibilityEscape={onClose}
      >
        <Animated.View style={[styles.backdrop, { opacity: progress }]} aria-hidden>
          <Pressable
            style={StyleSheet.absoluteFill}
            accessible={false}
            tabIndex={-1}
            onPress={handleBackdropPress}
          />
        </Animated.View>
        {renderContent(progress)}
      </View>
    </Modal>
  );
}
