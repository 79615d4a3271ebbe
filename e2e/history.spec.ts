import { expect, test, type Page } from '@playwright/test';

import { TILE_COLORS } from '../src/assets/tiles/tileArt';
import { RIICHI_HAND } from './support/constants';
import { getNextButton, pickHand } from './support/editor';
import {
  getDeleteButton,
  getHistoryRows,
  openHistory,
  saveScore,
  swipeDeleteRow,
  swipeRowOpen,
} from './support/history';
import { openApp } from './support/openApp';
import { answerQuestions, getScoreButton } from './support/questions';

const CLOSED_ROW_LEFT = 16;
const LABEL_SELECTOR = `path[fill="${TILE_COLORS.label}"]`;

async function openSeededHistory(page: Page, historyEntryCount: number) {
  await openApp(page, { historyEntryCount });
  await openHistory(page);
  await getHistoryRows(page).first().hover();
}

/** Recycled rows are not in DOM order, so this sorts them by position. */
function readRows(page: Page) {
  return getHistoryRows(page).evaluateAll(elements =>
    elements
      .map(element => {
        const { top, left } = element.getBoundingClientRect();
        return { label: element.ariaLabel, top, left: Math.round(left) };
      })
      .sort((first, second) => first.top - second.top),
  );
}

async function readRowLabels(page: Page) {
  return (await readRows(page)).map(row => row.label);
}

async function countOpenRows(page: Page) {
  return (await readRows(page)).filter(row => row.left !== CLOSED_ROW_LEFT).length;
}

test('Undo restores a deleted entry at its index, also after a relaunch', async ({ page }) => {
  await openSeededHistory(page, 3);
  await expect(getHistoryRows(page)).toHaveCount(3);
  const expectedLabels = await readRowLabels(page);
  await swipeDeleteRow(getHistoryRows(page).nth(1));

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getHistoryRows(page)).toHaveCount(3);
  await openApp(page, { route: { name: 'History' } });

  await expect.poll(() => readRowLabels(page)).toEqual(expectedLabels);
});

test('swiping a row closes the one that was open', async ({ page }) => {
  await openSeededHistory(page, 3);

  await swipeRowOpen(getHistoryRows(page).nth(0));
  await swipeRowOpen(getHistoryRows(page).nth(1));

  await expect(getDeleteButton(page)).toHaveCount(1);
  await expect.poll(() => countOpenRows(page)).toBe(1);
});

test('the row of a deleted entry is recycled closed', async ({ page }) => {
  await openSeededHistory(page, 60);

  await swipeDeleteRow(getHistoryRows(page).first());

  await expect(getDeleteButton(page)).toHaveCount(0);
  await expect.poll(() => countOpenRows(page)).toBe(0);
});

test('an open row that scrolls away is recycled closed', async ({ page }) => {
  await openSeededHistory(page, 60);
  await swipeRowOpen(getHistoryRows(page).first());
  await getDeleteButton(page).hover();

  await page.mouse.wheel(0, 1500);

  await expect(getDeleteButton(page)).toHaveCount(0);
  await expect.poll(() => countOpenRows(page)).toBe(0);
});

test('a tap reopens the score as saved', async ({ page }) => {
  await openSeededHistory(page, 1);

  await getHistoryRows(page).click();

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
});

test('tiles have no labels when the setting is off', async ({ page }) => {
  await openApp(page, { historyEntryCount: 1, settings: { hasTileLabels: false } });
  await openHistory(page);
  await getHistoryRows(page).waitFor();

  await expect(getHistoryRows(page).locator(LABEL_SELECTOR)).toHaveCount(0);
});

test.describe('after saving a picked hand worth 2,000', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await pickHand(page, RIICHI_HAND);
    await answerQuestions(page, { winType: 'ron', hasRiichi: true });
    await saveScore(page);
  });

  test('it is still saved after going back and forward', async ({ page }) => {
    await page.getByRole('button', { name: 'Back' }).click();
    await getScoreButton(page).click();

    await expect(page.getByRole('button', { name: 'Saved' })).toBeDisabled();
  });

  test('its tiles have labels in History', async ({ page }) => {
    await openApp(page, { route: { name: 'History' } });

    await expect(getHistoryRows(page).locator(LABEL_SELECTOR)).toBeVisible();
  });

  test('editing and saving it again leaves the first entry unchanged', async ({ page }) => {
    await openApp(page, { route: { name: 'History' } });
    await getHistoryRows(page).click();
    await page.getByRole('button', { name: 'Edit hand' }).click();
    await getNextButton(page).click();
    await answerQuestions(page, { winType: 'ron', isDealer: true, hasRiichi: true });
    await saveScore(page);

    await openApp(page, { route: { name: 'History' } });

    await expect(getHistoryRows(page)).toContainText(['2,900', '2,000']);
  });
});

test.describe('at 00:30 on 8 January 2027 in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });
  test.beforeEach(({ page }) => page.clock.setSystemTime('2027-01-07T15:30:00Z'));

  test('entries of one UTC day are split at local midnight', async ({ page }) => {
    await openSeededHistory(page, 2);

    await expect(page.getByRole('heading')).toHaveText(['History', 'Today', 'Yesterday']);
  });

  test('5,000 entries scroll page by page into the previous year', async ({ page }) => {
    await openSeededHistory(page, 5000);

    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      expect(await page.getByText(/^November \d+, 2026$/).count()).toBeGreaterThan(0);
    }).toPass({ intervals: [100] });
  });
});

test('days are regrouped when the time zone changed in the background', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
  await page.clock.setSystemTime('2027-01-07T15:30:00Z');
  await openSeededHistory(page, 2);

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/London' });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(page.getByRole('heading')).toHaveText(['History', 'Today']);
});
