import { type FormatOptions, normalizeInput } from '../../../engine';
import { toEditorTokens } from '../../../state/editor/editorToken';

/** Returns engine source, or an error for text that holds anything the keypad could not type. */
export function parsePastedText(
  text: string,
  decimalSeparator: FormatOptions['decimalSeparator'],
  variableNames: readonly string[],
): ReturnType<typeof normalizeInput> {
  const normalized = normalizeInput(text, { decimalSeparator, variableNames });
  if (!normalized.ok) return normalized;
  for (const { kind, text: fragment } of toEditorTokens(normalized.source)) {
    if (kind === 'invalid') return { ok: false, error: { code: 'syntax', fragment } };
    if (kind === 'variable' && !variableNames.includes(fragment)) {
      return { ok: false, error: { code: 'unknown_name', fragment } };
    }
  }
  return normalized;
}
