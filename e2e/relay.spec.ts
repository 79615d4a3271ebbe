import { expect, test } from '@playwright/test';

import { startDevelopmentRelay } from '../dev/relay/startDevelopmentRelay';
import { createTemporaryDatabase, runQuery } from '../dev/relay/testing/temporaryDatabase';
import { openApp } from './support/openApp';
import {
  chooseScenario,
  getScanCounter,
  getWatchAdButton,
  pressShutter,
  scanHand,
} from './support/scan';

const relayTest = test.extend<{ databaseUrl: string }>({
  /** Opens the app against the real relay, whose temporary schema is dropped afterwards. */
  async databaseUrl({ page }, runTest) {
    const database = await createTemporaryDatabase();
    try {
      const relay = await startDevelopmentRelay(
        { DATABASE_URL: database.url },
        Number(process.env.RELAY_PORT),
      );
      await openApp(page);
      await chooseScenario(page, { relay: 'real', ad: 'finished' });
      await runTest(database.url);
      await relay.close();
    } finally {
      await database.drop();
    }
  },
});

// The preview's proxy has one target port, so one relay runs at a time.
relayTest.describe.configure({ mode: 'serial' });

relayTest('a scan through the relay is charged in PostgreSQL', async ({ page, databaseUrl }) => {
  await scanHand(page);

  const { rows } = await runQuery(databaseUrl, 'SELECT used FROM device_quotas');
  expect(rows).toEqual([{ used: 1 }]);
});

relayTest("an ad after the relay's 429 adds 5 scans", async ({ page, databaseUrl }) => {
  await scanHand(page);
  const quotaResponse = page.waitForResponse('**/v1/quota');
  await page.getByRole('button', { name: 'Retake' }).click();
  await quotaResponse;
  await runQuery(databaseUrl, 'UPDATE device_quotas SET used = 20');

  await pressShutter(page);
  await getWatchAdButton(page).click();

  await expect(getScanCounter(page)).toHaveText('5 bonus scans left');
});
