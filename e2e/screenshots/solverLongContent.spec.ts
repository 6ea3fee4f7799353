import type { Locator, Page } from '@playwright/test';

import { expect, test } from '../fixtures';
import { getButton, getField, pressButton } from '../pageActions';
import { chooseFormula, chooseSituation, openSolver } from './solverActions';

const scrollToElement = (locator: Locator) =>
  locator.first().evaluate((element) => {
    element.style.scrollMarginTop = '72px';
    element.scrollIntoView();
  });

async function solveProblem(page: Page) {
  await pressButton(page, 'Solve');
  await expect(page.getByText('Before rounding').first()).toBeInViewport();
}

test('solver long formulas', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ hasAd: true });
  await openSolver(page);
  await chooseFormula(page, 'Cooling a drink with ice');
  await pressButton(page, 'Try an example');
  await scrollToElement(page.getByRole('textbox'));
  await saveScreenshot('solver-long-form');

  await chooseFormula(page, 'Heat conduction');
  await pressButton(page, 'Try an example');
  await pressButton(page, /^Thermal conductivity unit/);
  await page.getByRole('dialog').getByRole('radio').last().click();
  await scrollToElement(getField(page, 'Thermal conductivity'));
  await saveScreenshot('solver-long-unit');

  await chooseFormula(page, "Planck's radiation law");
  await pressButton(page, 'Try an example');
  await solveProblem(page);
  await saveScreenshot('solver-long-answer');
  await scrollToElement(page.getByText('Substitute'));
  await saveScreenshot('solver-long-substitution');
});

test('solver long situations', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ hasAd: true });
  await openSolver(page, 'Multi-step');
  await chooseSituation(page, 'Resolving two distant points');
  await getButton(page, 'Add another quantity').scrollIntoViewIfNeeded();
  await saveScreenshot('solver-long-names');

  await chooseSituation(page, 'Glancing collision');
  await pressButton(page, 'Try an example');
  await solveProblem(page);
  await saveScreenshot('solver-long-chain-answer');
  await scrollToElement(page.getByLabel('Step 3'));
  await saveScreenshot('solver-long-chain');
});

test('solver combined equation', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openSolver(page, 'Multi-step');
  await chooseSituation(page, 'Heating ice into water or steam');
  await pressButton(page, 'Try an example');
  await page.getByRole('radio', { name: 'Find Mass' }).click();
  await getField(page, 'Total heat to end as steam').fill('900');
  await getField(page, 'Total heat to end as steam').blur();
  await solveProblem(page);
  await scrollToElement(page.getByLabel('Step 3'));
  await saveScreenshot('solver-combined-equation');
});

test('solver added quantities', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openSolver(page, 'Multi-step');
  await chooseSituation(page, 'Rotating body');
  await pressButton(page, 'Add another quantity');
  await saveScreenshot('solver-add-quantity');
  await page.getByRole('radio', { name: 'Diameter', exact: true }).click();
  await expect(getButton(page, 'Close')).toBeHidden();
  await getField(page, 'Diameter').fill('0.50');
  await getField(page, 'Diameter').blur();
  await pressButton(page, 'Clear values');
  await expect(getField(page, 'Diameter')).toBeHidden();
  await pressButton(page, 'Undo');
  await expect(getField(page, 'Diameter')).toHaveValue('0.50');

  await pressButton(page, 'Clear values');
  await page.getByRole('radio', { name: 'Find Radius' }).click();
  await pressButton(page, 'Solve');
  await pressButton(page, 'Enter Diameter');
  await expect(getField(page, 'Diameter')).toBeFocused();
  await expect(getField(page, 'Diameter')).toHaveValue('');
});
