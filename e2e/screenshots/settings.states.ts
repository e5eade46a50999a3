import type { Page } from '@playwright/test';

import { openTab, tapButton, tapKeys } from '../support/actions';
import type { ScreenState } from './screenState';

async function openSettingsWithOldEntries(page: Page): Promise<void> {
  await page.clock.setSystemTime(new Date(2027, 0, 1));
  await tapKeys(page, '1+1=2+2=');
  await openTab(page, 'Settings');
  await page.clock.setSystemTime(new Date(2027, 0, 10));
}

export const states: ScreenState[] = [
  { name: 'settings-numbers', route: '/settings' },
  {
    name: 'settings-scrolled',
    route: '/settings',
    prepare: (page) => page.getByText(/^No account/).scrollIntoViewIfNeeded(),
  },
  {
    name: 'settings-retention',
    route: '/settings',
    prepare: (page) => tapButton(page, 'Keep history, Forever'),
  },
  {
    name: 'settings-retention-confirmation',
    route: '/',
    prepare: async (page) => {
      await openSettingsWithOldEntries(page);
      await tapButton(page, 'Keep history, Forever');
      await page.getByRole('radio', { name: '7 days' }).tap();
    },
  },
  {
    name: 'settings-clear-history',
    route: '/',
    prepare: async (page) => {
      await openSettingsWithOldEntries(page);
      await tapButton(page, 'Clear history');
    },
  },
  { name: 'settings-database-unavailable', route: '/settings?database=corrupt' },
  { name: 'settings-licenses', route: '/licenses' },
  {
    name: 'settings-license-text',
    route: '/licenses',
    prepare: (page) => tapButton(page, 'GSM8K'),
  },
];
