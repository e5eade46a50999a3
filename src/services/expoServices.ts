import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';

import type { Locale, Services } from './services';

export const DATABASE_FILE_NAME = 'calculator.db';

function getDeviceLocale(): Locale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    decimalSeparator: locale.decimalSeparator ?? '.',
    groupSeparator: locale.digitGroupingSeparator ?? ',',
    uses24HourClock: calendar.uses24hourClock ?? false,
  };
}

async function writeClipboardText(text: string): Promise<void> {
  const isWritten = await setStringAsync(text);
  if (!isWritten) throw new Error('setStringAsync returned false');
}

/** The services that Expo's modules implement on every platform. */
export function createExpoServices(): Pick<
  Services,
  'clipboard' | 'locale' | 'clock' | 'createId'
> {
  return {
    clipboard: { readText: () => getStringAsync(), writeText: writeClipboardText },
    locale: getDeviceLocale(),
    clock: { getCurrentDate: () => new Date() },
    createId: randomUUID,
  };
}
