import { type FormatOptions, getExactRational, Rational, serializeValue } from '../../../engine';
import {
  type Coefficient,
  createExactCoefficient,
  hasSupportedSize,
} from '../../../math/equations/foldArithmetic';
import {
  type LinearSystemSolution,
  solveLinearEquations,
  solveLinearSystem,
} from '../../../math/equations/linearSystem';
import type { ToolInputs } from '../../../tool-catalog';
import { MIN_EQUATION_COUNT } from '../../../tool-catalog/tools/equationSolver';
import { FormReader } from '../form/FormReader';
import { getFormulaErrorMessage, readFormulaSource, resolveFormulaText } from '../form/formulaText';
import type { ToolContext } from '../form/toolEvaluation';
import { createSolutionLine, formatRational } from './rootText';
import { formatOperand } from './solutionSteps';
import {
  createPrompt,
  formatSolutionLine,
  NO_DETAILS,
  type SolverEvaluation,
} from './solverEvaluation';

type SolverInputs = ToolInputs<'equation-solver'>;
type ValidSolution = Exclude<LinearSystemSolution, { status: 'invalid' }>;

export const UNKNOWN_NAMES = ['x', 'y', 'z', 'w'];

const CHECKED_EQUATIONS = ['', '', 'both equations', 'all three equations', 'all four equations'];
const SINGULAR_NOTES = {
  inconsistent: 'These equations contradict each other, so nothing solves them all.',
  dependent: 'These equations leave an unknown free, so there are infinitely many solutions.',
};

export function getEquationCount({ equationCount, equations }: SolverInputs): number {
  return equationCount ?? Math.max(MIN_EQUATION_COUNT, equations.length);
}

/** Returns the texts of a grid row: a coefficient for each unknown, then the constant. */
export function getRowTexts(inputs: SolverInputs, rowIndex: number): string[] {
  const row = inputs.rows.at(rowIndex);
  const unknownNames = UNKNOWN_NAMES.slice(0, getEquationCount(inputs));
  return [
    ...unknownNames.map((_name, index) => row?.coefficients[index] ?? ''),
    row?.constant ?? '',
  ];
}

export function getCellName(rowIndex: number, columnIndex: number): string {
  return `cell-${rowIndex}-${columnIndex}`;
}

export function getEquationName(index: number): string {
  return `equation-${index}`;
}

/** Writes the left side of row with each unknown replaced by the text that formatTerm gives. */
function formatRow(
  row: Coefficient[],
  formatTerm: (coefficientText: string | null, index: number) => string,
  options: FormatOptions,
): string {
  const terms = row.slice(0, -1).flatMap(({ value }, index) => {
    if (value.isZero()) return [];
    const magnitude = value.abs();
    const coefficientText = magnitude.equals(Rational.ONE)
      ? null
      : formatOperand(magnitude, options);
    return [`${value.sign() < 0 ? '−' : '+'} ${formatTerm(coefficientText, index)}`];
  });
  const leftSide = terms.join(' ').replace(/^\+ /, '').replace(/^− /, '−') || '0';
  return `${leftSide} = ${formatRational(row[row.length - 1].value, options)}`;
}

function createSystemEvaluation(
  solution: ValidSolution,
  resolvedInputs: Partial<SolverInputs>,
  options: FormatOptions,
): SolverEvaluation {
  if (solution.status === 'no_unique_solution') {
    const note = SINGULAR_NOTES[solution.reason];
    return {
      caption: 'Result',
      result: { ...NO_DETAILS, text: 'No unique solution', note, record: null },
    };
  }

  const { variableNames, values, matrix, isApproximate } = solution;
  const lines = values.map((real, index) =>
    createSolutionLine(
      variableNames[index],
      { real, imaginary: null, multiplicity: 1, isApproximate },
      options,
    ),
  );
  const text = lines.map(formatSolutionLine).join(', ');
  const formatUnknown = (coefficient: string | null, index: number): string =>
    (coefficient ?? '') + variableNames[index];
  const formatProduct = (coefficient: string | null, index: number): string =>
    (coefficient ? `${coefficient} × ` : '') + formatOperand(values[index], options);
  const equations = matrix.map((row) => formatRow(row, formatUnknown, options));
  return {
    caption: 'One solution',
    result: {
      ...NO_DETAILS,
      text,
      lines,
      note: isApproximate
        ? 'Rounded, because a coefficient is irrational.'
        : `Exact, and true in ${CHECKED_EQUATIONS[matrix.length]}.`,
      checks: matrix.map((row) => formatRow(row, formatProduct, options)),
      record: {
        summary: equations.join('; '),
        result: { format: 'text', text },
        outputs: {
          status: 'solved',
          solutions: values.map((value, index) => ({
            variableName: variableNames[index],
            real: serializeValue(value),
            imaginary: null,
          })),
        },
        rows: equations.map((value, index) => ({ label: `Equation ${index + 1}`, value })),
        resolvedInputs,
      },
    },
  };
}

function readCoefficient(form: FormReader, fieldName: string, text: string): Coefficient | null {
  if (text.trim() === '') return createExactCoefficient(Rational.ZERO);
  const parsed = form.readValue(fieldName, text, { noun: 'coefficient' });
  if (!parsed) return null;
  const coefficient = { value: parsed.rational, isExact: getExactRational(parsed.value) !== null };
  if (hasSupportedSize(coefficient)) return coefficient;
  form.addError(fieldName, 'coefficient', 'This number has too many digits.');
  return null;
}

function evaluateCoefficients(inputs: SolverInputs, context: ToolContext): SolverEvaluation {
  const variableNames = UNKNOWN_NAMES.slice(0, getEquationCount(inputs));
  const rowTexts = variableNames.map((_name, rowIndex) => getRowTexts(inputs, rowIndex));
  const form = new FormReader(context);
  const matrix = rowTexts.map((texts, rowIndex) =>
    texts.flatMap(
      (text, columnIndex) => readCoefficient(form, getCellName(rowIndex, columnIndex), text) ?? [],
    ),
  );
  if (Object.keys(form.errors).length > 0) return form.createIncomplete('Result', 'the solution');
  if (rowTexts.some((texts) => texts.every((text) => text.trim() === ''))) {
    return createPrompt(
      'Enter each equation’s coefficients to see the solution. A blank counts as 0.',
    );
  }
  const rows = rowTexts.map((texts, rowIndex) => {
    const resolved = texts.map(
      (text, columnIndex) => form.resolvedTexts[getCellName(rowIndex, columnIndex)] ?? text,
    );
    return { coefficients: resolved.slice(0, -1), constant: resolved[resolved.length - 1] };
  });
  const solution = { ...solveLinearSystem(matrix), variableNames, matrix };
  return createSystemEvaluation(solution, { rows }, context.formatOptions);
}

function evaluateEquations(
  inputs: SolverInputs,
  { evaluationContext, formatOptions }: ToolContext,
): SolverEvaluation {
  const reject = (index: number, message: string): SolverEvaluation =>
    createPrompt(`Complete equation ${index + 1} to see the solution.`, {
      [getEquationName(index)]: message,
    });
  const sources: string[] = [];
  for (let index = 0; index < getEquationCount(inputs); index += 1) {
    const text = inputs.equations[index] ?? '';
    if (text.trim() === '') return createPrompt(`Enter equation ${index + 1} to see the solution.`);
    const normalized = readFormulaSource(text, evaluationContext);
    if (!normalized.ok) return reject(index, normalized.message);
    sources.push(normalized.source);
  }
  const solution = solveLinearEquations(sources, evaluationContext);
  if (solution.status === 'invalid') {
    return reject(solution.equationIndex, getFormulaErrorMessage(solution.error));
  }
  const equations = inputs.equations.map((text) =>
    resolveFormulaText(text, solution.variableNames, evaluationContext),
  );
  return createSystemEvaluation(solution, { equations }, formatOptions);
}

export function evaluateSystem(inputs: SolverInputs, context: ToolContext): SolverEvaluation {
  return inputs.systemEntry === 'coefficients'
    ? evaluateCoefficients(inputs, context)
    : evaluateEquations(inputs, context);
}
