import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/preview/findChromium';
import type { PreviewOptions } from './test/e2e/support/preview';

const PORT = Number(process.env.PREVIEW_PORT ?? 8081);
const BASE_URL = `http://localhost:${PORT}`;

// The app ignores a button's second press within 400 ms, which a fast machine would otherwise make.
const ACTION_INTERVAL_MS = 400;

export default defineConfig<PreviewOptions>({
  testDir: 'test/e2e',
  // A journey can run the pose model on several hundred frames.
  timeout: 600_000,
  expect: { timeout: 30_000 },
  workers: 1,
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    hasTouch: true,
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-quic'],
      slowMo: ACTION_INTERVAL_MS,
    },
  },
  projects: [
    { name: 'journeys' },
    { name: 'screenshots', use: { isCapturing: true, deviceScaleFactor: 2 } },
  ],
  webServer: { command: `npm run dev -- --port ${PORT}`, url: BASE_URL, reuseExistingServer: true },
});
