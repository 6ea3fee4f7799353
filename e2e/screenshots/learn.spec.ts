import { test } from '../fixtures';

test('atlas', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ hasSampleData: true });
  await saveScreenshot('learn-atlas');
  for (const [name, query] of Object.entries({
    results: 'pendlum',
    'other-stages': 'lagrangian',
    empty: 'giraffe',
  })) {
    await page.getByRole('searchbox').fill(query);
    await saveScreenshot(`learn-search-${name}`);
  }
});

test('topic and lesson', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await page.getByRole('searchbox').fill('friction');
  await page.getByRole('button', { name: /^Friction and inclined planes/ }).click();
  await saveScreenshot('learn-topic');
  await page.getByRole('button', { name: 'Verified' }).first().click();
  await saveScreenshot('learn-verified');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Show tips' }).click();
  await saveScreenshot('learn-tips');
  await page.getByRole('button', { name: 'Close' }).click();
  await page
    .getByRole('button', { name: 'Solve with this formula' })
    .nth(1)
    .scrollIntoViewIfNeeded();
  await saveScreenshot('learn-formula');

  await page.getByRole('button', { name: 'Start lesson' }).click();
  const nextButton = page.getByRole('button', { name: 'Next' });
  await nextButton.click();
  await nextButton.click();
  await saveScreenshot('learn-lesson');
  while (await nextButton.isVisible()) await nextButton.click();
  await page.getByRole('button', { name: 'Finish' }).click();
  await saveScreenshot('learn-topic-done');
});
