import type { LucideIcon } from 'lucide-react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { TOOL_ICONS } from '../../components/tools/toolIcons';
import type { HistoryEntrySummary } from '../../db/history/historyEntry';
import {
  deserializeValue,
  formatExpression,
  formatMoney,
  formatValue,
  isStoredValue,
  type FormatOptions,
  type FormattedValue,
} from '../../engine';
import { getToolTitle, isToolId, type ToolId } from '../../tool-catalog';

/** Returns null for an id that this version of the app does not know. */
export function getEntryToolId({ toolId }: HistoryEntrySummary): ToolId | null {
  return toolId !== null && isToolId(toolId) ? toolId : null;
}

/** Returns the stored text of the result, or null when it is not a number that the engine reads. */
export function getEntryValue({ resultExact }: HistoryEntrySummary): string | null {
  return resultExact !== null && isStoredValue(resultExact) ? resultExact : null;
}

export function getEntryIcon(entry: HistoryEntrySummary): LucideIcon {
  if (entry.kind === 'calc') return Calculator;
  if (entry.kind === 'ai') return MessageCircle;
  const toolId = getEntryToolId(entry);
  return toolId ? TOOL_ICONS[toolId] : LayoutGrid;
}

export function getEntryTitle(entry: HistoryEntrySummary): string {
  if (entry.kind === 'calc') return 'Calculation';
  if (entry.kind === 'ai') return 'Question';
  const toolId = getEntryToolId(entry);
  return toolId ? getToolTitle(toolId) : 'Tool';
}

export function formatEntryInput(entry: HistoryEntrySummary, options: FormatOptions): string {
  return entry.kind === 'calc' ? formatExpression(entry.input, options) : entry.input;
}

/** Uses no-break spaces in `x = 2`, so that a list of roots wraps only between them. */
function joinEqualities(text: string): string {
  return text.replace(/ ([=≈]) /g, '\u00a0$1\u00a0');
}

function toFormattedText(text: string): FormattedValue {
  return {
    text,
    mantissa: text,
    exponent: null,
    isRounded: false,
    fraction: null,
    exactForm: null,
  };
}

/** Formats the result by the current settings, or as saved when it has no readable value. */
export function formatEntryResult(
  entry: HistoryEntrySummary,
  options: FormatOptions,
): FormattedValue {
  const storedText = getEntryValue(entry);
  if (entry.resultFormat === 'text' || storedText === null)
    return toFormattedText(joinEqualities(entry.resultText));
  const value = deserializeValue(storedText);
  if (entry.resultFormat === 'money') return toFormattedText(formatMoney(value, options));
  const formatted = formatValue(value, options);
  // A measurement or a percentage reads worse as a fraction: 25/2 %.
  return entry.resultUnit ? { ...formatted, fraction: null, exactForm: null } : formatted;
}
