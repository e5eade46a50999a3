import type { Page } from '@playwright/test';

export async function fillFields(page: Page, textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }
}

export async function chooseOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).tap();
}
