import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tones, type Tone } from '../../../styles/tones';
import Icon from '../Icon/Icon';
import styles from './IconBadge.style';

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
}

/** The icon disc above the title of a dialog, a sheet or a message card. */
export default function IconBadge({ icon, tone = 'accent' }: IconBadgeProps): ReactElement {
  return (
    <View style={styles.badge}>
      <Icon icon={icon} size={28} color={tones[tone].foreground} />
    </View>
  );
}
