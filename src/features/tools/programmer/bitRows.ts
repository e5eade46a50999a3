import { WORD_BIT_COUNT } from '../../../math/bitwise/int64';

const NIBBLE_BIT_COUNT = 4;

/** Returns the 64 bit indexes, most significant first, in rows of columnCount. */
export function listBitRows(columnCount: number): number[][] {
  return Array.from({ length: WORD_BIT_COUNT / columnCount }, (_row, rowIndex) =>
    Array.from(
      { length: columnCount },
      (_column, columnIndex) => WORD_BIT_COUNT - 1 - rowIndex * columnCount - columnIndex,
    ),
  );
}

/** Whether a wider gap precedes the cell in columnIndex. */
export function startsNibble(columnIndex: number): boolean {
  return columnIndex > 0 && columnIndex % NIBBLE_BIT_COUNT === 0;
}
