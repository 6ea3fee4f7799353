import { expect, test } from '../fixtures';
import { getButton, getField, pressButton } from '../pageActions';
import { chooseFormula, chooseSituation, openSolver } from './solverActions';

test('solver formula', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openSolver(page);
  await saveScreenshot('solver-start');
  await pressButton(page, 'Final velocity is the unknown');
  await expect(getField(page, 'Final velocity')).toBeFocused();
  await pressButton(page, 'Change formula');
  await saveScreenshot('solver-picker');
  await page.getByRole('searchbox', { name: 'Search formulas', exact: true }).fill('zzzz');
  await saveScreenshot('solver-picker-empty');
  await pressButton(page, 'Close');

  await chooseFormula(page, 'Period of a simple pendulum');
  await getField(page, 'Length').fill('75.0');
  await saveScreenshot('solver-toolbar');
  await pressButton(page, 'Next field');
  await expect(getField(page, 'Gravitational acceleration')).toBeFocused();
  await pressButton(page, /^Length unit/);
  await saveScreenshot('solver-units');
  await page.getByRole('radio', { name: 'centimeters' }).click();
  // Playwright scrolls the page while the fading sheet intercepts its click.
  await expect(getButton(page, 'Close')).toBeHidden();
  await pressButton(page, /^Common values/);
  await saveScreenshot('solver-common-values');
  await page.getByRole('radio', { name: /^Earth/ }).click();
  await saveScreenshot('solver-form');

  await pressButton(page, 'Solve');
  await expect(page.getByText('Before rounding')).toBeInViewport();
  await saveScreenshot('solver-result');
  await pressButton(page, 'Save to history');
  await getButton(page, /^Reopen/).scrollIntoViewIfNeeded();
  await saveScreenshot('solver-result-saved');
  await pressButton(page, 'Use in another formula');
  await saveScreenshot('solver-carry-picker');
  await getButton(page, /\. As /)
    .first()
    .click();
  await saveScreenshot('solver-carried');
});

test('solver errors and roots', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openSolver(page);
  await chooseFormula(page, 'Displacement with constant acceleration');
  await getField(page, 'Initial velocity').fill('1,500');
  await getField(page, 'Time').fill('5 km');
  await pressButton(page, 'Hide keyboard and solve');
  await saveScreenshot('solver-field-errors');
  await pressButton(page, 'Try an example');
  await saveScreenshot('solver-example');
  await pressButton(page, 'Solve');
  await saveScreenshot('solver-two-roots');
  await getField(page, 'Displacement').fill('500');
  await pressButton(page, 'Hide keyboard and solve');
  await saveScreenshot('solver-no-solution');
});

test('solver close roots and a dropped sign', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openSolver(page);
  await chooseFormula(page, 'Beat frequency');
  await page.getByRole('radio', { name: 'Find Second frequency' }).click();
  await getField(page, 'Beat frequency').fill('4');
  await getField(page, 'First frequency').fill('440');
  await pressButton(page, 'Hide keyboard and solve');
  await expect(page.getByText('Before rounding: 436 Hz')).toBeInViewport();
  await saveScreenshot('solver-close-roots');

  await chooseFormula(page, 'Period of a simple pendulum');
  await getField(page, 'Length').fill('2 m down');
  await getField(page, 'Gravitational acceleration').fill('-9.8');
  await page.getByText(/^Read as 9.8/).scrollIntoViewIfNeeded();
  await saveScreenshot('solver-dropped-sign');
});

test('solver limits and conditions', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ hasAd: true });
  await openSolver(page);
  await chooseFormula(page, 'Refractive index');
  await page.getByRole('textbox').fill('3.00e8');
  await saveScreenshot('solver-toolbar-ad');
  await pressButton(page, 'Hide keyboard and solve');
  await expect(page.getByText('No physical solution')).toBeInViewport();
  await saveScreenshot('solver-limit');

  await chooseFormula(page, 'Harmonics of a pipe closed at one end');
  for (const field of await page.getByRole('textbox').all()) await field.fill('2');
  await pressButton(page, 'Hide keyboard and solve');
  await expect(page.getByText('does not apply')).toBeInViewport();
  await saveScreenshot('solver-condition');
});

test('solver infinite value', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openSolver(page);
  await chooseFormula(page, 'Thin lens and mirror equation');
  await pressButton(page, 'Set Object distance to infinity');
  await saveScreenshot('solver-infinite');
  await page.getByRole('textbox').last().fill('12.0');
  await pressButton(page, 'Hide keyboard and solve');
  await expect(page.getByText('Before rounding: 12.0 cm')).toBeInViewport();
});

test('solver toolbar keeps the focus', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openSolver(page, 'Convert');
  await getField(page, 'Value to convert').fill('5.5');
  await pressButton(page, 'Times ten to the power');
  await pressButton(page, 'Change sign');
  await page.keyboard.type('7');
  await expect(getField(page, 'Value to convert')).toHaveValue('5.5×10^-7');
  await saveScreenshot('solver-convert-typing');
});

test('solver finder', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openSolver(page);
  await pressButton(page, 'Change formula');
  await page.getByRole('radio', { name: 'By quantities' }).click();
  await saveScreenshot('solver-finder-empty');
  for (const name of ['Mass', 'Speed']) {
    await pressButton(page, 'Add a quantity you have');
    await pressButton(page, name);
  }
  await pressButton(page, 'Choose the quantity you want');
  await saveScreenshot('solver-finder-quantities');
  await pressButton(page, 'Energy');
  await saveScreenshot('solver-finder');
});

test('solver history', async ({ page, openApp, saveScreenshot }) => {
  await openApp({ hasSampleData: true });
  await openSolver(page);
  await getButton(page, /^Reopen/)
    .last()
    .scrollIntoViewIfNeeded();
  await saveScreenshot('solver-history');

  const row = getButton(page, /^Reopen/).last();
  await row.hover();
  await page.mouse.down();
  await page.mouse.move(40, ((await row.boundingBox())?.y ?? 0) + 40, { steps: 12 });
  await saveScreenshot('solver-history-swipe');
  await page.mouse.up();
  await expect(getButton(page, 'See all (11)')).toBeVisible();
  await saveScreenshot('solver-history-deleted');
  await pressButton(page, 'Undo');
  await pressButton(page, 'See all (12)');
  await saveScreenshot('solver-history-all');
});

test('solver convert', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openSolver(page, 'Convert');
  await saveScreenshot('solver-convert-empty');
  await pressButton(page, '60 mph');
  await saveScreenshot('solver-convert');
  await getField(page, 'Value to convert').fill('60 glorbs');
  await pressButton(page, 'Hide keyboard');
  await saveScreenshot('solver-convert-error');
  await pressButton(page, 'Constants');
  await saveScreenshot('solver-constants');
});

test('solver multi-step', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await openSolver(page, 'Multi-step');
  await saveScreenshot('solver-multi-step-empty');
  await pressButton(page, 'Choose a situation');
  await saveScreenshot('solver-situations');
  await pressButton(page, 'Close');
  await chooseSituation(page, 'Constant acceleration');
  await saveScreenshot('solver-multi-step-form');
  await pressButton(page, 'Diagram and assumptions');
  await saveScreenshot('solver-multi-step-details');
  await pressButton(page, 'Hide details');
  await pressButton(page, /^Find: /);
  await saveScreenshot('solver-multi-step-unknowns');
  await pressButton(page, 'Close');
  // The browser returns the focus when the sheet has faded out, which cancels a running scroll.
  await expect(getButton(page, 'Close')).toBeHidden();
  await pressButton(page, 'Try an example');
  await expect(getField(page, 'Final velocity')).toBeInViewport();
  await saveScreenshot('solver-multi-step-example');
  await pressButton(page, 'Solve');
  await expect(page.getByText('Before rounding')).toBeInViewport();
  await saveScreenshot('solver-multi-step-result');
  await page.getByText('Your values also give').scrollIntoViewIfNeeded();
  await saveScreenshot('solver-multi-step-others');
  await pressButton(page, /^Net work: /);
  await expect(page.getByRole('heading', { name: 'Net work' })).toBeInViewport();
  await getField(page, 'Time').fill('20.0');
  await pressButton(page, 'Hide keyboard and solve');
  await expect(page.getByText('These values contradict each other')).toBeInViewport();
  await saveScreenshot('solver-multi-step-contradiction');
  await getField(page, 'Time').fill('');
  await getField(page, 'Mass').fill('');
  await pressButton(page, 'Hide keyboard and solve');
  await expect(page.getByText('Not enough to find')).toBeInViewport();
  await saveScreenshot('solver-multi-step-insufficient');
  await pressButton(page, 'Enter Mass');
  await expect(getField(page, 'Mass')).toBeFocused();
});
