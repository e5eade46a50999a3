import { getDayKey } from '../../db/history/dayKey';
import type { HistoryEntry } from '../../db/history/historyEntry';
import {
  deserializeValue,
  formatMoney,
  formatValue,
  toDecimalText,
  type FormatOptions,
} from '../../engine';
import type { EntryPayload } from './entryPayload';

const EXPANDED_DIGIT_COUNT = 15;

/** `value` is the engine's stored text. History formats it by the settings of the moment. */
export type EntryResult =
  | { format: 'number' | 'money'; value: string; unit?: string | null }
  /** For dates, lists and the like. `value`, when given, is what "Use result" inserts. */
  | { format: 'text'; text: string; value?: string | null };

export type EntryDraft = EntryPayload & {
  /** Engine source (calc), the question (ai) or a one-line summary of the inputs (tool). */
  input: string;
  /** Engine source for "Use expression" and "Show steps". For calc it defaults to `input`. */
  expression?: string | null;
  result: EntryResult;
  toolId?: string | null;
};

interface EntryMetadata {
  id: string;
  createdAt: Date;
  formatOptions: FormatOptions;
}

/** Writes a number as a spreadsheet reads it: ungrouped, with a decimal point and an ASCII minus. */
function createResultText(result: EntryResult, formatOptions: FormatOptions): string {
  if (result.format === 'text') return result.text;
  const options: FormatOptions = { ...formatOptions, groupSeparator: '', decimalSeparator: '.' };
  const value = deserializeValue(result.value);
  const text =
    result.format === 'money' ? formatMoney(value, options) : formatValue(value, options).text;
  return text.replaceAll('−', '-');
}

/** Replaces value tokens with ordinary notation, for search and export: `2^{1/3}` is `2^(1/3)`. */
function expandValueTokens(source: string): string {
  return source.replace(/\{([^}]*)\}/g, (_token, storedText: string) => {
    const value = deserializeValue(storedText);
    const text = value.kind === 'exact' ? storedText : toDecimalText(value, EXPANDED_DIGIT_COUNT);
    return /^[\d.]+$/.test(text) ? text : `(${text})`;
  });
}

export function createHistoryEntry(
  draft: EntryDraft,
  { id, createdAt, formatOptions }: EntryMetadata,
): HistoryEntry {
  const { kind, input, result } = draft;
  return {
    id,
    kind,
    input: kind === 'calc' ? expandValueTokens(input) : input,
    expression: draft.expression ?? (kind === 'calc' ? input : ''),
    resultText: createResultText(result, formatOptions),
    resultExact: result.value ?? null,
    resultFormat: result.format,
    resultUnit: result.format === 'text' ? null : (result.unit ?? null),
    toolId: draft.toolId ?? null,
    payloadJson: JSON.stringify(draft.payload),
    label: null,
    pinned: false,
    createdAt: createdAt.toISOString(),
    dayKey: getDayKey(createdAt),
  };
}
