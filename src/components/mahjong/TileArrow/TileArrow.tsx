import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tile } from '../../../scoring/types';
import { colors } from '../../../styles/theme';
import Icon from '../../ui/Icon/Icon';
import TileView, { type TileEmphasis } from '../TileView/TileView';
import styles from './TileArrow.style';

interface TileArrowProps {
  source: Tile;
  target: Tile;
  tileWidth: number;
  targetEmphasis?: TileEmphasis;
}

/** One tile that points to another: an indicator and its dora, or a tile and its replacement. */
export default function TileArrow({
  source,
  target,
  tileWidth,
  targetEmphasis,
}: TileArrowProps): ReactElement {
  return (
    <View style={styles.row}>
      <TileView tile={source} width={tileWidth} />
      <Icon icon={ArrowRight} size={tileWidth / 2} color={colors.accent} />
      <TileView tile={target} width={tileWidth} emphasis={targetEmphasis} />
    </View>
  );
}
