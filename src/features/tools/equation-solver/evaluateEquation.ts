import { type FormatOptions, serializeValue } from '../../../engine';
import type { Computation } from '../../../math/computation';
import type { EquationSolution } from '../../../math/equations/equationSolution';
import { solveEquation } from '../../../math/equations/solveEquation';
import type { ToolInputs } from '../../../tool-catalog';
import {
  getFormulaErrorMessage,
  readFormulaSource,
  resolveFormulaText,
  toSubscript,
  typesetFormula,
} from '../form/formulaText';
import type { ToolContext } from '../form/toolEvaluation';
import { describeOutcome } from './outcomeText';
import { createSolutionLine } from './rootText';
import { createSolutionChart } from './solutionChart';
import { listSolutionSteps } from './solutionSteps';
import {
  createPrompt,
  formatSolutionLine,
  MAX_HEADER_LINE_COUNT,
  NO_DETAILS,
  selectHeaderLines,
  type SolutionLine,
  type SolverEvaluation,
} from './solverEvaluation';

type SolvedSolution = Extract<EquationSolution, { status: 'solved' }>;

const COUNT_WORDS = ['No', 'One', 'Two', 'Three', 'Four'];

function getCaption({ roots, method }: SolvedSolution): string {
  if (roots.length === 0) return 'Result';
  if (method.kind !== 'quadratic') {
    if (roots.length > MAX_HEADER_LINE_COUNT) return `${roots.length} solutions, including`;
    return `${COUNT_WORDS[roots.length]} ${roots.length === 1 ? 'solution' : 'solutions'}`;
  }
  if (roots.length === 1) return 'One double root';
  return roots[0].imaginary ? 'Two complex roots' : 'Two real roots';
}

function listSolutionLines(
  { roots, method, variableName }: SolvedSolution,
  options: FormatOptions,
): SolutionLine[] {
  return roots.map((root, index) => {
    const name = variableName + (roots.length > 1 ? toSubscript(String(index + 1)) : '');
    const quadratic =
      method.kind === 'quadratic' ? { method, sign: index === 0 ? -1 : 1 } : undefined;
    return createSolutionLine(name, root, options, quadratic);
  });
}

export function* evaluateEquation(
  inputs: ToolInputs<'equation-solver'>,
  { evaluationContext, formatOptions: options }: ToolContext,
): Computation<SolverEvaluation> {
  if (inputs.equation.trim() === '') return createPrompt('Enter an equation to see its solutions.');
  const reject = (message: string): SolverEvaluation =>
    createPrompt('Complete the equation to see its solutions.', { equation: message });
  const angleUnit = inputs.angleUnit ?? evaluationContext.angleUnit;
  const context = { ...evaluationContext, angleUnit };
  const normalized = readFormulaSource(inputs.equation, context);
  if (!normalized.ok) return reject(normalized.message);
  const solution = yield* solveEquation(normalized.source, context);
  if (solution.status === 'invalid') return reject(getFormulaErrorMessage(solution.error));

  const { status, method, variableName } = solution;
  const solved = solution.status === 'solved' ? solution : null;
  const roots = solved?.roots ?? [];
  const lines = solved ? listSolutionLines(solved, options) : [];
  const description = describeOutcome(solution, variableName, options);
  const text =
    description && lines.length === 0 ? description.text : lines.map(formatSolutionLine).join(', ');
  const steps = listSolutionSteps(method, variableName, options);
  const hasOneRoot = roots.length === 1;
  const record = status !== 'too_many_roots' && {
    summary: typesetFormula(inputs.equation),
    result: {
      format: 'text',
      text,
      value: hasOneRoot ? serializeValue(roots[0].real) : null,
    } as const,
    outputs: {
      status,
      solutions: roots.map(({ real, imaginary }) => ({
        variableName,
        real: serializeValue(real),
        imaginary: imaginary && serializeValue(imaginary),
      })),
    },
    rows: steps,
    resolvedInputs: {
      angleUnit,
      equation: resolveFormulaText(inputs.equation, [variableName], context),
    },
  };
  return {
    caption: solved ? getCaption(solved) : 'Result',
    result: {
      ...NO_DETAILS,
      text,
      collapsedText: selectHeaderLines(lines).map(formatSolutionLine).join(', ') || text,
      note: description?.note,
      lines,
      steps,
      chart: solved && createSolutionChart(roots, solved.evaluate),
      record: record || null,
    },
  };
}
