import type { Locator, Page } from '@playwright/test';

import { tapButton } from './actions';

const SWIPE_STEP_COUNT = 10;
const SWIPE_EDGE_MARGIN = 30;
const LONG_PRESS_DURATION_MS = 900;

/** Matches the row whose input, as displayed, starts with `input`. */
export function getHistoryRow(page: Page, input: string): Locator {
  return page.locator(
    `[role=button][aria-label^="${input}"], [role=checkbox][aria-label^="${input}"]`,
  );
}

interface Touch {
  /** Horizontal travel in points; negative is to the left. */
  distance?: number;
  holdDurationMs?: number;
}

/** Playwright has no touch gesture beyond a tap, so this sends touch events through DevTools. */
async function touchElement(
  element: Locator,
  { distance = 0, holdDurationMs = 0 }: Touch,
): Promise<void> {
  await element.tap({ trial: true });
  const page = element.page();
  const box = await element.boundingBox();
  if (!box) throw new Error('element has no bounding box');
  const start = { x: box.x + box.width - SWIPE_EDGE_MARGIN, y: box.y + box.height / 2 };
  const session = await page.context().newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  await page.waitForTimeout(holdDurationMs);
  for (let step = 1; distance !== 0 && step <= SWIPE_STEP_COUNT; step++) {
    const touchPoints = [{ x: start.x + (distance * step) / SWIPE_STEP_COUNT, y: start.y }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function swipeLeft(element: Locator, distance: number): Promise<void> {
  return touchElement(element, { distance: -distance });
}

export function longPressElement(element: Locator): Promise<void> {
  return touchElement(element, { holdDurationMs: LONG_PRESS_DURATION_MS });
}

/** Pins an entry from its detail view, optionally labels it, and returns to the list. */
export async function pinEntry(page: Page, input: string, label?: string): Promise<void> {
  await getHistoryRow(page, input).tap();
  await page.getByRole('switch', { name: 'Pinned' }).tap();
  await page.getByRole('switch', { name: 'Pinned', checked: true }).waitFor();
  if (label) {
    await tapButton(page, 'Label, None');
    await page.getByLabel('Label text').fill(label);
    await tapButton(page, 'Save');
    await page.getByLabel('Label text').waitFor({ state: 'detached' });
  }
  await tapButton(page, 'Back');
}
