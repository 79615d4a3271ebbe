import { formatTile } from '../scoring/notation';
import { isHonorCode, splitSuitedCode } from '../scoring/tiles';
import type { Tile } from '../scoring/types';
import { i18n } from './i18n';
import type { Language } from './languages';

// A screen names up to 60 tiles per render, and each i18next call interpolates a template.
const nameCache: Record<string, string> = {};

function translateTile({ code, red }: Tile, language: Language): string {
  const t = i18n.getFixedT(language);
  if (isHonorCode(code)) {
    return t(`common.tiles.${code}`);
  }
  const { rank, suit } = splitSuitedCode(code);
  const name = t(`common.tiles.${suit}`, { rank });
  return red ? t('common.tiles.red', { name }) : name;
}

/** Returns a name such as "9 of characters" or "red 5 of bamboo". */
export function getTileName(tile: Tile, language: Language): string {
  const key = `${language}:${formatTile(tile)}`;
  nameCache[key] ??= translateTile(tile, language);
  return nameCache[key];
}
