import { readFileSync } from 'node:fs';

import { openTab, tapButton, tapKeys } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getHistoryRow, longPressElement, pinEntry, swipeLeft } from '../support/historyActions';

const FULL_SWIPE_DISTANCE = 280;
const SHORT_SWIPE_DISTANCE = 100;

async function saveCalculations(page, keys) {
  await page.goto('/');
  await tapKeys(page, keys);
  await openTab(page, 'History');
}

test('acceptance 9: undo restores an entry that was deleted by a swipe', async ({ page }) => {
  await saveCalculations(page, '1+1=2+2=3+3=');
  await pinEntry(page, '1 + 1');
  await swipeLeft(getHistoryRow(page, '2 + 2'), FULL_SWIPE_DISTANCE);
  await expect(page.getByText('1 entry deleted')).toBeVisible();
  await expect(getHistoryRow(page, '2 + 2')).toHaveCount(0);

  await tapButton(page, 'Undo history change');

  await expect(getHistoryRow(page, '2 + 2')).toBeInViewport({ ratio: 1 });
  await expect(getHistoryRow(page, '1 + 1')).toHaveAccessibleName(/pinned/);
});

test('acceptance 10: a 7-day retention leaves only the pinned old entry', async ({ page }) => {
  await page.clock.setSystemTime(new Date(2027, 0, 1, 12));
  await saveCalculations(page, '1+1=2+2=');
  await pinEntry(page, '1 + 1');
  await openTab(page, 'Settings');
  await tapButton(page, 'Keep history, Forever');
  await page.getByRole('radio', { name: '7 days' }).tap();
  await openTab(page, 'History');
  await expect(getHistoryRow(page, '2 + 2')).toBeVisible();

  await page.clock.setSystemTime(new Date(2027, 0, 11, 12));
  await page.reload();

  await expect(getHistoryRow(page, '1 + 1')).toBeVisible();
  await expect(getHistoryRow(page, '2 + 2')).toHaveCount(0);
});

test('acceptance 11: the CSV of 2 entries has a header and 2 rows', async ({ page }) => {
  await page.clock.setSystemTime(new Date(2027, 0, 10, 12));
  await saveCalculations(page, '1+1=1450*12=');
  await expect(getHistoryRow(page, '1,450 × 12')).toBeVisible();
  await tapButton(page, 'Export');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, 'Share CSV'),
  ]);

  expect(readFileSync(await download.path(), 'utf8').split('\r\n')).toEqual([
    '\uFEFFdate,kind,input,result,label,pinned',
    '2027-01-10,calc,1450*12,17400,,false',
    '2027-01-10,calc,1+1,2,,false',
    '',
  ]);
});

test('a short swipe reveals Delete', async ({ page }) => {
  await saveCalculations(page, '1+1=');
  await swipeLeft(getHistoryRow(page, '1 + 1'), SHORT_SWIPE_DISTANCE);

  await tapButton(page, 'Delete');

  await expect(page.getByText('No calculations yet')).toBeVisible();
});

test('a long press selects the entry', async ({ page }) => {
  await saveCalculations(page, '1+1=2+2=');

  await longPressElement(getHistoryRow(page, '1 + 1'));

  await expect(page.getByRole('heading', { name: '1 selected' })).toBeVisible();
  await expect(getHistoryRow(page, '1 + 1')).toBeChecked();
});

test('scrolling loads the entries beyond the first page', async ({ page }) => {
  test.slow();
  await saveCalculations(page, `7*7=${'+1='.repeat(55)}`);
  await getHistoryRow(page, 'Ans + 1, 104').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(getHistoryRow(page, '7 × 7')).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test('the 23-hour day of a daylight saving change is Yesterday', async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/New_York' });
  await page.clock.setSystemTime(new Date('2027-03-14T00:30-05:00'));
  await saveCalculations(page, '1+1=');
  await expect(getHistoryRow(page, '1 + 1')).toBeVisible();

  await page.clock.setSystemTime(new Date('2027-03-15T00:10-04:00'));
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Yesterday, Mar 14' })).toBeVisible();
});

test('an entry keeps its day after a time zone change', async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
  await page.clock.setSystemTime(new Date('2027-01-10T20:00-08:00'));
  await saveCalculations(page, '1+1=');
  await expect(page.getByRole('heading', { name: 'Today, Jan 10' })).toBeVisible();

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Yesterday, Jan 10' })).toBeVisible();
});
