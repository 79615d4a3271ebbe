import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { colors } from '../../../styles/theme';
import AppPressable, { type AppPressableProps } from '../AppPressable/AppPressable';
import Icon from '../Icon/Icon';
import styles from './IconButton.style';

interface IconButtonProps extends Omit<AppPressableProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
}

export default function IconButton({
  icon,
  label,
  disabled,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  return (
    <AppPressable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, style]}
      {...pressableProps}
    >
      <Icon icon={icon} size={24} color={disabled ? colors.controlBorder : colors.text} />
    </AppPressable>
  );
}
