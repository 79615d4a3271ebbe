import type { Meld, Tile } from '../scoring/types';
import { i18n } from './i18n';
import type { Language } from './languages';
import { getTileName } from './tileNames';

export function joinTileNames(tiles: readonly Tile[], language: Language): string {
  return tiles.map(tile => getTileName(tile, language)).join(', ');
}

/** Returns a name such as "Pon: East wind, East wind, East wind". */
export function getMeldName({ type, tiles }: Meld, language: Language): string {
  const t = i18n.getFixedT(language);
  return t('editor.hand.meld', {
    type: t(`editor.modes.${type}`),
    tiles: joinTileNames(tiles, language),
  });
}
