import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import AppPressable from '../../components/ui/AppPressable/AppPressable';
import AppText from '../../components/ui/AppText/AppText';
import Gradient from '../../components/ui/Gradient/Gradient';
import Icon from '../../components/ui/Icon/Icon';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { colors, radii } from '../../styles/theme';
import styles from './Home.style';

interface HomeMenuItemProps {
  label: string;
  icon: LucideIcon;
  isMain: boolean;
  onPress(): void;
}

export default function HomeMenuItem({
  label,
  icon,
  isMain,
  onPress,
}: HomeMenuItemProps): ReactElement {
  const { isCompactHeight } = useScreenLayout();
  const compactStyle = isMain ? styles.compactMainMenuItem : styles.compactMenuItem;

  return (
    <AppPressable
      style={[styles.menuItem, isMain && styles.mainMenuItem, isCompactHeight && compactStyle]}
      onPress={onPress}
    >
      <Gradient name={isMain ? 'action' : 'primary'} borderRadius={radii.card} />
      <Icon icon={icon} size={isMain ? 30 : 24} color={isMain ? colors.onAction : colors.accent} />
      <AppText
        variant={isMain ? 'title' : 'heading'}
        color={isMain ? colors.onAction : colors.text}
        style={!isMain && styles.menuLabel}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}
