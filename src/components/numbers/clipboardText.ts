import type { FormatOptions } from '../../engine';

/** Returns options whose output another app can read as a number. */
export function removeGrouping(options: FormatOptions): FormatOptions {
  return { ...options, groupSeparator: '' };
}

export function toAsciiMinus(text: string): string {
  return text.replaceAll('−', '-');
}
