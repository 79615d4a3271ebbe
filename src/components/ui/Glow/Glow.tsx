import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '../../../styles/theme';
import styles from './Glow.style';

interface GlowProps {
  width: number;
  height: number;
  color?: string;
}

/** A radial gradient centred behind its siblings. Render it as the parent's first child. */
export default function Glow({ width, height, color = colors.glow }: GlowProps): ReactElement {
  const gradientId = useId();

  return (
    <View style={styles.layer} aria-hidden>
      <Svg width={width} height={height} style={styles.graphic}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={color} stopOpacity={0.55} />
            <Stop offset={0.55} stopColor={color} stopOpacity={0.2} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
