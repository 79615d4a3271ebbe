import { memo, type ReactElement } from 'react';

import TileStrip from '../../../components/mahjong/TileStrip/TileStrip';
import { compareTiles } from '../../../scoring/tiles';
import type { Hand } from '../../../scoring/types';
import { useSettingsStore } from '../../../store/StoresContext';

interface HandThumbnailProps {
  hand: Hand;
  width: number;
}

function HandThumbnail({ hand, width }: HandThumbnailProps): ReactElement {
  const hasLabels = useSettingsStore(state => state.hasTileLabels);
  const groups = [hand.concealed, ...hand.melds.map(meld => meld.tiles), [hand.winTile]];
  const sortedGroups = groups.map(group => [...group].sort(compareTiles));

  return <TileStrip groups={sortedGroups} width={width} hasLabels={hasLabels} />;
}

export default memo(HandThumbnail);
