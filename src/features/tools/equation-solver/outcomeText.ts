import { formatNumber, type FormatOptions } from '../../../engine';
import type { EquationOutcome, NumericMethod } from '../../../math/equations/equationSolution';

const MIN_SCIENTIFIC_BOUND = 1e9;

interface OutcomeText {
  /** Shown when there is no value to list. */
  text: string;
  note?: string;
}

function formatBound(bound: number, options: FormatOptions): string {
  const notation = Math.abs(bound) < MIN_SCIENTIFIC_BOUND ? 'auto' : 'scientific';
  return formatNumber(bound, { ...options, notation });
}

export function formatSearchRange({ searchLimit }: NumericMethod, options: FormatOptions): string {
  return `${formatBound(-searchLimit, options)} to ${formatBound(searchLimit, options)}`;
}

function describeSearch(
  outcome: EquationOutcome,
  range: string,
  variableName: string,
  options: FormatOptions,
): OutcomeText {
  const searchNote = `Searched real values from ${range}.`;
  switch (outcome.status) {
    case 'all_values':
      return {
        text: `True for every ${variableName}`,
        note: 'Wherever both sides are defined. Checked numerically.',
      };
    case 'no_solution':
      return { text: 'No solution found', note: searchNote };
    case 'too_many_roots':
      return {
        text: 'Too many solutions',
        note: `There are too many to list, even from ${range}.`,
      };
    case 'solved': {
      const intervals = outcome.intervals.map(
        ({ start, end }) =>
          `between ${formatBound(start, options)} and ${formatBound(end, options)}`,
      );
      const intervalNote = `True for every ${variableName} ${intervals.join(', and ')}.`;
      return {
        text: 'A range of solutions',
        note: intervals.length > 0 ? intervalNote : searchNote,
      };
    }
  }
}

/** Returns null when the roots say everything, as for a linear or quadratic equation. */
export function describeOutcome(
  outcome: EquationOutcome,
  variableName: string,
  options: FormatOptions,
): OutcomeText | null {
  const { status, method } = outcome;
  if (method.kind === 'numeric') {
    return describeSearch(outcome, formatSearchRange(method, options), variableName, options);
  }
  if (method.kind !== 'constant') return null;
  if (status === 'no_solution') {
    return { text: 'No solution', note: `No value of ${variableName} makes both sides equal.` };
  }
  const note = method.hasDivisor
    ? 'Wherever both sides are defined.'
    : 'Both sides are always equal.';
  return { text: `True for every ${variableName}`, note };
}
