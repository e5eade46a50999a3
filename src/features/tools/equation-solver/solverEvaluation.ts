import type { FloatFunction } from '../../../math/graph/sampling';
import type { DetailRow, FieldErrors, ToolEvaluation } from '../form/toolEvaluation';

/** One value of an unknown, as displayed. */
export interface SolutionLine {
  /** Such as "x₁". */
  name: string;
  /** The exact form where there is one, and otherwise the decimal. */
  text: string;
  /** Whether text is a rounded decimal. */
  isRounded: boolean;
  /** The decimal of an exact form, with its sign: "≈ 1.618". */
  decimalText: string | null;
}

export interface SolutionChart {
  evaluate: FloatFunction;
  roots: number[];
  xRange: [number, number];
  summary: string;
}

interface SolverDetails {
  /** Empty when the result is a statement, such as "No solution". */
  lines: SolutionLine[];
  chart: SolutionChart | null;
  steps: DetailRow[];
  /** Each equation of a system with the solution put in. */
  checks: string[];
}

export type SolverEvaluation = ToolEvaluation<'equation-solver', SolverDetails>;

export const NO_DETAILS: SolverDetails = { lines: [], chart: null, steps: [], checks: [] };

/** With more solutions than this, the header shows a sample and the form lists them all. */
export const MAX_HEADER_LINE_COUNT = 4;
const SAMPLE_LINE_COUNT = 2;

/** The sample is the smallest non-negative solutions: 30 and 150 for sin(x) = 0.5 in degrees. */
export function selectHeaderLines(lines: SolutionLine[]): SolutionLine[] {
  if (lines.length <= MAX_HEADER_LINE_COUNT) return lines;
  const negativeCount = lines.filter(({ text }) => text.startsWith('−')).length;
  const startIndex = Math.min(negativeCount, lines.length - SAMPLE_LINE_COUNT);
  return lines.slice(startIndex, startIndex + SAMPLE_LINE_COUNT);
}

export function formatSolutionLine({ name, text, isRounded }: SolutionLine): string {
  return `${name} ${isRounded ? '≈' : '='} ${text}`;
}

export function createPrompt(prompt: string, errors?: FieldErrors): SolverEvaluation {
  return { caption: 'Result', result: null, prompt, errors };
}
