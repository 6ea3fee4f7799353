import { test } from '../fixtures';

test('onboarding', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ data: { settings: { onboarded: false } } });
  await saveScreenshot('onboarding-empty');
  await page.getByRole('radio', { name: 'High school' }).click();
  await saveScreenshot('onboarding-selected');
});
