import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'switch', 'tab', 'slider', 'link'];
const CONTROL_SELECTOR = ['input', 'textarea', ...CONTROL_ROLES.map((role) => `[role=${role}]`)];

/** Describes each visible control that is narrower or shorter than MIN_TARGET_SIZE. */
export async function listSmallControls(page: Page): Promise<string[]> {
  const controls = await page
    .locator(CONTROL_SELECTOR.join())
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(({ ariaLabel, textContent, offsetWidth, offsetHeight }) => ({
        name: ariaLabel ?? textContent,
        width: offsetWidth,
        height: offsetHeight,
      })),
    );
  return controls
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `${name}: ${width} × ${height}`);
}
