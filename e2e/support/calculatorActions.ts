import type { Page } from '@playwright/test';

import { tapButton } from './actions';

const LONG_PRESS_MS = 700;

export async function openEditMenu(page: Page): Promise<void> {
  await page.getByTestId('expression').click({ delay: LONG_PRESS_MS });
}

export async function pasteExpression(page: Page, text: string): Promise<void> {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
  await openEditMenu(page);
  await tapButton(page, 'Paste');
}

/** Starts from the Variables sheet or the Memory & Variables tool. */
export async function addVariable(page: Page, name: string, value: string): Promise<void> {
  await tapButton(page, 'Add variable');
  const nameField = page.getByLabel('Name', { exact: true });
  await nameField.fill(name);
  await page.getByLabel('Value', { exact: true }).fill(value);
  await tapButton(page, 'Save');
  await nameField.waitFor({ state: 'detached' });
}
