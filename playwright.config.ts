import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/chromium';

// APP_URL names a running `npm run dev` to test, instead of a production build made for the run.
const { APP_URL, TEST_PORT = '28417', CI } = process.env;
const baseURL = APP_URL ?? `http://localhost:${TEST_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: APP_URL
    ? undefined
    : {
        command: 'npm run dev -- --built',
        env: { PORT: TEST_PORT },
        url: baseURL,
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 5_000 },
      },
});
