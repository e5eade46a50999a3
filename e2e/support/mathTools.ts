import type { Page } from '@playwright/test';

import { tapButton } from './actions';

export async function plotFunctions(page: Page, texts: string[]): Promise<void> {
  for (const [index, text] of texts.entries()) {
    if (index > 0) await tapButton(page, 'Add function');
    await page.getByRole('textbox', { name: `Function ${index + 1}` }).fill(text);
  }
  await tapButton(page, 'Done');
  await page.getByRole('radio', { name: 'Select function 1' }).tap();
}

/** Points per graph unit in the home view. */
const HOME_SCALE = 35;

/** Returns the page position of the graph point (x, y) in the home view. */
export async function locateGraphPoint(
  page: Page,
  x: number,
  y: number,
): Promise<{ x: number; y: number }> {
  const box = await page.getByRole('slider').boundingBox();
  if (!box) throw new Error('The graph is not visible');
  return { x: box.x + box.width / 2 + x * HOME_SCALE, y: box.y + box.height / 2 - y * HOME_SCALE };
}
