import type { DecimalSeparator } from '../format/notation';

const WESTERN_GROUPING_PATTERN = /^[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*$/;
/** 12,34,567 */
const INDIAN_GROUPING_PATTERN = /^[1-9]\d?(?:,\d{2})+,\d{3}$/;

export function isGroupedInteger(text: string): boolean {
  return WESTERN_GROUPING_PATTERN.test(text) || INDIAN_GROUPING_PATTERN.test(text);
}

/**
 * Converts digits with grouping and a decimal mark to canonical text, or returns null when the
 * separators fit no convention. Only a single mark before exactly three digits, as in `1,250`,
 * has two readings, and `decimalSeparator` selects between them.
 */
export function resolveSeparators(text: string, decimalSeparator: DecimalSeparator): string | null {
  const markIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (markIndex < 0 && /^\d+$/.test(text)) return text;

  const mark = text[markIndex];
  const isSingleMark = markIndex >= 0 && text.indexOf(mark) === markIndex;
  if (isGroupedInteger(text) && !(isSingleMark && mark === decimalSeparator)) {
    return text.replace(/\D/g, '');
  }
  const integerPart = text.slice(0, markIndex);
  const fractionPart = text.slice(markIndex + 1);
  const isIntegerPartValid = /^\d*$/.test(integerPart) || isGroupedInteger(integerPart);
  if (!isSingleMark || !isIntegerPartValid || !/^\d*$/.test(fractionPart)) return null;
  return `${integerPart.replace(/\D/g, '')}.${fractionPart}`;
}
