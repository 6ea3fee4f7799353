import type { Page } from '@playwright/test';

import { expect, test } from '../fixtures';
import { openTab, pressButton } from '../pageActions';

async function openPlanList(page: Page) {
  await openTab(page, 'Me');
  await pressButton(page, /^Exam plans/);
}

const scrollToFormEnd = (page: Page) =>
  page.getByText('Pick a date and topics to see it.').scrollIntoViewIfNeeded();

async function saveAndExpectError(page: Page, message: string) {
  await pressButton(page, 'Save plan');
  await expect(page.getByText(message)).toBeInViewport({ ratio: 1 });
}

test('plan form', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openPlanList(page);
  await saveScreenshot('plans-empty');
  await pressButton(page, 'New plan');
  await page.getByLabel('Minutes a day').fill('900');
  await scrollToFormEnd(page);
  await saveAndExpectError(page, 'Give your plan a name');
  await saveScreenshot('plans-form-errors');
  await page.getByLabel('Plan name').fill('Spring midterm');
  await scrollToFormEnd(page);
  await saveAndExpectError(page, 'Pick the day of your test');
  await pressButton(page, /^Test date/);
  await pressButton(page, 'Next month');
  await saveScreenshot('plans-date-picker');
  await pressButton(page, /day, \w+ 1(,|$)/);
  await pressButton(page, /^Topics/);
  await pressButton(page, 'Select all');
  await saveScreenshot('plans-topic-picker');
  await pressButton(page, /^Done/);
  await page.getByLabel('Plan name').scrollIntoViewIfNeeded();
  await saveAndExpectError(page, 'Enter 5 to 240 minutes');
  await pressButton(page, '15 minutes');
  await page.getByText('Reviews').scrollIntoViewIfNeeded();
  await saveScreenshot('plans-form');
  await pressButton(page, 'Go back');
  await saveScreenshot('plans-discard');
});

test('plan detail', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ hasSampleData: true });
  await openPlanList(page);
  await saveScreenshot('plans-list');
  await pressButton(page, /^Mechanics test/);
  await saveScreenshot('plans-detail');
  await pressButton(page, /, Today/);
  await saveScreenshot('plans-calendar');
  await pressButton(page, 'Go back');
  await pressButton(page, /^End-of-term/);
  await saveScreenshot('plans-finished');
  await pressButton(page, 'Delete plan');
  await saveScreenshot('plans-delete');
});
