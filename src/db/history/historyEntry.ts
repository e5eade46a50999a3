import type { EntryKind, ResultFormat } from '../schema';

/** What a list row or an export needs: an entry without its expression and payload. */
export interface HistoryEntrySummary {
  id: string;
  kind: EntryKind;
  /** The expression (calc), the question (ai) or a one-line summary of the inputs (tool). */
  input: string;
  /** For `number` and `money`: ungrouped, with a decimal point and without the unit. */
  resultText: string;
  /** The engine's stored text, or null when the result is not one number. */
  resultExact: string | null;
  resultFormat: ResultFormat;
  resultUnit: string | null;
  toolId: string | null;
  label: string | null;
  pinned: boolean;
  /** ISO 8601, in UTC. */
  createdAt: string;
  /** The local calendar day at the time of saving, as YYYY-MM-DD. */
  dayKey: string;
}

export interface HistoryEntry extends HistoryEntrySummary {
  /** Engine source text, or '' when the entry has none. */
  expression: string;
  payloadJson: string | null;
}
