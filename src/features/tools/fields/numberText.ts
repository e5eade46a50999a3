import type { FormatOptions } from '../../../engine';

// Tool inputs are stored with "." as the decimal mark, so they mean the same after a change of
// settings. These functions map between that text and what a field shows.

const PLAIN_NUMBER_PATTERN = /^([-−]?[1-9]\d{3,})(\.\d*)?$/;

/** Its own inverse: swaps periods and commas when the decimal mark is a comma. */
function swapSeparators(text: string, { decimalSeparator }: FormatOptions): string {
  if (decimalSeparator === '.') return text;
  return text.replace(/[.,]/g, (separator) => (separator === '.' ? ',' : '.'));
}

/** Groups the digits of a plain number. Any other text keeps the user's own form. */
export function toDisplayText(storedText: string, options: FormatOptions): string {
  const match = PLAIN_NUMBER_PATTERN.exec(storedText);
  if (!match) return swapSeparators(storedText, options);
  const [, integerPart, fractionPart = ''] = match;
  return (
    integerPart.replace(/\B(?=(\d{3})+$)/g, options.groupSeparator) +
    swapSeparators(fractionPart, options)
  );
}

function countCommonPrefix(first: readonly string[], second: readonly string[]): number {
  const mismatchIndex = first.findIndex((character, index) => character !== second[index]);
  return mismatchIndex < 0 ? first.length : mismatchIndex;
}

/**
 * Returns the text to store after the user changed the field to editedText. A keystroke drops the
 * group separators that toDisplayText added; a paste keeps its own, for the parser to judge.
 */
export function toStoredText(
  editedText: string,
  previousStoredText: string,
  options: FormatOptions,
): string {
  if (!PLAIN_NUMBER_PATTERN.test(previousStoredText)) return swapSeparators(editedText, options);

  const previous = [...toDisplayText(previousStoredText, options)];
  const edited = [...editedText];
  const prefixLength = countCommonPrefix(previous, edited);
  const suffixLength = countCommonPrefix(
    previous.slice(prefixLength).reverse(),
    edited.slice(prefixLength).reverse(),
  );
  const insertedLength = edited.length - prefixLength - suffixLength;
  if (insertedLength > 1) return swapSeparators(editedText, options);

  const ungrouped = edited.filter(
    (character, index) =>
      character !== options.groupSeparator || (insertedLength === 1 && index === prefixLength),
  );
  return swapSeparators(ungrouped.join(''), options);
}

export function toggleSign(text: string): string {
  if (/^[-−]/.test(text) && !/.[-−+]/.test(text)) return text.slice(1);
  return /.[-−+]/.test(text) ? `−(${text})` : `−${text}`;
}
