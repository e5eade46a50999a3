import type { Page } from '@playwright/test';

import { openTab, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { locateGraphPoint, plotFunctions } from '../support/mathTools';
import { fillFields } from '../support/toolActions';

type Position = { x: number; y: number };

const DRAG_STEP_COUNT = 8;

/** Drags one finger for each pair of start and end positions, all at once. */
async function dragFingers(page: Page, paths: [Position, Position][]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const fraction = step / DRAG_STEP_COUNT;
    const touchPoints = paths.map(([start, end], id) => ({
      id,
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function openParabola(page: Page): Promise<(x: number, y: number) => Promise<Position>> {
  await page.goto('/tools/graph');
  await plotFunctions(page, ['x^2-2']);
  await expect(page.getByRole('slider')).toHaveAccessibleName(/2 roots/);
  return (x, y) => locateGraphPoint(page, x, y);
}

async function readXRange(page: Page): Promise<{ center: number; span: number }> {
  const summary = (await page.getByRole('slider').getAttribute('aria-label')) ?? '';
  const [, min, max] = /from x = (\S+) to (\S+)\. /.exec(summary.replaceAll('−', '-')) ?? [];
  return { center: (Number(min) + Number(max)) / 2, span: Number(max) - Number(min) };
}

test('acceptance 12: the solver gives 2 and 3 as the roots of x^2-5x+6=0', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Tools');
  await tapButton(page, 'Equation Solver');

  await page.getByRole('textbox', { name: 'Equation' }).pressSequentially('x^2-5x+6=0');

  const result = page.getByRole('button', { name: /^Two real roots/ });
  await expect(result).toHaveAccessibleName('Two real roots: x₁ = 2, x₂ = 3. Copy');
  await expect(result.getByText('2', { exact: true })).toBeVisible();
  await expect(result.getByText('3', { exact: true })).toBeVisible();
});

test('tapping a root marker shows the root to ten decimals', async ({ page }) => {
  const locate = await openParabola(page);
  const root = await locate(1.5, 0.1);

  await page.touchscreen.tap(root.x, root.y);

  await expect(page.getByText('x = 1.4142135624')).toBeVisible();
});

test('dragging the selected curve traces it', async ({ page }) => {
  const locate = await openParabola(page);

  await dragFingers(page, [[await locate(0, -2), await locate(2, -1)]]);

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', 'x = 2, y = 2');
});

test('dragging beside the curve pans the graph', async ({ page }) => {
  const locate = await openParabola(page);

  await dragFingers(page, [[await locate(4, -2), await locate(-4, -2)]]);

  await expect.poll(async () => (await readXRange(page)).center).toBeGreaterThan(6);
});

test('pinching zooms the graph', async ({ page }) => {
  const locate = await openParabola(page);
  const { span } = await readXRange(page);

  await dragFingers(page, [
    [await locate(-1, 3), await locate(-4, 3)],
    [await locate(1, 3), await locate(4, 3)],
  ]);

  await expect.poll(async () => (await readXRange(page)).span).toBeLessThan(span / 2);
});

test('a 64-bit semiprime is factored', async ({ page }) => {
  await page.goto('/tools/primes');

  await fillFields(page, { 'Whole number': '18446743979220271189' });

  await expect(page.getByText('4,294,967,279 × 4,294,967,291')).toBeVisible();
});
