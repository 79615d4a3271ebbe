import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import TermText from '../../../components/mahjong/TermText/TermText';
import AppPressable, {
  type AppPressableProps,
} from '../../../components/ui/AppPressable/AppPressable';
import AppText from '../../../components/ui/AppText/AppText';
import Icon from '../../../components/ui/Icon/Icon';
import { colors } from '../../../styles/theme';
import styles from './OptionItem.style';

export interface OptionItemProps {
  icon: LucideIcon;
  label: string;
  /** Term markup. It is outside the pressable header, so screen readers reach its links. */
  description?: string;
  /** Drawn at the end of the header. */
  accessory?: ReactNode;
  /** Makes the header a control. */
  pressableProps?: AppPressableProps;
  /** A full-width control below the description. */
  children?: ReactNode;
}

export default function OptionItem({
  icon,
  label,
  description,
  accessory,
  pressableProps,
  children,
}: OptionItemProps): ReactElement {
  const header = (
    <View style={styles.header}>
      <View style={styles.iconBox}>
        <Icon icon={icon} size={20} color={colors.accent} />
      </View>
      <AppText variant="heading" style={styles.label}>
        {label}
      </AppText>
      {accessory}
    </View>
  );

  return (
    <>
      {pressableProps ? <AppPressable {...pressableProps}>{header}</AppPressable> : header}
      {description !== undefined && (
        <TermText variant="caption" color={colors.textSecondary} style={styles.description}>
          {description}
        </TermText>
      )}
      {children && <View style={styles.control}>{children}</View>}
    </>
  );
}
