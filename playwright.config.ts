import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/preview/findChromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 8081);
const BASE_URL = `http://localhost:${PORT}`;

export default defineConfig({
  // A journey can run the pose model on several hundred frames.
  timeout: 600_000,
  expect: { timeout: 30_000 },
  workers: 1,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    hasTouch: true,
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  projects: [
    { name: 'journeys', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: { command: `npm run dev -- --port ${PORT}`, url: BASE_URL, reuseExistingServer: true },
});
