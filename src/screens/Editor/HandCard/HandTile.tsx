import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import TileView from '../../../components/mahjong/TileView/TileView';
import type { TileWarning } from '../../../editor/tileWarnings';
import { useLanguage } from '../../../localization/LanguageContext';
import { getTileName } from '../../../localization/tileNames';
import type { Tile } from '../../../scoring/types';
import FilledSlot from './FilledSlot';

interface HandTileProps {
  area: 'concealed' | 'winTile';
  index: number;
  tile: Tile;
  width: number;
  warning: TileWarning;
  isSelected: boolean;
  /** Outlines the tile in gold unless it has a `warning`. */
  isOutlined?: boolean;
}

function HandTile({
  area,
  index,
  tile,
  width,
  warning,
  isSelected,
  isOutlined = false,
}: HandTileProps): ReactElement {
  const { t } = useTranslation();
  const name = t(`editor.hand.tiles.${area}`, { name: getTileName(tile, useLanguage()) });
  const isHighlighted = isSelected || (isOutlined && !warning);

  return (
    <FilledSlot slot={{ area, index }} name={name} warning={warning} isSelected={isSelected}>
      <TileView tile={tile} width={width} emphasis={isHighlighted ? 'highlighted' : warning} />
    </FilledSlot>
  );
}

export default memo(HandTile);
