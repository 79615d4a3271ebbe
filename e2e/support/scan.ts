import { expect, type Locator, type Page } from '@playwright/test';

import type { ScenarioChanges } from '../../dev/fakes/scenario';

/** Changes the behaviour of the fakes in the open app. The change survives a reload. */
export async function chooseScenario(page: Page, changes: ScenarioChanges): Promise<void> {
  await page.evaluate(
    detail => window.dispatchEvent(new CustomEvent('scenariorequest', { detail })),
    changes,
  );
}

/** One tap, from Home. */
export async function openCamera(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Scan hand' }).click();
}

export async function pressShutter(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Take photo' }).click();
}

/** Two taps, from Home to Tile Review. */
export async function scanHand(page: Page): Promise<void> {
  await openCamera(page);
  await pressShutter(page);
  await expect(page.getByRole('heading', { name: 'Check the tiles' })).toBeVisible();
}

export function getWatchAdButton(page: Page): Locator {
  return page.getByRole('button', { name: 'Watch ad for +5' });
}

/** The counter of the top screen: "14 / 20 scans left" or "5 bonus scans left". */
export function getScanCounter(page: Page): Locator {
  return page.getByText(/^\d.* scans? left$/).filter({ visible: true });
}
