import { defineConfig } from '@playwright/test';

import type { AppOptions } from './e2e/fixtures';
import { findChromium } from './scripts/findChromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 8081);
const BUNDLE_TIMEOUT_MS = 300_000;

export default defineConfig<AppOptions>({
  outputDir: 'artifacts/playwright',
  timeout: BUNDLE_TIMEOUT_MS,
  expect: { timeout: 15_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    safeAreaInsets: { top: 47, bottom: 34 },
    deviceScaleFactor: 2,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'smoke', testDir: 'e2e/smoke' },
    { name: 'dark', testDir: 'e2e/screenshots', use: { colorScheme: 'dark' } },
    { name: 'light', testDir: 'e2e/screenshots', use: { colorScheme: 'light' } },
    {
      name: 'small',
      testDir: 'e2e/screenshots',
      use: {
        colorScheme: 'dark',
        viewport: { width: 360, height: 640 },
        safeAreaInsets: { top: 24, bottom: 24 },
        largeText: true,
      },
    },
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    url: `http://localhost:${PORT}/status`,
    reuseExistingServer: !process.env.CI,
    timeout: BUNDLE_TIMEOUT_MS,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
