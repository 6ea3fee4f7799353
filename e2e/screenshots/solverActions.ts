import type { Page } from '@playwright/test';

import { expect } from '../fixtures';
import { getButton, openTab, pressButton } from '../pageActions';

export async function openSolver(page: Page, mode = 'Formula') {
  await openTab(page, 'Solver');
  await page.getByRole('radio', { name: mode, exact: true }).click();
}

async function selectSearchResult(page: Page, name: string) {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('searchbox').fill(name);
  await sheet.getByRole('button', { name, exact: true }).first().click();
  // The sheet traps the focus until it has faded out.
  await expect(getButton(page, 'Close')).toBeHidden();
}

export async function chooseFormula(page: Page, name: string) {
  await pressButton(page, 'Change formula');
  await selectSearchResult(page, name);
}

export async function chooseSituation(page: Page, name: string) {
  await pressButton(page, /^(Choose a|Change) situation$/);
  await selectSearchResult(page, name);
}
