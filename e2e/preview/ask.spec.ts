import { tapButton, tapKeys } from '../support/actions';
import { CHANGE_QUESTION, openAsk, submitQuestion } from '../support/ask';
import { expect, test } from '../support/fixtures';

test('acceptance 6: a word problem is interpreted, confirmed and answered', async ({ page }) => {
  await page.goto('/');
  await openAsk(page);

  await submitQuestion(page, CHANGE_QUESTION);

  for (const name of ['Quantity, 4', 'Price, 3.75', 'Payment, 20']) {
    await expect(page.getByRole('button', { name, exact: true })).toBeVisible();
  }
  await tapButton(page, 'Confirm');
  await expect(page.getByLabel('Change, 5', { exact: true })).toBeVisible();
});

test('an answer opens its tool, filled in', async ({ page }) => {
  await page.goto('/');
  await openAsk(page);
  await submitQuestion(page, 'monthly payment on 200k at 6% for 30 years');
  await tapButton(page, 'Confirm');

  await tapButton(page, 'Open in Loan & Mortgage');

  await expect(page.getByRole('textbox', { name: 'Annual rate' })).toHaveValue('6');
});

test('the model is not loaded before the first question', async ({ page }) => {
  const modelUrls: string[] = [];
  page.on('request', (request) => {
    if (/\.onnx|\/ort[.-]/.test(request.url())) modelUrls.push(request.url());
  });
  await page.goto('/');

  await tapKeys(page, '1+2=');
  await openAsk(page);

  await expect(page.getByText('Try one')).toBeVisible();
  expect(modelUrls).toEqual([]);
});
