import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

const previewPort = process.env.PREVIEW_PORT ?? '5273';
const baseURL = `http://localhost:${previewPort}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: 'npm run dev', url: baseURL, env: { PREVIEW_PORT: previewPort } },
});
