import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { test } from '../fixtures';
import { openTab, pressButton } from '../pageActions';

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
  await pressButton(page, 'Dismiss message');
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
