import { expect, test } from '@playwright/test';

import { getNextButton, pickTiles } from './support/editor';
import { openApp } from './support/openApp';
import { answerQuestions } from './support/questions';
import { getPaymentHeading } from './support/result';
import {
  chooseScenario,
  getScanCounter,
  getWatchAdButton,
  openCamera,
  pressShutter,
  scanHand,
} from './support/scan';
import { startTapCounter } from './support/tapCounter';

test('a correct scan takes 9 taps from Home to the score, with dora and ura', async ({ page }) => {
  await openApp(page);
  const getTapCount = await startTapCounter(page);

  await scanHand(page);
  await pickTiles(page, '3p');
  await getNextButton(page).click();
  await answerQuestions(page, { hasRiichi: true, uraIndicators: '1s' });

  await expect(getPaymentHeading(page, 'Dealer pays 6,000')).toBeVisible();
  expect(await getTapCount()).toBe(9);
});

test('a used scan stays counted after a reload', async ({ page }) => {
  await page.goto('/?quota=lastScan');
  await scanHand(page);

  await page.reload();

  await expect(getScanCounter(page)).toHaveText('0 / 20 scans left');
});

test('a finished ad whose bonus failed is delivered on the next launch', async ({ page }) => {
  await page.goto('/?quota=used&ad=finished&bonus=failing');
  await openCamera(page);
  await pressShutter(page);
  await getWatchAdButton(page).click();
  await expect(page.getByRole('button', { name: 'Get my 5 scans' })).toBeEnabled();

  await openApp(page);

  await expect(getScanCounter(page)).toHaveText('5 bonus scans left');
});

test('the house ad adds 5 scans when its countdown ends', async ({ page }) => {
  await page.clock.install();
  await page.goto('/?quota=used');
  await openCamera(page);
  await pressShutter(page);
  await getWatchAdButton(page).click();
  await expect(page.getByRole('timer')).toBeVisible();

  await page.clock.runFor(15_000);

  await expect(getScanCounter(page)).toHaveText('5 bonus scans left');
});

test('Camera hides the banner', async ({ page }) => {
  await openApp(page);
  const banner = page.getByText('Take the one-minute lesson.');
  await expect(banner).toBeVisible();

  await openCamera(page);

  await expect(banner).toBeHidden();
});

test('the viewfinder appears on return from the system settings', async ({ page }) => {
  await openApp(page);
  await chooseScenario(page, { camera: 'denied' });
  await openCamera(page);

  await page.getByRole('button', { name: 'Open settings' }).click();

  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await page.frameLocator('iframe').getByRole('button', { name: 'Scan hand' }).click();
  });

  test('the phone frame turns sideways for Camera', async ({ page }) => {
    await expect(page.locator('iframe')).toHaveCSS('width', '844px');
  });

  test('a control changes the scenario of the framed app', async ({ page }) => {
    await page.getByRole('button', { name: 'Offline' }).click();

    await expect(page.frameLocator('iframe').getByText("You're offline")).toBeVisible();
  });
});
