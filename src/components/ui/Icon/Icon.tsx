import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { colors, sizes } from '../../../styles/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: string;
}

function Icon({ icon: Glyph, size = 22, color = colors.text }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} strokeWidth={sizes.iconStroke} />
    </View>
  );
}

export default memo(Icon);
