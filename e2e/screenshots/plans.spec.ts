import type { Page } from '@playwright/test';

import { expect, test } from '../fixtures';
import { getButton, openTab, pressButton } from '../pageActions';

// Each has 60 characters, the limit of a plan name.
const LONG_NAME = 'Comprehensive end-of-year examination on mechanics and waves';
const UNBROKEN_NAME = 'PHYS101_Comprehensive_Final_Examination_Winter_Semester_2027';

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

async function fillFormWithAllTopics(page: Page, name: string, dayName: RegExp) {
  await pressButton(page, 'New plan');
  await page.getByLabel('Plan name').fill(name);
  await pressButton(page, /^Test date/);
  await pressButton(page, dayName);
  await pressButton(page, /^Topics/);
  await page.getByRole('dialog').getByRole('radio', { name: 'All stages' }).click();
  await pressButton(page, 'Select all');
  await pressButton(page, /^Done/);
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
  await getButton(page, 'Delete plan').scrollIntoViewIfNeeded();
  await saveScreenshot('plans-calendar');
  await pressButton(page, /, Today/);
  await saveScreenshot('plans-day-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit plan');
  await saveScreenshot('plans-edit');
  await pressButton(page, 'Go back');
  await pressButton(page, 'Go back');
  await pressButton(page, /^End-of-term/);
  await saveScreenshot('plans-finished');
  await pressButton(page, 'Edit plan');
  await page.getByLabel('Plan name').fill('Winter exam');
  await page.getByText(/^No days are left/).scrollIntoViewIfNeeded();
  await saveScreenshot('plans-finished-edit');
  await pressButton(page, 'Save plan');
  await expect(page.getByRole('heading', { name: 'Winter exam' })).toBeVisible();
  await pressButton(page, 'Delete plan');
  await saveScreenshot('plans-delete');
});

test('every topic, from the day before the test to test day', async ({
  page,
  openApp,
  saveScreenshot,
}) => {
  await page.clock.setSystemTime('2027-03-01T10:00');
  await openApp({ hasAd: true });
  await openPlanList(page);
  await fillFormWithAllTopics(page, UNBROKEN_NAME, /March 31$/);
  await pressButton(page, 'Save plan');
  await saveScreenshot('plans-unbroken-name');
  await pressButton(page, 'Delete plan');
  await saveScreenshot('plans-unbroken-name-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Go back');

  await fillFormWithAllTopics(page, LONG_NAME, /March 2$/);
  await saveScreenshot('plans-form-all-topics');
  await pressButton(page, 'Save plan');
  await saveScreenshot('plans-test-tomorrow');
  await page.getByRole('checkbox').last().click();
  await getButton(page, /^Show 10 more/).scrollIntoViewIfNeeded();
  await saveScreenshot('plans-many-tasks');
  await pressButton(page, 'Go back');
  await saveScreenshot('plans-list-long-names');
  await pressButton(page, 'Go back');
  await saveScreenshot('me-test-tomorrow');

  await page.clock.setSystemTime('2027-03-02T08:00');
  await openApp({ hasAd: true });
  await openTab(page, 'Me');
  await pressButton(page, /^Next exam/);
  await saveScreenshot('plans-test-day');
});
