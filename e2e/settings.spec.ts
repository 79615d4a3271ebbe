import { expect, test } from '@playwright/test';

import { openApp } from './support/openApp';
import { openSettingsScreen, selectRuleOption, setSwitch } from './support/settings';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openSettingsScreen(page);
});

test('house rules survive a relaunch', async ({ page }) => {
  await setSwitch(page, 'Red dora', false);
  await selectRuleOption(page, '3 players');
  await selectRuleOption(page, 'Split payment');

  await openApp(page, { route: { name: 'Settings' } });

  await expect(page.getByRole('switch', { name: 'Red dora' })).not.toBeChecked();
  await expect(page.getByRole('radio', { name: 'Split payment' })).toBeChecked();
});

test('Home shows when three-player rules are on', async ({ page }) => {
  await selectRuleOption(page, '3 players');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('3-player rules')).toBeVisible();
});

test('the chosen language survives a relaunch', async ({ page }) => {
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await page.getByRole('heading', { name: '設定' }).waitFor();

  await openApp(page);

  await expect(page.getByRole('button', { name: '牌を選ぶ' })).toBeVisible();
});

test('a term in a rule opens its explanation and leaves the rule unchanged', async ({ page }) => {
  await page.getByRole('link', { name: 'red five' }).click();
  await page.getByRole('button', { name: 'Got it' }).click();

  await expect(page.getByRole('switch', { name: 'Red dora' })).toBeChecked();
});
