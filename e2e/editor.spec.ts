import { expect, test } from '@playwright/test';

import { enterHand, getHandTile, getNextButton, getPalette, pickTiles } from './support/editor';
import { openApp } from './support/openApp';
import { answerQuestions } from './support/questions';

const RIICHI_HAND = '123m 567m 345p 22s 67s +8s';
const FOUR_KAN_HAND = 'E kan_open:1111m kan_closed:0555p kan_open:9999s kan_open:RRRR +E';
const FULLY_VISIBLE = { ratio: 0.99 };

test.beforeEach(({ page }) => openApp(page, { route: { name: 'Editor' } }));

test('scores a picked riichi hand in 20 taps', async ({ page }) => {
  const clicks = await page.evaluateHandle(() => {
    const events: Event[] = [];
    document.addEventListener('pointerdown', event => events.push(event), true);
    return events;
  });

  await enterHand(page, RIICHI_HAND, '3p');
  await getNextButton(page).click();
  await answerQuestions(page, { winType: 'tsumo', hasRiichi: true });

  await expect(page.getByText('2,600').first()).toBeVisible();
  expect(await clicks.evaluate(events => events.length)).toBe(20);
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
  await page.setViewportSize({ width: 360, height: 640 });

  await enterHand(page, FOUR_KAN_HAND);

  await expect(page.getByLabel('Add a dora indicator').first()).toBeInViewport(FULLY_VISIBLE);
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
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
