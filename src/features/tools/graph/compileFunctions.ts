import { collectVariableNames, type EvaluationContext } from '../../../engine';
import { parseFormula } from '../../../math/equations/formula';
import type { PlottedFunction } from '../../../math/graph/markers';
import { createRealFunction } from '../../../math/graph/realFunction';
import type { ColorToken } from '../../../theme';
import type { ToolInputs } from '../../../tool-catalog';
import { getFormulaErrorMessage, readFormulaSource, toSubscript } from '../form/formulaText';

export type FunctionInput = ToolInputs<'graph'>['functions'][number];

export interface CompiledFunctions {
  /** The valid, visible functions. */
  plotted: PlottedFunction[];
  /** By row index. */
  errorMessages: (string | undefined)[];
}

/** By row index. */
export const FUNCTION_COLORS: readonly ColorToken[] = [
  'accent',
  'chartSeries2',
  'chartSeries3',
  'chartSeries4',
  'chartSeries5',
];

/** The "y =" or "f(x) =" that people copy along with a function. */
const DEFINITION_PREFIX_PATTERN = /^\s*(?:y[\d₁-₅]?|[a-z]\s*\(\s*x\s*\))\s*=/i;

export function getFunctionName(index: number): string {
  return `y${toSubscript(String(index + 1))}`;
}

export function removeDefinitionPrefix(text: string): string {
  return text.replace(DEFINITION_PREFIX_PATTERN, '').trim();
}

function compileFunction(
  text: string,
  index: number,
  context: EvaluationContext,
): { plotted: PlottedFunction } | { errorMessage: string } {
  if (text.includes('=')) return { errorMessage: 'Enter only the part after “y =”.' };
  const normalized = readFormulaSource(text, context);
  if (!normalized.ok) return { errorMessage: normalized.message };
  const parsed = parseFormula(normalized.source, context);
  if (!parsed.ok) return { errorMessage: getFormulaErrorMessage(parsed.error) };

  const { node } = parsed;
  const unknownName = collectVariableNames(node).find(
    (name) => name !== 'x' && context.variables?.[name] === undefined,
  );
  if (unknownName) return { errorMessage: `“${unknownName}” has no value. Use x as the variable.` };
  const compiled = createRealFunction(node, 'x', context);
  return compiled.ok
    ? { plotted: { index, node, realFunction: compiled.realFunction } }
    : { errorMessage: getFormulaErrorMessage({ code: 'engine', error: compiled.error }) };
}

export function compileFunctions(
  functions: readonly FunctionInput[],
  context: EvaluationContext,
): CompiledFunctions {
  const compiled: CompiledFunctions = { plotted: [], errorMessages: [] };
  functions.forEach(({ text, isVisible }, index) => {
    const body = removeDefinitionPrefix(text);
    if (body === '') return;
    const outcome = compileFunction(body, index, context);
    if ('errorMessage' in outcome) compiled.errorMessages[index] = outcome.errorMessage;
    else if (isVisible) compiled.plotted.push(outcome.plotted);
  });
  return compiled;
}
