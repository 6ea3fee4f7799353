import type { Page } from '@playwright/test';
import { subDays } from 'date-fns/subDays';
import { readFileSync } from 'node:fs';

import { topics } from '@/content/topicCatalog';
import { formatJsonExport } from '@/domain/export/formatJsonExport';
import { formatDateKey } from '@/domain/records/formatDateKey';
import { buildAttempt, buildDailySet, buildUserData } from '@test/builders/records';

import { test } from '../fixtures';
import { getButton, openTab, pressButton } from '../pageActions';

const formatOneExport = JSON.parse(readFileSync('test/fixtures/format-1/export.json', 'utf8'));

async function openSettings(page: Page) {
  await openTab(page, 'Me');
  await pressButton(page, /^Settings/);
}

async function chooseFile(page: Page, buttonName: string | RegExp, name: string, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

/** A toast covers the header, and is mounted again when the sheet that showed it closes. */
async function waitForToastToHide(page: Page) {
  await getButton(page, 'Close').waitFor({ state: 'hidden' });
  await page.getByRole('alert').waitFor({ state: 'hidden' });
}

test('a new learner', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openTab(page, 'Me');
  await saveScreenshot('me-empty');
  await pressButton(page, /^Change stage/);
  await saveScreenshot('me-stage-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, /^About/);
  await saveScreenshot('about');
  await page.getByText(/CODATA/).scrollIntoViewIfNeeded();
  await saveScreenshot('about-privacy');
});

test('settings and reminders', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ hasSampleData: true, reminderPermission: 'denied' });
  await openSettings(page);
  await saveScreenshot('settings');
  await pressButton(page, /^Daily reminder/);
  await saveScreenshot('settings-reminder-sheet');
  await pressButton(page, 'Set reminder');
  await saveScreenshot('settings-notifications-off');
  await pressButton(page, /^Daily reminder/);
  await saveScreenshot('settings-reminder-edit');
  await pressButton(page, 'Close');
  await pressButton(page, /^Reset all data/);
  await saveScreenshot('settings-reset-sheet');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Go back');
  await saveScreenshot('me');
});

test('import', async ({ page, openApp, saveScreenshot, largeText }) => {
  const settings = { ...formatOneExport.settings, theme: 'system', largeText };
  const exportText = JSON.stringify({ ...formatOneExport, settings });
  await openApp();
  await openSettings(page);
  await page.getByRole('button', { name: /^Reset all data/ }).scrollIntoViewIfNeeded();
  await saveScreenshot('settings-nothing-to-export');
  await chooseFile(page, /^Import JSON/, 'homework.txt', 'Question 1');
  await saveScreenshot('import-error');
  await chooseFile(page, 'Choose another file', 'fulcrum-2027-03-01.json', exportText);
  await saveScreenshot('import-preview');
  await pressButton(page, 'Import');
  await saveScreenshot('import-complete');
  await waitForToastToHide(page);
  await chooseFile(page, /^Import JSON/, 'fulcrum-2027-03-01.json', exportText);
  await saveScreenshot('import-nothing-new');
});

test('the sponsor banner', async ({ page, openApp, saveScreenshot }) => {
  const ad = {
    title: 'City Science Museum',
    text: 'Free entry for students on Sundays',
    image: 'https://example.com/logo.png',
    link: 'https://example.com',
  };
  await page.route('**/ad.json', (route) => route.fulfill({ json: ad }));
  await page.route(ad.image, (route) => route.fulfill({ path: 'assets/icon.png' }));
  await openApp({ adUrl: '/ad.json' });
  await openTab(page, 'Me');
  await page.getByRole('link', { name: /^Ad:/ }).waitFor();
  await saveScreenshot('me-sponsor-banner');
});

test('a long streak', async ({ page, openApp, saveScreenshot, largeText }) => {
  const days = Array.from({ length: 1024 }, (_, index) => subDays(new Date(), index));
  const attempts = Array.from({ length: 10 * days.length }, (_, index) =>
    buildAttempt({
      id: `attempt-${index}`,
      topicId: topics[index % topics.length].id,
      correct: index % 7 > index / 3000,
      createdAt: days[Math.floor(index / 10)].toISOString(),
    }),
  );
  const dailySets = days.slice(1).map((day) => buildDailySet({ date: formatDateKey(day) }));
  const settings = { stage: 'advanced-university', largeText } as const;
  // These records exceed the length limit of the preview's URL, so they are imported.
  const exportText = formatJsonExport(buildUserData({ attempts, dailySets, settings }), new Date());
  await openApp({ hasAd: true });
  await openSettings(page);
  await chooseFile(page, /^Import JSON/, 'fulcrum.json', exportText);
  await pressButton(page, 'Import');
  await page.getByText('Import complete').waitFor();
  await waitForToastToHide(page);
  await pressButton(page, 'Go back');
  await getButton(page, /^Change stage/).scrollIntoViewIfNeeded();
  await saveScreenshot('me-long-streak');
  await pressButton(page, /^Progress/);
  await saveScreenshot('progress-long-streak');
  await openTab(page, 'Practice');
  await saveScreenshot('practice-long-streak');
  await getButton(page, /% correct$/)
    .last()
    .scrollIntoViewIfNeeded();
  await saveScreenshot('practice-topics');
});

test('a failed save and a rendering error', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openSettings(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Injected storage failure');
    };
  });
  await page.getByRole('switch', { name: 'Reduce motion' }).click();
  await page.getByText(/^Couldn.t save/).waitFor();
  await saveScreenshot('settings-save-failed');
  await waitForToastToHide(page);

  // The Practice screen calls Math.imul while rendering, to hash the seed of the daily set.
  await page.evaluate(() => {
    Math.imul = () => {
      throw new Error('Injected rendering failure');
    };
  });
  await openTab(page, 'Practice');
  await page.getByText('Something went wrong').waitFor();
  await saveScreenshot('error-screen');
});
