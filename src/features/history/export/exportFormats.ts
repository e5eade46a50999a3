import Papa from 'papaparse';

import type { HistoryEntrySummary } from '../../../db/history/historyEntry';
import type { ExportFile } from '../../../services/services';

export type ExportFormatId = 'text' | 'csv';

export interface ExportFormat {
  fileExtension: string;
  mimeType: ExportFile['mimeType'];
  /** Written once, before the first entry. */
  header: string;
  /** Returns one record an entry, each with its line ending. */
  formatEntries: (entries: readonly HistoryEntrySummary[]) => string;
}

/** Without it, Excel reads a UTF-8 file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const CSV_LINE_ENDING = '\r\n';
/** Text that a spreadsheet would run as a formula. A plain negative number is exempt. */
const FORMULA_PATTERN = /^(?!-\d+(?:\.\d+)?(?:E-?\d+)?$)[=+\-@\t\r]/;
const LINE_BREAK_PATTERN = /[\n\v\f\r\u0085\u2028\u2029]+/g;

function formatResult({ resultText, resultUnit }: HistoryEntrySummary): string {
  if (!resultUnit) return resultText;
  return resultUnit === '%' ? `${resultText}%` : `${resultText} ${resultUnit}`;
}

function formatCsvRecords(entries: readonly HistoryEntrySummary[]): string {
  if (entries.length === 0) return '';
  const records = entries.map((entry) => [
    entry.dayKey,
    entry.kind,
    entry.input,
    formatResult(entry),
    entry.label ?? '',
    String(entry.pinned),
  ]);
  const csv = Papa.unparse(records, { newline: CSV_LINE_ENDING, escapeFormulae: FORMULA_PATTERN });
  return csv + CSV_LINE_ENDING;
}

function formatTextLine(entry: HistoryEntrySummary): string {
  const separator = entry.kind === 'calc' ? '=' : '→';
  const label = entry.label ? `  [${entry.label}]` : '';
  const pin = entry.pinned ? '  (pinned)' : '';
  const line = `${entry.dayKey}  ${entry.input} ${separator} ${formatResult(entry)}${label}${pin}`;
  return `${line.replace(LINE_BREAK_PATTERN, ' ')}\n`;
}

export const EXPORT_FORMATS: Record<ExportFormatId, ExportFormat> = {
  text: {
    fileExtension: 'txt',
    mimeType: 'text/plain',
    header: '',
    formatEntries: (entries) => entries.map(formatTextLine).join(''),
  },
  csv: {
    fileExtension: 'csv',
    mimeType: 'text/csv',
    header: `${BYTE_ORDER_MARK}date,kind,input,result,label,pinned${CSV_LINE_ENDING}`,
    formatEntries: formatCsvRecords,
  },
};
