import { defineConfig } from '@playwright/test';
import { SCREEN_SIZES } from './dev/panel/screenSizes';
import { PREVIEW_URL } from './dev/tooling/addresses';
import { getChromiumOptions } from './dev/tooling/chromiumOptions';

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // At most one per entry of SYNC_SERVER_PORTS.
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: getChromiumOptions(),
    viewport: SCREEN_SIZES.phone,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      timeout: 180_000,
      use: {
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
      },
    },
    {
      name: 'benchmarks',
      testDir: 'benchmarks',
      testMatch: '*.browser.benchmark.ts',
      timeout: 900_000,
    },
  ],
  webServer: {
    command: 'vite build ./dev --logLevel error && vite preview ./dev',
    url: `${PREVIEW_URL}/app.html`,
    env: {
      // A development build reports React's warnings, which fail a test.
      NODE_ENV: process.env.NODE_ENV ?? 'development',
      VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true',
    },
    timeout: 120_000,
  },
});
