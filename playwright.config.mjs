import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './tests/support/chromium.mjs';

const baseURL = 'http://127.0.0.1:4173';

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, baseURL, launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  webServer: { command: 'npm run serve -- --quiet', url: baseURL },
});
