import { expect, test } from '@playwright/test';

import { FULLY_VISIBLE, RIICHI_HAND, SMALL_PHONE_VIEWPORT } from './support/constants';
import { pickHand } from './support/editor';
import { openApp } from './support/openApp';
import { answerQuestions, chooseAnswer } from './support/questions';

test.beforeEach(({ page }) => openApp(page));

test('explains a term that is tapped in a question', async ({ page }) => {
  await pickHand(page, RIICHI_HAND);

  await page.getByRole('link', { name: 'dealer' }).click();

  await expect(page.getByRole('dialog').getByRole('heading', { name: 'Dealer' })).toBeVisible();
});

test('scores ura dora', async ({ page }) => {
  await pickHand(page, RIICHI_HAND, '3p');

  await answerQuestions(page, { winType: 'tsumo', hasRiichi: true, uraIndicators: '1s' });

  await expect(page.getByText('12,000').first()).toBeVisible();
});

test('scores the sets that are marked as called as open', async ({ page }) => {
  await pickHand(page, '222m 444p 666s 99p 88s +8s');
  await chooseAnswer(page, 'Riichi', 'No');

  await page.getByRole('checkbox', { name: '2 of characters' }).click();
  await page.getByRole('checkbox', { name: '4 of circles' }).click();
  await answerQuestions(page, { winType: 'tsumo' });

  await expect(page.getByText('2,700').first()).toBeVisible();
});

test('scores the answered round and seat', async ({ page }) => {
  await pickHand(page, '123m 22s 67s pon:SSS chi:340p +8s');

  await answerQuestions(page, { winType: 'ron', roundWind: 'S', seatWind: 'S' });

  await expect(page.getByText('3,900').first()).toBeVisible();
});

test('scrolls the ura slot into view on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await pickHand(page, RIICHI_HAND, '3p');
  await chooseAnswer(page, 'How the hand was won', 'Drew the tile');
  await chooseAnswer(page, 'Dealer', 'No');

  await chooseAnswer(page, 'Riichi', 'Yes');

  await expect(page.getByLabel('Add an ura dora indicator')).toBeInViewport(FULLY_VISIBLE);
});

test('scrolls the next unanswered question into view on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await pickHand(page, RIICHI_HAND, '3p');
  await chooseAnswer(page, 'How the hand was won', 'Drew the tile');

  await chooseAnswer(page, 'Dealer', 'No');

  await expect(page.getByRole('radiogroup', { name: 'Riichi' })).toBeInViewport(FULLY_VISIBLE);
});
