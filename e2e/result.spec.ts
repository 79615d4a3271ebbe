import { expect, test, type Page } from '@playwright/test';

import { createScoringInput } from '../dev/hands/scoreNotation';
import {
  createResultLaunch,
  createTableDisplayLaunch,
  PINFU_TSUMO_INPUT,
} from '../dev/testing/resultFixtures';
import { createRules } from '../src/scoring/defaults';
import { getHandTile, getPalette, pickHand, pickTiles } from './support/editor';
import { getHistoryRows, openHistory } from './support/history';
import { openApp } from './support/openApp';
import { answerQuestions, chooseAnswer, getScoreButton } from './support/questions';
import { getNearYaku, getNoYakuHeading, getPaymentSticks, getScoreHeading } from './support/result';
import { selectRuleOption, setSwitch } from './support/settings';

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

test.describe('a win', () => {
  test.beforeEach(({ page }) => openApp(page, createResultLaunch(PINFU_TSUMO_INPUT)));

  test('shows the sticks under their payer', async ({ page }) => {
    await expect(getPaymentSticks(page, 'Dealer pays 2,600')).toHaveText(['1,000 × 2', '100 × 6']);
  });

  test('keeps the hand visible at the last step', async ({ page }) => {
    await page.getByRole('button', { name: 'Winner gets' }).click();

    await expect(page.getByRole('img', { name: /^Hand:/ })).toBeInViewport({ ratio: 1 });
  });

  test('moves the score into the header at the last step', async ({ page }) => {
    await page.getByRole('button', { name: 'Winner gets' }).click();

    await expect(getScoreHeading(page, '5,200').first()).toBeInViewport();
  });

  test('moves the score into the header once it is partly scrolled away', async ({ page }) => {
    await getScoreHeading(page, '5,200').hover();

    await page.mouse.wheel(0, 70);

    await expect(page.getByRole('heading').first()).toHaveText('5,200');
  });

  test('scrolls an explanation that opens below the fold into view', async ({ page }) => {
    await page.getByRole('button', { name: 'Winner gets' }).dispatchEvent('click');

    await expect(page.getByText('everything that the winner collects')).toBeInViewport({
      ratio: 1,
    });
  });

  test('keeps the Show table label on one line at a width of 320 dp', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });

    await expect(page.getByText('Show table')).toHaveCSS('height', '23px');
  });

  test('returns from Table Display on a tap', async ({ page }) => {
    await pressButton(page, 'Show table');

    await page.getByText('Tap anywhere to close').click();

    await expect(getScoreHeading(page, '5,200')).toBeVisible();
  });
});

test('the count-up ends on the exact score', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });

  await openApp(page, createResultLaunch(createScoringInput('19m 19p 19s ESWN WhGR +R')));

  await expect(getScoreHeading(page, '32,000')).toHaveText('32,000');
});

test.describe('a picked hand', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await pickHand(page, '123m 456p 789s 23s 55p +4s');
    await answerQuestions(page, { winType: 'ron' });
  });

  test('is rescored after Change answers', async ({ page }) => {
    await pressButton(page, 'Change answers');
    await chooseAnswer(page, 'Dealer', 'Yes');
    await getScoreButton(page).click();

    await expect(getScoreHeading(page, '1,500')).toBeVisible();
  });

  test('is still in the editor after Edit hand', async ({ page }) => {
    await pressButton(page, 'Edit hand');

    await expect(getHandTile(page, '5p')).toHaveCount(3);
  });

  test('is cleared by New hand', async ({ page }) => {
    await pressButton(page, 'New hand');
    await getPalette(page).waitFor();

    await expect(getHandTile(page, '5p')).toHaveCount(0);
  });
});

test.describe('Settings, opened from a hand that needs open tanyao', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { settings: { rules: createRules({ openTanyao: false }) } });
    await pickHand(page, '234m 456p 23s 55p chi:678s +4s');
    await answerQuestions(page, { winType: 'ron' });
    await getNoYakuHeading(page).waitFor();
    await pressButton(page, 'Change the rule in Settings');
  });

  test('returns to the same explanation when no rule changed', async ({ page }) => {
    await pressButton(page, 'Back');

    await expect(getNearYaku(page, 'Tanyao')).toContainText('this hand wins 1,000');
  });

  test('returns to the score under the new rules', async ({ page }) => {
    await setSwitch(page, 'Open tanyao', true);
    await pressButton(page, 'Back');

    await expect(getScoreHeading(page, '1,000')).toBeVisible();
  });

  test('returns to the editor when the new rules exclude the hand', async ({ page }) => {
    await selectRuleOption(page, '3 players');
    await pressButton(page, 'Back');

    await expect(getPalette(page)).toBeVisible();
  });
});

test.describe('Table Display', () => {
  test('puts the heading below the hint when rotated', async ({ page }) => {
    await openApp(page, createTableDisplayLaunch(PINFU_TSUMO_INPUT));

    await page.getByRole('switch', { name: 'Turn to face the other side' }).check();

    await expect(async () => {
      const headingBox = await page.getByText('20 fu · 4 han').boundingBox();
      const hintBox = await page.getByText('Tap anywhere to close').boundingBox();
      expect(headingBox!.y).toBeGreaterThan(hintBox!.y);
    }).toPass();
  });

  for (const viewport of [
    { width: 320, height: 568 },
    { width: 390, height: 844 },
    { width: 640, height: 360 },
  ]) {
    test(`fits six-digit figures at ${viewport.width}×${viewport.height}`, async ({ page }) => {
      const context = { winType: 'tsumo', firstDraw: true, honba: 1 } as const;
      await page.setViewportSize(viewport);
      await openApp(
        page,
        createTableDisplayLaunch(createScoringInput('WhWhWh GGG RRR EEE S +S', context)),
      );

      for (const text of ['Yakuman × 4', '128,300', '64,100', '32,100', 'Tap anywhere to close']) {
        const element = page.getByText(text);
        await expect(element).toBeInViewport({ ratio: 1 });
        expect(await element.evaluate(node => node.scrollWidth - node.clientWidth)).toBe(0);
      }
    });
  }
});

test('Undo restores an unfinished hand after a saved hand is edited', async ({ page }) => {
  await openApp(page, { historyEntryCount: 1 });
  await pressButton(page, 'Pick tiles');
  await pickTiles(page, '123m');
  await pressButton(page, 'Back');
  await openHistory(page);
  await getHistoryRows(page).first().click();
  await pressButton(page, 'Edit hand');

  await pressButton(page, 'Undo');

  await expect(page.getByText('3 / 14')).toBeVisible();
});
