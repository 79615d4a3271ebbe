import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors, radii } from '../../../styles/theme';
import AppPressable, { type AppPressableProps } from '../AppPressable/AppPressable';
import AppText from '../AppText/AppText';
import Gradient from '../Gradient/Gradient';
import Icon from '../Icon/Icon';
import styles from './Button.style';

const LABEL_COLORS = {
  action: colors.onAction,
  primary: colors.text,
  secondary: colors.text,
  text: colors.accent,
  destructive: colors.text,
  disabled: colors.textSecondary,
} as const;

interface ButtonProps extends Omit<AppPressableProps, 'children'> {
  label: string;
  /** `action` is the gold main action; a screen has at most one. */
  variant?: Exclude<keyof typeof LABEL_COLORS, 'disabled'>;
  icon?: LucideIcon;
  isCompact?: boolean;
  isBusy?: boolean;
}

export default function Button({
  label,
  variant = 'action',
  icon,
  isCompact = false,
  isBusy = false,
  disabled,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const appearance = disabled ? 'disabled' : variant;
  const labelColor = LABEL_COLORS[appearance];

  return (
    <AppPressable
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[appearance], isCompact && styles.compact, style]}
      {...pressableProps}
    >
      {(appearance === 'action' || appearance === 'primary') && (
        <Gradient name={appearance} borderRadius={radii.button} />
      )}
      {isBusy && <ActivityIndicator color={labelColor} />}
      {icon && !isBusy && <Icon icon={icon} size={isCompact ? 18 : 21} color={labelColor} />}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'heading'}
        color={labelColor}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}
