import { getToolTitle, TOOL_CATALOG, type ToolId } from '../../src/tool-catalog';
import { openTab, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

async function switchAssistantOff(page) {
  await page.goto('/');
  await expect(page.getByRole('radio', { name: 'Ask' })).toBeVisible();
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'AI assistant' }).tap();
}

test('acceptance 7: with the AI off, Ask disappears and the tools work offline', async ({
  page,
  context,
}) => {
  test.slow();
  await switchAssistantOff(page);
  await context.setOffline(true);

  await openTab(page, 'Calculator');
  await expect(page.getByRole('button', { name: 'Equals' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Ask' })).toHaveCount(0);

  await openTab(page, 'Tools');
  for (const toolId of Object.keys(TOOL_CATALOG) as ToolId[]) {
    await tapButton(page, getToolTitle(toolId));
    await expect(
      page.getByRole('heading', { name: getToolTitle(toolId), exact: true }),
    ).toBeVisible();
    await tapButton(page, 'Back');
  }
  await tapButton(page, 'Tip & Split');
  await page.getByRole('textbox', { name: 'Bill' }).fill('100');
  await page.getByRole('radio', { name: '20%' }).tap();
  await expect(page.getByText('120.00').first()).toBeVisible();
});

test('with the AI off, a relaunch does not load the model', async ({ page }) => {
  await switchAssistantOff(page);
  // History reads after the setting is written, so its empty state proves that the write is done.
  await openTab(page, 'History');
  await expect(page.getByText('No calculations yet')).toBeVisible();
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Equals' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Ask' })).toHaveCount(0);
  expect(requestedUrls.filter((url) => /\.onnx|ort-wasm/.test(url))).toEqual([]);
});
