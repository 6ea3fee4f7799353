import { expect, test } from '../fixtures';

test('a new learner solves a problem and finds it in the history after a restart', async ({
  page,
  openApp,
}) => {
  await openApp({ data: { settings: { onboarded: false } } });
  await page.getByRole('radio', { name: 'High school' }).click();
  await page.getByRole('button', { name: 'Start learning' }).click();

  await page.getByRole('tab', { name: 'Solver' }).click();
  const textsByField = { 'Initial velocity': '36.0 km/h', Acceleration: '2,50', Time: '4.00 s' };
  for (const [name, text] of Object.entries(textsByField)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
  await page.getByRole('button', { name: 'Solve', exact: true }).first().click();
  await expect(
    page.getByLabel('v equals 20.0 meters per second', { exact: true }),
  ).toBeInViewport();
  await page.getByRole('button', { name: 'Save to history' }).click();
  const historyRow = page.getByRole('button', { name: /^Reopen.*20\.0 meters per second/ });
  await expect(historyRow).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'Solver' }).click();
  await expect(historyRow).toBeVisible();
});

test('a lesson, a lab, a question and the settings open without a page error', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.getByRole('button', { name: /^Start lesson/ }).click();
  await expect(page.getByLabel(/^Step 1 of/)).toBeVisible();

  await page.getByRole('tab', { name: 'Labs' }).click();
  await page.getByRole('button', { name: 'Projectile lab' }).click();
  await expect(page.getByLabel(/^Time: [1-9]/)).toBeVisible();

  await page.getByRole('tab', { name: 'Practice' }).click();
  await page.getByRole('button', { name: /today’s set$/ }).click();
  await expect(page.getByLabel('Question 1 of 5')).toBeVisible();

  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await page.getByRole('button', { name: /^Settings/ }).click();
  await expect(page.getByRole('switch', { name: 'Large text' })).toBeVisible();
});
