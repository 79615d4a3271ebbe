import { expect, test } from '@playwright/test';

import { FULLY_VISIBLE, RIICHI_HAND, SMALL_PHONE_VIEWPORT } from './support/constants';
import { enterHand, getHandTile, getNextButton, getPalette, pickTiles } from './support/editor';
import { openApp } from './support/openApp';
import { answerQuestions } from './support/questions';
import { chooseScenario, scanHand } from './support/scan';
import { startTapCounter } from './support/tapCounter';

const FOUR_KAN_HAND = 'E kan_open:1111m kan_closed:0555p kan_open:9999s kan_open:RRRR +E';

test.beforeEach(({ page }) => openApp(page));

test.describe('Pick tiles', () => {
  test.beforeEach(({ page }) => page.getByRole('button', { name: 'Pick tiles' }).click());

  test('scores a riichi hand in 20 taps', async ({ page }) => {
    const getTapCount = await startTapCounter(page);

    await enterHand(page, RIICHI_HAND, '3p');
    await getNextButton(page).click();
    await answerQuestions(page, { winType: 'tsumo', hasRiichi: true });

    await expect(page.getByText('2,600').first()).toBeVisible();
    expect(await getTapCount()).toBe(20);
  });

  test('deletes a tile on a long press', async ({ page }) => {
    await pickTiles(page, '123m');

    await getHandTile(page, '2m').click({ delay: 900 });

    await expect(getHandTile(page, '2m')).toHaveCount(0);
  });

  test('shows 18 tiles and five indicators without scrolling', async ({ page }) => {
    await enterHand(page, FOUR_KAN_HAND, '3p 9m N Wh 4s');

    await expect(page.getByText('18 / 18')).toBeInViewport(FULLY_VISIBLE);
    await expect(page.getByLabel('Dora indicator: 4 of bamboo')).toBeInViewport(FULLY_VISIBLE);
  });

  test('scrolls to the active dora slot on a small phone', async ({ page }) => {
    await page.setViewportSize(SMALL_PHONE_VIEWPORT);

    await enterHand(page, FOUR_KAN_HAND);

    await expect(page.getByLabel('Add a dora indicator').first()).toBeInViewport(FULLY_VISIBLE);
  });

  for (const viewport of [
    { width: 390, height: 844 },
    SMALL_PHONE_VIEWPORT,
    { width: 844, height: 390 },
  ]) {
    test.describe(`at ${viewport.width}x${viewport.height}`, () => {
      test.use({ viewport });

      test('shows the hand, the dora slot, the hint, the palette and Next together', async ({
        page,
      }) => {
        await enterHand(page, RIICHI_HAND);

        for (const part of [
          page.getByText('14 / 14'),
          page.getByLabel('Add a dora indicator'),
          page.getByText('Now tap the tile'),
          getPalette(page),
          getNextButton(page),
        ]) {
          await expect(part).toBeInViewport(FULLY_VISIBLE);
        }
      });

      test('keeps the palette in one position between taps', async ({ page }) => {
        const initialBox = await getPalette(page).boundingBox();

        for (const tile of '1m 2m 3m 5m 6m 7m 3p 4p 5p 2s 2s E E E E'.split(' ')) {
          await pickTiles(page, tile);
          expect(await getPalette(page).boundingBox()).toEqual(initialBox);
        }
      });
    });
  }
});

test.describe('Tile Review', () => {
  test('keeps the scanned hand when a retake is cancelled', async ({ page }) => {
    await scanHand(page);

    await page.getByRole('button', { name: 'Retake' }).click();
    await page.getByRole('button', { name: 'Close' }).click();

    await expect(page.getByText('14 / 14')).toBeVisible();
  });

  test('applies a suggested correction in one tap', async ({ page }) => {
    await chooseScenario(page, { reading: 'misread' });
    await scanHand(page);

    await page.getByLabel('Fix: change 2 of characters to 3 of characters').click();

    await expect(getNextButton(page)).toBeEnabled();
  });

  test('replaces a misread tile that is tapped after its replacement', async ({ page }) => {
    await chooseScenario(page, { reading: 'misread' });
    await scanHand(page);

    await pickTiles(page, '3m');
    await getHandTile(page, '2m').last().click();

    await expect(getNextButton(page)).toBeEnabled();
  });

  test('asks which tile won when no tile is in a winning zone', async ({ page }) => {
    await chooseScenario(page, { reading: 'noWinningTile' });
    await scanHand(page);

    await page.getByRole('button', { name: 'Choose' }).click();
    await page.getByRole('radio', { name: '8 of bamboo' }).click();

    await expect(page.getByLabel('Winning tile: 8 of bamboo')).toBeVisible();
  });

  test('offers each kan of 18 tiles', async ({ page }) => {
    await chooseScenario(page, { reading: 'fourKans' });
    await scanHand(page);

    for (const name of ['Open kan', 'Closed kan', 'Open kan', 'Open kan']) {
      await page.getByRole('button', { name, exact: true }).click();
    }

    await expect(page.getByText('18 / 18')).toBeVisible();
  });

  test('completes a closed kan that was read as a pair', async ({ page }) => {
    await chooseScenario(page, { reading: 'closedKan' });
    await scanHand(page);

    await page.getByLabel('Closed kan of Green dragon').click();

    await expect(page.getByText('15 / 15')).toBeVisible();
  });

  test('edits a scan of 30 tiles', async ({ page }) => {
    await chooseScenario(page, { reading: 'thirtyTiles' });
    await scanHand(page);

    await page.getByRole('button', { name: 'Remove' }).click();

    await expect(getNextButton(page)).toHaveText('Next · 15 tiles too many');
  });

  test('returns to the camera for a retake', async ({ page }) => {
    await scanHand(page);

    await page.getByRole('button', { name: 'Retake' }).click();

    await expect(page.getByRole('button', { name: 'Take photo' })).toBeVisible();
  });
});
