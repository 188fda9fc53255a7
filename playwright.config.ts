import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/chromium';

const PORT = 4173;

export const webServer = {
  command: `sirv dev/dist --single --dev --quiet --port ${PORT}`,
  port: PORT,
};

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer,
});
