import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';

import { test } from '../support/fixtures';
import type { ScreenState } from './screenState';

const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_SETTLE_MS = 450;

const DEVICES = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34, left: 0, right: 0 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0, left: 0, right: 0 } },
  landscape: { width: 844, height: 390, insets: { top: 0, bottom: 21, left: 47, right: 47 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20, left: 0, right: 0 } },
};

const ALL_VARIANTS = Object.keys(DEVICES).flatMap((name) => [`${name}-light`, `${name}-dark`]);
/** SCREENSHOT_VARIANTS=phone-light,small-dark captures a subset. */
const variants = process.env.SCREENSHOT_VARIANTS?.split(',') ?? ALL_VARIANTS;

const loadModule = createRequire(__filename);
const states: ScreenState[] = readdirSync(__dirname)
  .filter((fileName) => fileName.endsWith('.states.ts'))
  .flatMap((fileName) => loadModule(`./${fileName}`).states);

test.use({ deviceScaleFactor: 1.25 });

for (const state of states) {
  test(state.name, async ({ page, context }) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: DEVICES.phone.insets });
    await page.goto(state.route);
    await page.getByRole('button').first().waitFor();
    await state.prepare?.(page);

    for (const variant of variants) {
      const [deviceName, colorScheme] = variant.split('-');
      const { insets, ...viewportSize } = DEVICES[deviceName];
      // Chromium drops the color scheme's change event when a resize renders in the same frame.
      await page.emulateMedia({ colorScheme: colorScheme as 'light' | 'dark' });
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await page.setViewportSize(viewportSize);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${state.name}.png` });
    }
  });
}
