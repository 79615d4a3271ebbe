import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppPressable, {
  type AppPressableProps,
} from '../../../components/ui/AppPressable/AppPressable';
import AppText from '../../../components/ui/AppText/AppText';
import Icon from '../../../components/ui/Icon/Icon';
import { colors } from '../../../styles/theme';
import styles from './ControlButton.style';

interface ControlButtonProps extends Omit<AppPressableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  isHighlighted?: boolean;
}

export default function ControlButton({
  icon,
  label,
  isHighlighted = false,
  ...pressableProps
}: ControlButtonProps): ReactElement {
  return (
    <AppPressable style={styles.button} {...pressableProps}>
      <View style={[styles.disc, isHighlighted && styles.highlightedDisc]}>
        <Icon icon={icon} color={isHighlighted ? colors.onAction : colors.text} />
      </View>
      <AppText variant="captionStrong" isCentered>
        {label}
      </AppText>
    </AppPressable>
  );
}
