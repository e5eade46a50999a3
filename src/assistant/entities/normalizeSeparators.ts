const SEPARATED_DIGITS_PATTERN = /\d+(?:[.,]\d+| 000(?!\d))+/g;
const COMMA_GROUPED_PATTERN = /^[1-9]\d{0,2}(?:(?:,\d{3})+|(?:,\d{2})+,\d{3})(?:\.\d+)?$/;
const PERIOD_GROUPED_PATTERN = /^[1-9]\d{0,2}(?:\.\d{3})+(?:,\d+)?$/;
const SINGLE_COMMA_PATTERN = /^\d+,\d+$/;
const BIT_GROUPS_PATTERN = /\b[01]{4,8}(?: [01]{4,8})+\b/g;
const CONVERSION_FROM_BINARY_PATTERN = /^(?!.*\b(?:add|sum|x?or|and)\b).*\b(?:bin|hex|dec|oct)/;
const LIST_WORD_PATTERN = /\b(?:average|avg|mean|median|mode|sum|range|gcd|gcf|hcf|lcm)\b/;

function readAsDecimalComma(digits: string): string {
  return digits.replace(/[. ]/g, '_').replace(',', '.');
}

/**
 * Rewrites each run of digits so that `_` groups and `.` is the decimal mark. A comma that remains
 * separates a list (`5,3,8`). Every index stays the same.
 */
export function normalizeSeparators(searchText: string, decimalSeparator: '.' | ','): string {
  const text = CONVERSION_FROM_BINARY_PATTERN.test(searchText)
    ? searchText.replace(BIT_GROUPS_PATTERN, (bits) => bits.replace(/ /g, '_'))
    : searchText;
  return text.replace(SEPARATED_DIGITS_PATTERN, (digits: string, index: number) => {
    const before = searchText.slice(0, index);
    const after = searchText.slice(index + digits.length);
    const hasDecimalComma = decimalSeparator === ',';
    const hasSeveralSeparators = /\D\d+\D/.test(digits);
    if (PERIOD_GROUPED_PATTERN.test(digits) && (hasDecimalComma || hasSeveralSeparators)) {
      return readAsDecimalComma(digits);
    }
    if (hasDecimalComma && SINGLE_COMMA_PATTERN.test(digits)) return readAsDecimalComma(digits);
    if (COMMA_GROUPED_PATTERN.test(digits)) {
      // "average of 120,135,150" needs more than one number.
      const isList =
        LIST_WORD_PATTERN.test(searchText) && !/\d/.test(before + after) && !/,0/.test(digits);
      return isList ? digits : digits.replace(/,/g, '_');
    }
    const isAmount = /[$€£]$/.test(before) || /^ ?(?:[€%]|euro)/.test(after);
    if (isAmount && SINGLE_COMMA_PATTERN.test(digits)) return readAsDecimalComma(digits);
    return digits.replace(/ /g, '_');
  });
}
