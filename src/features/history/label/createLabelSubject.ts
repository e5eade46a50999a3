import type { LabelSubject } from '../../../assistant/labels/labelSubject';
import type { HistoryEntry } from '../../../db/history/historyEntry';
import type { FormatOptions } from '../../../engine';
import type { EntryPayload } from '../../../state/history/entryPayload';
import { getEntryToolId } from '../entryDisplay';

export function createLabelSubject(
  entry: HistoryEntry,
  details: EntryPayload | null,
  formatOptions: FormatOptions,
): LabelSubject {
  if (entry.kind === 'calc') return { kind: 'calc', source: entry.expression, formatOptions };
  const caption = details && details.kind !== 'calc' ? details.payload.caption : '';
  const toolId = getEntryToolId(entry);
  if (entry.kind === 'tool' && toolId)
    return { kind: 'tool', toolId, summary: entry.input, caption };
  const candidate = details?.kind === 'ai' ? details.payload.candidate : null;
  return { kind: 'ai', question: entry.input, candidate, caption };
}
