import type { Page } from '@playwright/test';

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const getField = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export const pressButton = (page: Page, name: string | RegExp) => getButton(page, name).click();

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();
