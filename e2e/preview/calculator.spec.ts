import type { Page } from '@playwright/test';

import { openTab, tapButton, tapKeys } from '../support/actions';
import { openEditMenu, pasteExpression } from '../support/calculatorActions';
import { expect, test } from '../support/fixtures';

async function expectExpression(page: Page, text: string): Promise<void> {
  await expect(page.getByTestId('expression')).toHaveAccessibleName(`Expression: ${text}`);
}

async function swipeVertically(page: Page, startY: number, endY: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const stepCount = 8;
  for (let step = 0; step <= stepCount; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: 150, y: startY + ((endY - startY) * step) / stepCount }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance 1: 200+10% shows 220 without Equals', async ({ page }) => {
  await tapKeys(page, '200+10%');

  await expect(page.getByTestId('live-result')).toHaveText('220');
});

test('acceptance 2: 0.1+0.2 is 0.3 and appears in History under today', async ({ page }) => {
  await tapKeys(page, '0.1+0.2=');
  await expect(page.getByTestId('final-result').getByText('0.3', { exact: true })).toBeVisible();

  await openTab(page, 'History');

  await expect(page.getByText('Today', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^0\.1 \+ 0\.2.*0\.3/ })).toBeVisible();
});

test('acceptance 3: 1/3+1/6 shows 0.5 and the fraction 1/2', async ({ page }) => {
  await tapKeys(page, '1/3+1/6');

  const liveResult = page.getByTestId('live-result');
  await expect(liveResult.getByText('0.5', { exact: true })).toBeVisible();
  await expect(liveResult.getByLabel('1 over 2', { exact: true })).toBeVisible();
});

test('acceptance 4: 170! reads 7.2574156153E306', async ({ page }) => {
  await tapKeys(page, '170');
  await tapButton(page, 'Scientific');
  await tapButton(page, 'Factorial');
  await tapButton(page, 'Equals');

  const result = page.getByTestId('final-result');
  await expect(result.getByText('7.2574156153E306', { exact: true })).toBeVisible();
});

test('acceptance 5: MR recalls 5, and MC removes the M indicator', async ({ page }) => {
  const memoryIndicator = page.getByText('M', { exact: true });
  await tapKeys(page, '5');
  await tapButton(page, 'M+');
  await tapButton(page, 'All clear');
  await expectExpression(page, 'empty');

  await tapButton(page, 'MR');
  await expectExpression(page, '5');
  await expect(memoryIndicator).toBeVisible();

  await tapButton(page, 'MC');
  await expect(memoryIndicator).toBeHidden();
});

test('a tap moves the caret to the nearest digit boundary', async ({ page }) => {
  await tapKeys(page, '1234');
  const digitBox = await page.getByTestId('expression').getByText('3').boundingBox();

  await page.touchscreen.tap(digitBox.x + 3, digitBox.y + digitBox.height / 2);
  await tapKeys(page, '+');

  await expectExpression(page, '12 + 34');
});

test('a swipe up opens the scientific panel and types nothing', async ({ page }) => {
  await expectExpression(page, 'empty');

  await swipeVertically(page, 700, 520);

  await expect(page.getByRole('button', { name: 'sin', exact: true })).toBeVisible();
  await expectExpression(page, 'empty');
});

test('a copied expression pastes back with the same result', async ({ page }) => {
  await pasteExpression(page, '$1,250.50 x 2^10 − √4');
  await openEditMenu(page);
  await tapButton(page, 'Copy');
  await tapButton(page, 'All clear');

  await openEditMenu(page);
  await tapButton(page, 'Paste');

  await expect(page.getByTestId('live-result')).toHaveText('1,280,510');
});

test('a long expression scrolls to the caret', async ({ page }) => {
  await pasteExpression(page, `${'1234.56+'.repeat(20)}9`);

  await expect(page.getByTestId('expression').getByText('9')).toBeInViewport();
});
