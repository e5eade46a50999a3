import { z } from 'zod';

import type { FormatOptions } from '../../engine';

export const MIN_PRECISION = 0;
export const MAX_PRECISION = 15;

const thousandsSeparatorSchema = z.enum(['none', 'comma', 'space', 'period']);
type ThousandsSeparator = z.infer<typeof thousandsSeparatorSchema>;

/** Each field falls back to its default on its own, so one malformed value affects no other. */
const settingsSchema = z.object({
  precision: z.int().min(MIN_PRECISION).max(MAX_PRECISION).catch(10),
  notation: z.enum(['auto', 'scientific', 'fixed']).catch('auto'),
  thousandsSep: thousandsSeparatorSchema,
  fractions: z.boolean().catch(true),
  liveAnswers: z.boolean().catch(true),
  haptics: z.boolean().catch(true),
  angleUnit: z.enum(['deg', 'rad']).catch('deg'),
  aiEnabled: z.boolean().catch(true),
  /** Null keeps history forever. */
  retentionDays: z.literal([365, 90, 30, 7]).nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

const GROUP_SEPARATORS: Record<ThousandsSeparator, FormatOptions['groupSeparator']> = {
  none: '',
  comma: ',',
  space: ' ',
  period: '.',
};

function getLocaleThousandsSeparator(localeGroupSeparator: string): ThousandsSeparator {
  if (localeGroupSeparator === '') return 'none';
  if (localeGroupSeparator === ',') return 'comma';
  if (localeGroupSeparator === '.') return 'period';
  // No-break spaces, and the Swiss apostrophe, for which there is no setting.
  return 'space';
}

export function parseSettings(
  storedValues: Record<string, unknown>,
  localeGroupSeparator: string,
): Settings {
  const thousandsSep = thousandsSeparatorSchema
    .catch(getLocaleThousandsSeparator(localeGroupSeparator))
    .parse(storedValues.thousandsSep);
  return settingsSchema.parse({ ...storedValues, thousandsSep });
}

export function createFormatOptions(
  { precision, notation, thousandsSep }: Pick<Settings, 'precision' | 'notation' | 'thousandsSep'>,
  localeDecimalSeparator: string,
): FormatOptions {
  const hasDecimalComma =
    thousandsSep === 'period' || (localeDecimalSeparator === ',' && thousandsSep !== 'comma');
  return {
    precision,
    notation,
    groupSeparator: GROUP_SEPARATORS[thousandsSep],
    decimalSeparator: hasDecimalComma ? ',' : '.',
  };
}
