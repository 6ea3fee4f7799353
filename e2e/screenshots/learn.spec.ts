import { test } from '../fixtures';
import { pressButton } from '../pageActions';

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
  await pressButton(page, /^Friction and inclined planes/);
  await saveScreenshot('learn-topic');
  await page.getByRole('button', { name: 'Verified' }).first().click();
  await saveScreenshot('learn-verified');
  await pressButton(page, 'Close');
  await pressButton(page, 'Show tips');
  await saveScreenshot('learn-tips');
  await pressButton(page, 'Close');
  await page
    .getByRole('button', { name: 'Solve with this formula' })
    .nth(1)
    .scrollIntoViewIfNeeded();
  await saveScreenshot('learn-formula');

  await pressButton(page, 'Start lesson');
  const nextButton = page.getByRole('button', { name: 'Next' });
  await nextButton.click();
  await nextButton.click();
  await saveScreenshot('learn-lesson');
  while (await nextButton.isVisible()) await nextButton.click();
  await pressButton(page, 'Finish');
  await saveScreenshot('learn-topic-done');
});
