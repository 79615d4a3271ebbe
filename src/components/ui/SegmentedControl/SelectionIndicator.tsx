import { useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';

import { useSpringValue } from '../../../hooks/useSpringValue';
import { radii } from '../../../styles/theme';
import Gradient from '../Gradient/Gradient';
import styles from './SegmentedControl.style';

interface SelectionIndicatorProps {
  selectedIndex: number;
  segmentCount: number;
}

export default function SelectionIndicator({
  selectedIndex,
  segmentCount,
}: SelectionIndicatorProps): ReactElement {
  // Layout positions the indicator at initialIndex, so the first frame needs no measured width.
  const [initialIndex] = useState(selectedIndex);
  const [segmentWidth, setSegmentWidth] = useState(0);
  const translateX = useSpringValue(selectedIndex - initialIndex).interpolate({
    inputRange: [0, 1],
    outputRange: [0, segmentWidth],
  });
  const widthPercent = 100 / segmentCount;

  return (
    <Animated.View
      onLayout={event => setSegmentWidth(event.nativeEvent.layout.width)}
      style={[
        styles.indicator,
        {
          left: `${initialIndex * widthPercent}%`,
          width: `${widthPercent}%`,
          transform: [{ translateX }],
        },
      ]}
    >
      <View style={styles.indicatorFill}>
        <Gradient name="primary" borderRadius={radii.control} />
        <View style={styles.indicatorBorder} />
      </View>
    </Animated.View>
  );
}
