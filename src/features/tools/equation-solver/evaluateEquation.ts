import { formatNumber, type FormatOptions, serializeValue, toNumber } from '../../../engine';
import type { Computation } from '../../../math/computation';
import type { EquationOutcome, SolutionInterval } from '../../../math/equations/equationSolution';
import { solveEquation } from '../../../math/equations/solveEquation';
import type { FloatFunction } from '../../../math/graph/sampling';
import type { ToolInputs } from '../../../tool-catalog';
import {
  getFormulaErrorMessage,
  readFormulaSource,
  toSubscript,
  typesetFormula,
} from '../form/formulaText';
import type { ToolContext } from '../form/toolEvaluation';
import { createSolutionLine } from './rootText';
import { formatSearchRange, listSolutionSteps } from './solutionSteps';
import {
  createPrompt,
  formatSolutionLine,
  NO_DETAILS,
  type SolutionChart,
  type SolutionLine,
  type SolverEvaluation,
} from './solverEvaluation';

type Solution = EquationOutcome & { variableName: string; evaluate: FloatFunction };
type SolvedSolution = Extract<Solution, { status: 'solved' }>;

const COUNT_WORDS = ['No', 'One', 'Two', 'Three', 'Four'];
const MIN_CHART_MARGIN = 1.4;
/** Doubles cannot draw a curve around larger roots. */
const MAX_CHARTED_MAGNITUDE = 1e100;

function getCaption({ roots, method }: SolvedSolution): string {
  if (roots.length === 0) return 'Result';
  if (method.kind !== 'quadratic') {
    return `${COUNT_WORDS[roots.length] ?? roots.length} ${roots.length === 1 ? 'solution' : 'solutions'}`;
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

function createChart({ roots, evaluate }: SolvedSolution): SolutionChart | null {
  const xs = roots.map(({ real }) => toNumber(real));
  if (xs.length === 0 || xs.some((x) => !(Math.abs(x) < MAX_CHARTED_MAGNITUDE))) return null;
  const [first, last] = [xs[0], xs[xs.length - 1]];
  const { imaginary } = roots[0];
  const spread = imaginary
    ? Math.min(2 * Math.abs(toNumber(imaginary)), MAX_CHARTED_MAGNITUDE)
    : last - first;
  const baseMargin =
    spread > 0
      ? spread * (xs.length > 2 ? 0.15 : MIN_CHART_MARGIN)
      : Math.max(2, Math.abs(first) / 2);
  // Keeps the range resolvable when two roots agree in most of their digits.
  const margin = Math.max(baseMargin, Math.abs(first) * 1e-6);
  return {
    evaluate,
    roots: imaginary ? [] : xs,
    xRange: [first - margin, last + margin],
    summary: `Graph of the left side minus the right side. It ${imaginary ? 'never reaches zero' : 'is zero at each solution'}.`,
  };
}

function formatIntervals(intervals: SolutionInterval[], options: FormatOptions): string {
  const limitOptions: FormatOptions = { ...options, notation: 'auto' };
  const format = (x: number): string =>
    Math.abs(x) >= 1e12
      ? x.toExponential(0).replace('e+', 'E').replace('-', '−')
      : formatNumber(x, limitOptions);
  return intervals
    .map(({ start, end }) => `between ${format(start)} and ${format(end)}`)
    .join(', and ');
}

/** Returns the statement that replaces a list of values, and the sentence under it. */
function describeOutcome(
  solution: Solution,
  options: FormatOptions,
): { text: string; note?: string } {
  const { method, variableName } = solution;
  const range = method.kind === 'numeric' ? formatSearchRange(method, options) : null;
  const hasDivisor = method.kind === 'constant' && method.hasDivisor;
  switch (solution.status) {
    case 'all_values': {
      const note =
        range || hasDivisor ? 'Wherever both sides are defined.' : 'Both sides are always equal.';
      return {
        text: `True for every ${variableName}`,
        note: range ? `${note} Checked numerically.` : note,
      };
    }
    case 'no_solution':
      return range
        ? { text: 'No solution found', note: `Searched real values from ${range}.` }
        : { text: 'No solution', note: `No value of ${variableName} makes both sides equal.` };
    case 'too_many_roots':
      return {
        text: 'Too many solutions',
        note: `There are too many to list, even from ${range}.`,
      };
    case 'solved':
      return {
        text: 'A range of solutions',
        note:
          solution.intervals.length > 0
            ? `True for every ${variableName} ${formatIntervals(solution.intervals, options)}.`
            : (range ?? undefined) && `Searched real values from ${range}.`,
      };
  }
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
  const { text: statement, note } = describeOutcome(solution, options);
  const text = lines.map(formatSolutionLine).join(', ') || statement;
  const steps = listSolutionSteps(method, variableName, options);
  const isSingleReal = roots.length === 1;
  const record = status !== 'too_many_roots' && {
    summary: typesetFormula(inputs.equation),
    result: {
      format: 'text',
      text,
      value: isSingleReal ? serializeValue(roots[0].real) : null,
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
    resolvedInputs: { angleUnit },
  };
  return {
    caption: solved ? getCaption(solved) : 'Result',
    result: {
      ...NO_DETAILS,
      text,
      note,
      lines,
      steps,
      chart: solved && createChart(solved),
      record: record || null,
    },
  };
}
