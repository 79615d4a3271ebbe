import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '../../../styles/theme';
import styles from './Glow.style';

interface GlowProps {
  width: number;
  height: number;
}

/** A radial gradient centred behind its siblings. Render it as the parent's first child. */
export default function Glow({ width, height }: GlowProps): ReactElement {
  const gradientId = useId();

  return (
    <View style={styles.layer} aria-hidden>
      <Svg width={width} height={height} style={styles.graphic}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.glow} stopOpacity={0.55} />
            <Stop offset={0.55} stopColor={colors.glow} stopOpacity={0.2} />
            <Stop offset={1} stopColor={colors.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
