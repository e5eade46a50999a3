import type { Page } from '@playwright/test';

import { tapButton } from './actions';

export const CHANGE_QUESTION =
  'I bought 4 notebooks at 3.75 each and paid with 20. How much change?';

export async function openAsk(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Ask' }).tap();
}

export async function submitQuestion(page: Page, question: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Ask in plain English' }).fill(question);
  await tapButton(page, 'Submit question');
}
