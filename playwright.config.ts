import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

const VITE_OPTIONS = '--config dev/preview/vite.config.mts';

const previewPort = process.env.PREVIEW_PORT ?? '5273';
const baseURL = `http://localhost:${previewPort}`;
// The preview proxies /v1 to this port, on which e2e/relay.spec.ts starts the relay.
process.env.RELAY_PORT ??= '8887';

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
  webServer: {
    command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS}`,
    url: baseURL,
    env: { PREVIEW_PORT: previewPort },
    timeout: 180_000,
  },
});
