import type { Page } from '@playwright/test';

import { getKeyNames } from '../../test/keyNames';

export async function tapButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).tap();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).tap();
}

/** Taps one calculator key for each character of keys, such as `200+10%=`. */
export async function tapKeys(page: Page, keys: string): Promise<void> {
  for (const name of getKeyNames(keys)) await tapButton(page, name);
}
