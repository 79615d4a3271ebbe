import type { Locator, Page } from '@playwright/test';

import en from '../../src/localization/locales/en';
import { getTileName } from '../../src/localization/tileNames';
import { parseHand, parseTile, parseTiles } from '../../src/scoring/notation';
import { compareTiles } from '../../src/scoring/tiles';
import type { Meld, Tile } from '../../src/scoring/types';

export function getPalette(page: Page): Locator {
  return page.getByRole('group', { name: 'Tile palette' });
}

export function getNextButton(page: Page): Locator {
  return page.getByRole('button', { name: /^Next/ });
}

/** Matches each concealed copy of one tile, such as `3m`. */
export function getHandTile(page: Page, notation: string): Locator {
  return page.getByRole('button', {
    name: `In the hand: ${getTileName(parseTile(notation), 'en')}`,
  });
}

async function pressPaletteKey(page: Page, tile: Tile): Promise<void> {
  const name = new RegExp(`^${getTileName(tile, 'en')}`);
  await getPalette(page).getByRole('button', { name }).click();
}

/** Taps one palette key per tile of `notation`, such as `123m EE`. */
export async function pickTiles(page: Page, notation: string): Promise<void> {
  for (const tile of parseTiles(notation)) {
    await pressPaletteKey(page, tile);
  }
}

async function enterMeld(page: Page, meld: Meld): Promise<void> {
  const [lowestTile] = [...meld.tiles].sort(compareTiles);
  await page.getByRole('radio', { name: en.editor.modes[meld.type], exact: true }).click();
  await pressPaletteKey(page, lowestTile);
  if (!lowestTile.red && meld.tiles.some(tile => tile.red)) {
    await page.getByRole('switch', { name: 'Red five' }).click();
  }
}

/** Fills the empty editor from hand notation, such as `234m 55p 23s pon:EEE chi:678p +4s`. */
export async function enterHand(
  page: Page,
  notation: string,
  doraIndicators: string = '',
): Promise<void> {
  const { concealed, melds, winTile } = parseHand(notation);
  for (const meld of melds) {
    await enterMeld(page, meld);
  }
  const declineKanButton = page.getByRole('button', { name: 'No', exact: true });
  for (const tile of [...concealed, winTile, ...parseTiles(doraIndicators)]) {
    await pressPaletteKey(page, tile);
    if (await declineKanButton.isVisible()) {
      await declineKanButton.click();
    }
  }
}

/** Goes from Home through the editor to the questions. */
export async function pickHand(
  page: Page,
  notation: string,
  doraIndicators: string = '',
): Promise<void> {
  await page.getByRole('button', { name: 'Pick tiles' }).click();
  await enterHand(page, notation, doraIndicators);
  await getNextButton(page).click();
}
