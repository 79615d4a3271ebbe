import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';

import { useSpringValue } from '../../../hooks/useSpringValue';
import { colors } from '../../../styles/theme';
import Icon from '../Icon/Icon';
import styles, { THUMB_TRAVEL } from './SwitchIndicator.style';

interface SwitchIndicatorProps {
  isOn: boolean;
}

/** Only draws the switch; the enclosing row is the touch target and has the switch role. */
export default function SwitchIndicator({ isOn }: SwitchIndicatorProps): ReactElement {
  const translateX = useSpringValue(isOn ? THUMB_TRAVEL : 0);

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[styles.thumb, isOn && styles.thumbOn, { transform: [{ translateX }] }]}
      >
        {isOn && <Icon icon={Check} size={15} color={colors.accent} />}
      </Animated.View>
    </View>
  );
}
