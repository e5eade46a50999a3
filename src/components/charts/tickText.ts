import { formatNumber, type FormatOptions } from '../../engine';

const TICK_PRECISION = 12;

/** Formats an axis tick with every digit that it has, whatever the precision setting is. */
export function formatTick(tick: number, options: FormatOptions): string {
  return formatNumber(tick, { ...options, precision: TICK_PRECISION, notation: 'auto' });
}
