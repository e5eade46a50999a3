import type { Statistic } from '../../../components/tools/StatisticRow';
import type { EvaluationContext, FormatOptions } from '../../../engine';
import type { EntryResult } from '../../../state/history/createHistoryEntry';
import type { ToolId, ToolInputs, ToolOutputs } from '../../../tool-catalog';

export interface ToolContext {
  evaluationContext: EvaluationContext;
  formatOptions: FormatOptions;
  /** The local calendar day, as YYYY-MM-DD. */
  today: string;
}

export interface DetailRow {
  label: string;
  value: string;
  unit?: string;
}

/** What "Save to history" stores. */
interface ToolRecord<Id extends ToolId> {
  /** The inputs in one line, such as "86.00 + 18%, 4 people". */
  summary: string;
  result: EntryResult;
  outputs: ToolOutputs<Id>;
  /** The lines of the entry's detail view. */
  rows: DetailRow[];
  /** Replaces inputs whose meaning can change later, such as a variable's name or "today". */
  resolvedInputs?: Partial<ToolInputs<Id>>;
}

export interface ToolResult<Id extends ToolId> {
  /** The primary result as displayed, and as copied. */
  text: string;
  /** Replaces a long text in the collapsed header. */
  collapsedText?: string;
  unit?: string;
  isRounded?: boolean;
  /** A sentence under the result. */
  note?: string;
  statistics?: Statistic[];
  /** null when there is nothing to save, as for "No unique solution". */
  record: ToolRecord<Id> | null;
}

/** Two parts of a whole. The first two statistics are their legend. */
export interface SplitResult {
  split: [primaryValue: number, secondaryValue: number];
  statistics: Statistic[];
}

/** Messages by field name. */
export type FieldErrors = Readonly<Partial<Record<string, string>>>;

/** The outcome of a form. Details is whatever else the tool's own screen draws. */
export interface ToolEvaluation<Id extends ToolId, Details = unknown> {
  /** The line above the result, such as "Monthly payment". */
  caption: string;
  result: (ToolResult<Id> & Details) | null;
  /** Shown under the dash while result is null. */
  prompt?: string;
  errors?: FieldErrors;
}

export type ToolEvaluator<Id extends ToolId, Details> = (
  inputs: ToolInputs<Id>,
  context: ToolContext,
) => ToolEvaluation<Id, Details>;
