import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { tones, type Tone } from '../../../styles/tones';
import AppText from '../AppText/AppText';
import Icon from '../Icon/Icon';
import styles from './Pill.style';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export default function Pill({ label, tone = 'neutral', icon, style }: PillProps): ReactElement {
  const { foreground } = tones[tone];

  return (
    <View style={[styles.pill, style]}>
      {icon && <Icon icon={icon} size={15} color={foreground} />}
      <AppText variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}
