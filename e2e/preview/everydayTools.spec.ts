import { openTab, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { fillFields } from '../support/toolActions';

const MORTGAGE = { 'Loan amount': '200000', 'Annual rate': '6', Term: '30' };

test('acceptance 8: 200000 at 6% over 30 years costs 1,199.10 a month, with 30 yearly rows', async ({
  page,
}) => {
  await page.goto('/');
  await openTab(page, 'Tools');
  await tapButton(page, 'Loan & Mortgage');

  await fillFields(page, MORTGAGE);

  await expect(page.getByText('1,199.10', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Year \d+,/ })).toHaveCount(30);
});

test('collapses the result to one line while the form is scrolled', async ({ page }) => {
  await page.goto('/tools/loan');
  await fillFields(page, MORTGAGE);

  await page.getByRole('button', { name: /^Year 20,/ }).scrollIntoViewIfNeeded();

  await expect(page.getByText('431,677.04')).toBeHidden();
  await expect(page.getByText('1,199.10', { exact: true })).toBeInViewport();
});

test('groups digits as they are typed and deleted', async ({ page }) => {
  await page.goto('/tools/loan');
  const field = page.getByRole('textbox', { name: 'Loan amount' });

  await field.pressSequentially('2500000');
  await field.press('Backspace');

  await expect(field).toHaveValue('250,000');
});

test('builds an expression with the toolbar operators', async ({ page }) => {
  await page.goto('/tools/tip-split');
  const field = page.getByRole('textbox', { name: 'Bill' });
  await field.pressSequentially('40');

  await tapButton(page, 'Sign and operators');
  await tapButton(page, 'Plus');
  await page.keyboard.type('60');

  await expect(page.getByText('57.50', { exact: true })).toBeVisible();
});

test('saves from the keyboard toolbar', async ({ page }) => {
  await page.goto('/tools');
  await tapButton(page, 'Tip & Split');
  await fillFields(page, { Bill: '$1,250.50' });

  await tapButton(page, 'Save to history');
  await tapButton(page, 'Back');
  await openTab(page, 'History');

  await expect(page.getByText('1,250.50 + 15%, 2 people')).toBeVisible();
});
