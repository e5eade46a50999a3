import type { DecimalSeparator } from '../format/notation';
import { MAX_FIELD_EXPONENT, MAX_LIST_LENGTH } from '../limits';
import { Rational } from '../numbers/rational';
import { normalizeCharacters } from './characters';
import { createInputFailure, type InputFailure } from './inputError';
import { isPlainNumber } from './parseNumberInput';
import { isGroupedInteger, resolveSeparators } from './separators';

export type NumberListResult =
  { ok: true; values: Rational[]; skippedItems: string[] } | InputFailure;

const MAX_ITEM_LENGTH = 100;
const CELL_DELIMITER_PATTERN = /[\r\n\t;]|[,:] /;
// A sign, digits with separators, an exponent and a percent sign, which is ignored.
const NUMBER_PATTERN = /^([+-]?) ?([.,]?\d(?:[\d.,' ]*\d)?)\.?([eE][+-]?\d{1,3})? ?%?$/;
const FRACTION_PATTERN = /^(-?)\(?(?:(\d+)[ +])?(\d+)\/([1-9]\d*)\)?$/;

/** Returns null unless `item` is one number. Expressions are excluded: `2027-01-10` is a date. */
function readNumber(item: string, decimalSeparator: DecimalSeparator): Rational | null {
  if (item.length > MAX_ITEM_LENGTH) return null;
  const numberMatch = NUMBER_PATTERN.exec(item);
  if (numberMatch !== null) {
    const [, sign, digits, exponent = ''] = numberMatch;
    const canonicalText = resolveSeparators(digits, decimalSeparator);
    const isInRange = Math.abs(Number(exponent.slice(1))) <= MAX_FIELD_EXPONENT;
    return canonicalText && isInRange ? Rational.parse(sign + canonicalText + exponent) : null;
  }
  const fractionMatch = FRACTION_PATTERN.exec(item);
  if (fractionMatch === null) return null;
  const [, sign, wholePart = '0', numerator, denominator] = fractionMatch;
  const magnitude = Rational.parse(wholePart).add(Rational.parse(`${numerator}/${denominator}`));
  return sign === '-' ? magnitude.negate() : magnitude;
}

/** Returns the items of a cell, or null when its commas could be inside numbers or between them. */
function splitCell(
  cell: string,
  isOnlyCell: boolean,
  separator: DecimalSeparator,
): string[] | null {
  const isNumber = readNumber(cell, separator) !== null;
  if (!isNumber) {
    // A heading such as "Week 1" is one item.
    return /,/.test(cell) ? cell.split(',') : /[a-df-z]/i.test(cell) ? [cell] : cell.split(' ');
  }
  if (separator === ',' || !cell.includes(',')) return [cell];

  const integerPart = cell.replace(/^[+-]|\..*|%/g, '');
  if (!isOnlyCell) {
    const hasUnambiguousComma =
      isGroupedInteger(integerPart) || /^-?[1-9]\d*[. ']\d{3}\D/.test(cell);
    return hasUnambiguousComma ? [cell] : null;
  }
  // On its own, `100,200,300` is a list, but `1,250` and `1,000,000` may be one number.
  const mayBeGrouped = /^\d{1,2},\d{3}$|,0\d\d/.test(integerPart) && isGroupedInteger(integerPart);
  return mayBeGrouped ? null : cell.split(',');
}

function splitIntoCells(text: string): string[] {
  const cells = text.trim().split(CELL_DELIMITER_PATTERN);
  // In a single cell, spaces separate values rather than group digits.
  return cells.length === 1 ? cells[0].split(/ +(?!%|\d+\/\d)/) : cells;
}

/** Reads a spreadsheet row or column, or a typed list. Empty cells are ignored. */
export function parseNumberList(
  text: string,
  { decimalSeparator }: { decimalSeparator: DecimalSeparator },
): NumberListResult {
  const cells = splitIntoCells(text);
  const values: Rational[] = [];
  const skippedItems: string[] = [];

  for (const rawCell of cells) {
    if (isPlainNumber(rawCell, decimalSeparator)) {
      values.push(Rational.parse(rawCell));
    } else if (rawCell !== '') {
      const cell = normalizeCharacters(rawCell).replace(/"/g, '').trim().replace(/,$/, '');
      const items = splitCell(cell, cells.length === 1, decimalSeparator);
      if (items === null) return createInputFailure('ambiguous_separator', cell);
      for (const item of items.filter((candidate) => candidate !== '')) {
        const value = readNumber(item, decimalSeparator);
        if (value === null) skippedItems.push(items.length === 1 ? rawCell.trim() : item);
        else values.push(value);
      }
    }
    if (values.length > MAX_LIST_LENGTH) return createInputFailure('too_long');
  }
  return { ok: true, values, skippedItems };
}
