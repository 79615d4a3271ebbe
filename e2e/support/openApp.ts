import type { Page } from '@playwright/test';

import type { LaunchOptions } from '../../dev/testing/launchOptions';

export async function openApp(page: Page, options: LaunchOptions = {}): Promise<void> {
  await page.goto(`/?${new URLSearchParams({ launch: JSON.stringify(options) })}`);
  await page.getByRole('button').first().waitFor();
}
