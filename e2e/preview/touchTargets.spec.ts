import { listRoutePaths } from '../../test/listRoutePaths';
import { expect, test } from '../support/fixtures';
import { listSmallControls } from '../support/listSmallControls';

test.use({ viewport: { width: 320, height: 568 } });

for (const routePath of listRoutePaths()) {
  test(`every control on ${routePath} is at least 44 points square`, async ({ page }) => {
    await page.goto(routePath);
    await page.getByRole('button').first().waitFor();

    await expect.poll(() => listSmallControls(page)).toEqual([]);
  });
}
