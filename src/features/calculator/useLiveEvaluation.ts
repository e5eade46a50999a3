import { useMemo } from 'react';

import { type EngineError, evaluateLive, type EvaluationResult } from '../../engine';
import { useEditor } from '../../state/editor/EditorProvider';
import type { EditorState } from '../../state/editor/editorStore';
import { isPlainNumber, toSource } from '../../state/editor/editorToken';
import { useEvaluationContext } from '../../state/editor/useEvaluationContext';
import { useFormatOptions } from '../../state/settings/useSettings';
import { useDebouncedValue } from '../../state/useDebouncedValue';

const LIVE_RESULT_DEBOUNCE_MS = 80;

/** These errors describe an expression that is still being typed, so they wait for Equals. */
const DEFERRED_ERROR_CODES: readonly EngineError['code'][] = [
  'incomplete',
  'argument_count',
  'precision_limit',
];

/** A plain number is its own result. */
function selectLiveSource({ draft, calculation }: EditorState): string | null {
  return calculation || isPlainNumber(draft.tokens) ? null : toSource(draft.tokens);
}

/** Returns the result of the expression being typed, or null when there is nothing to show. */
export function useLiveEvaluation(): EvaluationResult | null {
  const context = useEvaluationContext();
  const options = useFormatOptions();
  const currentSource = useEditor(selectLiveSource);
  const debouncedSource = useDebouncedValue(currentSource, LIVE_RESULT_DEBOUNCE_MS);
  const source = currentSource === null ? null : debouncedSource;

  return useMemo(() => {
    if (source === null) return null;
    const result = evaluateLive(source, context, options);
    return !result.ok && DEFERRED_ERROR_CODES.includes(result.error.code) ? null : result;
  }, [source, context, options]);
}
