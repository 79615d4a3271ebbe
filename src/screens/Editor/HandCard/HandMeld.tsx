import type { ReactElement } from 'react';

import TileGroup from '../../../components/mahjong/TileGroup/TileGroup';
import type { TileWarning } from '../../../editor/tileWarnings';
import { useLanguage } from '../../../localization/LanguageContext';
import { getMeldName } from '../../../localization/meldNames';
import type { Meld } from '../../../scoring/types';
import FilledSlot from './FilledSlot';

interface HandMeldProps {
  index: number;
  meld: Meld;
  tileWidth: number;
  /** One entry per tile of `meld`. */
  warnings: readonly TileWarning[];
  isSelected: boolean;
}

export default function HandMeld({
  index,
  meld,
  tileWidth,
  warnings,
  isSelected,
}: HandMeldProps): ReactElement {
  const name = getMeldName(meld, useLanguage());

  return (
    <FilledSlot
      slot={{ area: 'melds', index }}
      name={name}
      warning={warnings.find(Boolean)}
      isSelected={isSelected}
    >
      <TileGroup
        tiles={meld.tiles}
        tileWidth={tileWidth}
        meldType={meld.type}
        emphases={warnings.map(warning => (isSelected ? 'highlighted' : warning))}
      />
    </FilledSlot>
  );
}
