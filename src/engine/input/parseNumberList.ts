import type { DecimalSeparator } from '../format/notation';
import { MAX_FIELD_EXPONENT, MAX_LIST_LENGTH } from '../limits';
import { Rational } from '../numbers/rational';
import { normalizeCharacters } from './characters';
import { createInputFailure, type InputFailure } from './inputError';
import { isPlainNumber } from './parseNumberInput';
import { isGroupedInteger, resolveSeparators } from './separators';

type NumberListResult = { ok: true; values: Rational[]; skippedItems: string[] } | InputFailure;

const MAX_ITEM_LENGTH = 100;
const CELL_DELIMITER_PATTERN = /[\r\n\t;]|[,:] |",|,"/;
// A sign, digits with separators, an exponent and a percent sign, which is ignored.
const NUMBER_PATTERN = /^([+-]?) ?([.,]?\d(?:[\d.,' ]*\d)?)\.?([eE][+-]?\d{1,3})? ?%?$/;
/** `100 200` could be one number or two. */
const SPACED_TRIPLES_PATTERN = /^[1-9]\d\d(?: [1-9]\d\d)+$/;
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

/** What separates the cells, which limits what a comma inside a cell can mean. */
type ListShape = 'single_cell' | 'lines' | 'row';

function splitIntoCells(text: string): { cells: string[]; shape: ListShape } {
  const delimitedCells = text.split(CELL_DELIMITER_PATTERN);
  // Without another delimiter, spaces separate values rather than group digits.
  const cells = delimitedCells.length === 1 ? text.split(/ +(?!%|\d+\/\d)/) : delimitedCells;
  if (cells.length === 1) return { cells, shape: 'single_cell' };
  return { cells, shape: /[\t;"]/.test(text) ? 'row' : 'lines' };
}

/** Splits a cell that is not one number. A heading such as "Week 1" stays one item. */
function splitCompoundCell(cell: string): string[] {
  if (cell.includes(',')) return cell.split(',');
  return /[a-df-z]/i.test(cell) ? [cell] : cell.split(' ');
}

/** Splits a cell that could be one number. Returns null when its commas have two readings. */
function splitNumericCell(
  cell: string,
  shape: ListShape,
  separator: DecimalSeparator,
): string[] | null {
  const commaCount = cell.split(',').length - 1;
  if (commaCount === 0 || shape === 'row' || (commaCount === 1 && separator === ',')) return [cell];

  const isGrouped = isGroupedInteger(cell.replace(/^[+-]|\..*|%/g, ''));
  const hasOtherGrouping = /\d[. ']\d{3},/.test(cell);
  if (shape === 'lines') return isGrouped || hasOtherGrouping ? [cell] : null;
  // On its own, `100,200,300` is a list, but `1,250` and `1,000,000` may be one number.
  const mayBeGrouped = isGrouped && /^\D?\d{1,2},\d{3}(?!,)|,0\d\d/.test(cell);
  return mayBeGrouped ? null : cell.split(',');
}

/** Reads a spreadsheet row or column, or a typed list. Empty cells are ignored. */
export function parseNumberList(
  text: string,
  { decimalSeparator }: { decimalSeparator: DecimalSeparator },
): NumberListResult {
  const { cells, shape } = splitIntoCells(text.trim());
  const values: Rational[] = [];
  const skippedItems: string[] = [];

  for (const rawCell of cells) {
    const shortDecimal = decimalSeparator === '.' ? Rational.parseShortDecimal(rawCell) : null;
    if (shortDecimal !== null) {
      values.push(shortDecimal);
    } else if (isPlainNumber(rawCell, decimalSeparator)) {
      values.push(Rational.parse(rawCell));
    } else if (SPACED_TRIPLES_PATTERN.test(rawCell)) {
      return createInputFailure('ambiguous_space', rawCell);
    } else if (rawCell !== '') {
      const cell = normalizeCharacters(rawCell).replace(/"/g, '').trim().replace(/,$/, '');
      const items =
        readNumber(cell, decimalSeparator) === null
          ? splitCompoundCell(cell)
          : splitNumericCell(cell, shape, decimalSeparator);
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
