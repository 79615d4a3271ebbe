import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { gradients } from '../../../styles/theme';
import styles from './Gradient.style';

interface GradientProps {
  name: keyof typeof gradients;
  borderRadius?: number;
}

/** Fills its parent, which owns the layout. Render it as the parent's first child. */
function Gradient({ name, borderRadius }: GradientProps): ReactElement {
  const gradientId = useId();
  const { direction, stops } = gradients[name];

  return (
    <View style={[styles.layer, { borderRadius }]} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            x2={direction === 'diagonal' ? 1 : 0}
            y2={direction === 'diagonal' ? 0.3 : 1}
          >
            {stops.map(({ offset, color }) => (
              <Stop key={offset} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export default memo(Gradient);
