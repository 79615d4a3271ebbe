import { expect, test } from '@playwright/test';

import { openApp } from './support/openApp';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test.beforeEach(async ({ page }) => {
  await openApp(page, { route: { name: 'Settings' } });
});

test('a double tap on a term link leaves its sheet open', async ({ page }) => {
  await page.getByRole('link', { name: 'chi', exact: true }).dblclick();

  await expect(page.getByRole('button', { name: 'Got it' })).toBeInViewport({ ratio: 1 });
});

test('a backdrop tap closes an open sheet', async ({ page }) => {
  await page.getByRole('link', { name: 'chi', exact: true }).click();
  await page.getByRole('dialog').waitFor();

  // Retries because the backdrop ignores taps until the sheet is fully open.
  await expect(async () => {
    await page.mouse.click(5, 100);
    await expect(page.getByRole('dialog')).toBeHidden({ timeout: 1000 });
  }).toPass();
});
