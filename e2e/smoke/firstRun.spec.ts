import { expect, test } from '../fixtures';
import { getField, openTab, pressButton } from '../pageActions';

test('a new learner solves a problem and finds it in the history after a restart', async ({
  page,
  openApp,
}) => {
  await openApp({ data: { settings: { onboarded: false } } });
  await page.getByRole('radio', { name: 'High school' }).click();
  await pressButton(page, 'Start learning');

  await openTab(page, 'Solver');
  const textsByField = { 'Initial velocity': '36.0 km/h', Acceleration: '2,50', Time: '4.00 s' };
  for (const [name, text] of Object.entries(textsByField)) {
    await getField(page, name).fill(text);
  }
  await page.getByRole('button', { name: 'Solve', exact: true }).first().click();
  await expect(
    page.getByLabel('v equals 20.0 meters per second', { exact: true }),
  ).toBeInViewport();
  await pressButton(page, 'Save to history');
  const historyRow = page.getByRole('button', { name: /^Reopen.*20\.0 meters per second/ });
  await expect(historyRow).toBeVisible();

  await page.reload();
  await openTab(page, 'Solver');
  await expect(historyRow).toBeVisible();
});

test('a lesson, a lab, a question and the settings open without a page error', async ({
  page,
  openApp,
}) => {
  await openApp();
  await pressButton(page, /^Start lesson/);
  await expect(page.getByLabel(/^Step 1 of/)).toBeVisible();

  await openTab(page, 'Labs');
  await pressButton(page, 'Projectile lab');
  await expect(page.getByLabel(/^Time: [1-9]/)).toBeVisible();

  await openTab(page, 'Practice');
  await pressButton(page, /today’s set$/);
  await expect(page.getByLabel('Question 1 of 5')).toBeVisible();

  await openTab(page, 'Me');
  await pressButton(page, /^Settings/);
  await expect(page.getByRole('switch', { name: 'Large text' })).toBeVisible();
});
