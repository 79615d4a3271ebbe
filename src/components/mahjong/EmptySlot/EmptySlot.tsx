import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '../../../styles/theme';
import Icon from '../../ui/Icon/Icon';
import { getTileHeight, getTileRadius } from '../TileView/tileSize';
import styles from './EmptySlot.style';

interface EmptySlotProps {
  width: number;
  /** `active` receives the next tile; `placeholder` only shows that a tile is still to come. */
  variant: 'active' | 'inactive' | 'placeholder';
}

function EmptySlot({ width, variant }: EmptySlotProps): ReactElement {
  const size = { width, height: getTileHeight(width), borderRadius: getTileRadius(width) + 2 };

  return (
    <View style={[styles.slot, styles[variant], size]}>
      {variant !== 'placeholder' && (
        <Icon
          icon={Plus}
          size={width / 2}
          color={variant === 'active' ? colors.accent : colors.text}
        />
      )}
    </View>
  );
}

export default memo(EmptySlot);
