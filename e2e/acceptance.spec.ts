import { expect, test, type Page } from '@playwright/test';

import { getHandTile, getNextButton, pickHand, pickTiles } from './support/editor';
import { getHistoryRows, openHistory, saveScore, swipeDeleteRow } from './support/history';
import { openApp } from './support/openApp';
import { answerQuestions } from './support/questions';
import {
  getNearYaku,
  getNoYakuHeading,
  getPaymentHeading,
  getPaymentSticks,
  getScoreHeading,
} from './support/result';
import {
  chooseScenario,
  getScanCounter,
  getWatchAdButton,
  openCamera,
  pressShutter,
  scanHand,
} from './support/scan';
import { openSettingsScreen, selectRuleOption, setSwitch } from './support/settings';

// The same 14 tiles. The middle wait on 3s has no yaku; the two-sided wait on 4s is pinfu.
const KANCHAN_HAND = '123m 456p 789s 24s 55p +3s';
const RYANMEN_HAND = '123m 456p 789s 23s 55p +4s';
/** With riichi and tsumo: riichi, menzen tsumo and tanyao. Legal with three players. */
const THREE_HAN_30_FU_HAND = '234p 678p 345s 68s 22s +7s';

/** Starts and ends on Home. */
async function changeSettings(page: Page, applyChanges: () => Promise<void>): Promise<void> {
  await openSettingsScreen(page);
  await applyChanges();
  await page.getByRole('button', { name: 'Back' }).click();
}

test.beforeEach(({ page }) => openApp(page));

test('1. History is empty after a fresh install', async ({ page }) => {
  await openHistory(page);

  await expect(page.getByText('No saved scores yet.')).toBeVisible();
});

test.describe('2. A closed ron without riichi', () => {
  test('on 3s has no yaku, with pinfu and riichi near', async ({ page }) => {
    await pickHand(page, KANCHAN_HAND);
    await answerQuestions(page, { winType: 'ron' });

    await expect(getNoYakuHeading(page)).toBeVisible();
    await expect(getNearYaku(page, 'Pinfu')).toBeVisible();
    await expect(getNearYaku(page, 'Riichi')).toBeVisible();
  });

  test('on 4s is pinfu for 1,000', async ({ page }) => {
    await pickHand(page, RYANMEN_HAND);
    await answerQuestions(page, { winType: 'ron' });

    await expect(getScoreHeading(page, '1,000')).toBeVisible();
  });
});

test.describe('3. The same hand with riichi', () => {
  test('on 3s is 40 fu 1 han, and the discarder pays 1,300', async ({ page }) => {
    await pickHand(page, KANCHAN_HAND);
    await answerQuestions(page, { winType: 'ron', hasRiichi: true });

    await expect(page.getByText('40 fu · 1 han')).toBeVisible();
    await expect(getPaymentHeading(page, 'Discarder pays 1,300')).toBeVisible();
  });

  test('on 4s adds pinfu for 2,000', async ({ page }) => {
    await pickHand(page, RYANMEN_HAND);
    await answerQuestions(page, { winType: 'ron', hasRiichi: true });

    await expect(getScoreHeading(page, '2,000')).toBeVisible();
  });
});

test('4. An open all-simples hand wins only with open tanyao on', async ({ page }) => {
  await changeSettings(page, () => setSwitch(page, 'Open tanyao', false));
  await pickHand(page, '456p 678s 23s 88p chi:234m +4s');
  await answerQuestions(page, { winType: 'ron' });
  await expect(getNoYakuHeading(page)).toBeVisible();

  await page.getByRole('button', { name: /settings/i }).click();
  await setSwitch(page, 'Open tanyao', true);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('30 fu · 1 han')).toBeVisible();
});

for (const { isKiriageOn, expectedPoints } of [
  { isKiriageOn: false, expectedPoints: '7,700' },
  { isKiriageOn: true, expectedPoints: '8,000' },
]) {
  test(`5. 4 han 30 fu pays ${expectedPoints} with kiriageMangan ${isKiriageOn}`, async ({
    page,
  }) => {
    await changeSettings(page, () => setSwitch(page, 'Round up to mangan', isKiriageOn));

    await pickHand(page, '234m 456p 678s 23s 55p +4s', '1m');
    await answerQuestions(page, { winType: 'ron', hasRiichi: true });

    await expect(getScoreHeading(page, expectedPoints)).toBeVisible();
  });
}

test('6. A non-dealer tsumo of 30 fu 3 han shows 2,000 and 1,000 in sticks', async ({ page }) => {
  await pickHand(page, THREE_HAN_30_FU_HAND);
  await answerQuestions(page, { winType: 'tsumo', hasRiichi: true });

  await expect(getPaymentSticks(page, 'Dealer pays 2,000')).toHaveText(['1,000 × 2']);
  await expect(getPaymentSticks(page, 'Each non-dealer pays 1,000')).toHaveText(['1,000 × 1']);
});

test('7. A three-player split of 1,000 / 500 pays 1,300 / 800', async ({ page }) => {
  await changeSettings(page, async () => {
    await selectRuleOption(page, '3 players');
    await selectRuleOption(page, 'Split payment');
  });

  await pickHand(page, THREE_HAN_30_FU_HAND);
  await answerQuestions(page, { winType: 'tsumo', northCount: 0 });

  await expect(getPaymentHeading(page, 'Dealer pays 1,300')).toBeVisible();
  await expect(getPaymentHeading(page, 'Non-dealer pays 800')).toBeVisible();
});

test.describe('8. With 20 scans used', () => {
  test.beforeEach(async ({ page }) => {
    await chooseScenario(page, { quota: 'used', ad: 'finished' });
    await openCamera(page);
    await pressShutter(page);
  });

  test('the shutter opens the Quota sheet', async ({ page }) => {
    await expect(page.getByRole('heading', { name: "Today's scans used" })).toBeVisible();
  });

  test('a finished ad leaves 5 scans', async ({ page }) => {
    await getWatchAdButton(page).click();

    await expect(getScanCounter(page)).toContainText('5 bonus scans left');
  });

  test('the ad button is disabled after the third ad', async ({ page }) => {
    for (let adCount = 0; adCount < 3; adCount += 1) {
      await getWatchAdButton(page).click();
      await expect(getScanCounter(page)).toContainText('5 bonus scans left');
      await chooseScenario(page, { quota: 'used' });
      await pressShutter(page);
    }

    await expect(getWatchAdButton(page)).toBeDisabled();
  });
});

test.describe('9. Offline', () => {
  test.beforeEach(async ({ page }) => {
    await chooseScenario(page, { connection: 'offline' });
    await openCamera(page);
  });

  test('Scan hand shows the offline message', async ({ page }) => {
    await expect(page.getByText('Scan needs a connection; pick tiles instead')).toBeVisible();
  });

  test('Pick tiles still scores a hand', async ({ page, context }) => {
    await context.setOffline(true);

    await pickHand(page, RYANMEN_HAND);
    await answerQuestions(page, { winType: 'ron' });

    await expect(getScoreHeading(page, '1,000')).toBeVisible();
  });
});

test('10. A corrected misread revalidates the hand and counts in the score', async ({ page }) => {
  await chooseScenario(page, { reading: 'misread' });
  await scanHand(page);
  await expect(getNextButton(page)).toBeDisabled();

  await getHandTile(page, '2m').last().click();
  await pickTiles(page, '3m');
  // Indicator 2m makes the corrected tile a dora, which raises 2,700 to 5,200.
  await pickTiles(page, '2m');
  await getNextButton(page).click();
  await answerQuestions(page, { hasRiichi: true });

  await expect(getScoreHeading(page, '5,200')).toBeVisible();
});

test.describe('11. A saved score', () => {
  test.beforeEach(async ({ page }) => {
    await pickHand(page, KANCHAN_HAND);
    await answerQuestions(page, { winType: 'ron', hasRiichi: true });
    await saveScore(page);
    await page.reload();
    await openHistory(page);
  });

  test('is present after a relaunch', async ({ page }) => {
    await expect(getHistoryRows(page, '1,300')).toHaveCount(1);
  });

  test('stays deleted after a swipe and a relaunch', async ({ page }) => {
    await swipeDeleteRow(getHistoryRows(page, '1,300'));
    await page.reload();
    await openHistory(page);

    await expect(page.getByText('No saved scores yet.')).toBeVisible();
  });
});

test('12. With 13 tiles, Next is disabled and says that 1 tile is missing', async ({ page }) => {
  await page.getByRole('button', { name: 'Pick tiles' }).click();
  await pickTiles(page, '123m 456p 789s 23s 55p');

  await expect(page.getByRole('button', { name: 'Next · 1 tile missing' })).toBeDisabled();
});
