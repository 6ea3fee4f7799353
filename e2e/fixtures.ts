import { test as baseTest, expect } from '@playwright/test';

import type { PreviewOptions } from '../dev/readPreviewOptions';

const TRANSITION_DURATION_MS = 400;

export type AppOptions = {
  largeText: boolean;
  /** The heights of the status bar and the home bar, in points. */
  safeAreaInsets: { top: number; bottom: number };
};

type AppFixtures = {
  /** Opens the preview for an onboarded learner, without an ad unless `options` asks for one. */
  openApp: (options?: PreviewOptions) => Promise<void>;
  /** Writes artifacts/screenshots/<project>/<name>.png. */
  saveScreenshot: (name: string) => Promise<void>;
};

export const test = baseTest.extend<AppOptions & AppFixtures>({
  largeText: [false, { option: true }],
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],

  openApp: async ({ page, largeText }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    // Without its sockets, Metro cannot reload the page when a file changes during a run.
    await page.routeWebSocket(/.*/, () => undefined);

    await provide(async (options = {}) => {
      const settings = { onboarded: true, largeText, ...options.data?.settings };
      const preview = { hasAd: false, ...options, data: { ...options.data, settings } };
      await page.goto(`/?preview=${encodeURIComponent(JSON.stringify(preview))}`);
      await page.getByRole('heading').first().waitFor({ timeout: 240_000 });
    });

    expect(pageErrors).toEqual([]);
  },

  saveScreenshot: async ({ page, context, safeAreaInsets }, provide, { project }) => {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });

    await provide(async (name) => {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({ path: `artifacts/screenshots/${project.name}/${name}.png` });
    });
  },
});

export { expect };
