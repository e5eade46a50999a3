import {
  collectVariableNames,
  Rational,
  type EvaluationContext,
  type ExpressionNode,
} from '../../engine';
import {
  addCoefficients,
  createExactCoefficient,
  foldArithmetic,
  hasSupportedSize,
  invertCoefficient,
  multiplyCoefficients,
  negateCoefficient,
  type Algebra,
  type Coefficient,
} from './foldArithmetic';
import { parseEquation, selectUnknowns, type FormulaError } from './formula';

/** One row an equation: a coefficient for each unknown, then the right-hand side. */
type AugmentedMatrix = Coefficient[][];

type LinearSystemOutcome =
  | { status: 'solved'; values: Rational[]; isApproximate: boolean }
  | { status: 'no_unique_solution'; reason: 'inconsistent' | 'dependent' };

export type LinearSystemSolution =
  | (LinearSystemOutcome & { variableNames: string[]; matrix: AugmentedMatrix })
  | { status: 'invalid'; equationIndex: number; error: FormulaError };

const ZERO = createExactCoefficient(Rational.ZERO);
const ONE = createExactCoefficient(Rational.ONE);

function scaleRow(row: Coefficient[], factor: Coefficient): Coefficient[] {
  return row.map((coefficient) => multiplyCoefficients(coefficient, factor));
}

function addRows(left: Coefficient[], right: Coefficient[]): Coefficient[] {
  return left.map((coefficient, index) => addCoefficients(coefficient, right[index]));
}

/** Gauss-Jordan elimination in rational arithmetic. */
export function solveLinearSystem(matrix: AugmentedMatrix): LinearSystemOutcome {
  const unknownCount = matrix[0].length - 1;
  let rows = [...matrix];
  let rank = 0;
  for (let column = 0; column < unknownCount; column += 1) {
    const pivotIndex = rows.findIndex((row, index) => index >= rank && !row[column].value.isZero());
    if (pivotIndex === -1) continue;
    const pivotRow = scaleRow(rows[pivotIndex], invertCoefficient(rows[pivotIndex][column]));
    rows[pivotIndex] = rows[rank];
    rows = rows.map((row, index) =>
      index === rank ? pivotRow : addRows(row, scaleRow(pivotRow, negateCoefficient(row[column]))),
    );
    rank += 1;
  }

  const constants = rows.map((row) => row[unknownCount]);
  if (constants.slice(rank).some(({ value }) => !value.isZero())) {
    return { status: 'no_unique_solution', reason: 'inconsistent' };
  }
  if (rank < unknownCount) return { status: 'no_unique_solution', reason: 'dependent' };
  const solution = constants.slice(0, rank);
  return {
    status: 'solved',
    values: solution.map(({ value }) => value),
    isApproximate: solution.some(({ isExact }) => !isExact),
  };
}

/** A term is a coefficient for each of variableNames, then a constant. */
function createLinearAlgebra(variableNames: string[]): Algebra<Coefficient[]> {
  const createConstant = (value: Coefficient): Coefficient[] => [
    ...variableNames.map(() => ZERO),
    value,
  ];
  const getConstant = (term: Coefficient[]): Coefficient | null =>
    term.slice(0, -1).every(({ value }) => value.isZero()) ? term[variableNames.length] : null;
  const limitSize = (term: Coefficient[]): Coefficient[] | null =>
    term.every(hasSupportedSize) ? term : null;

  return {
    createConstant,
    createUnknown: (name) => [...variableNames.map((other) => (other === name ? ONE : ZERO)), ZERO],
    add: (left, right) => limitSize(addRows(left, right)),
    multiply: (left, right) => {
      const [leftConstant, rightConstant] = [getConstant(left), getConstant(right)];
      if (leftConstant) return limitSize(scaleRow(right, leftConstant));
      return rightConstant && limitSize(scaleRow(left, rightConstant));
    },
    invert: (term) => {
      const constant = getConstant(term);
      return constant && !constant.value.isZero()
        ? createConstant(invertCoefficient(constant))
        : null;
    },
  };
}

/** Solves linear equations with terms on either side. The unknowns are in alphabetical order. */
export function solveLinearEquations(
  sources: readonly string[],
  context: EvaluationContext,
): LinearSystemSolution {
  const nodes: ExpressionNode[] = [];
  for (const [equationIndex, source] of sources.entries()) {
    const parsed = parseEquation(source, context);
    if (!parsed.ok) return { status: 'invalid', equationIndex, error: parsed.error };
    nodes.push(parsed.node);
  }

  const allNames = [...new Set(nodes.flatMap((node) => collectVariableNames(node)))].sort();
  const variableNames = selectUnknowns(allNames, sources.length, context);
  if (variableNames.length === 0) {
    return { status: 'invalid', equationIndex: 0, error: { code: 'no_unknown' } };
  }

  const algebra = createLinearAlgebra(variableNames);
  const matrix: AugmentedMatrix = [];
  for (const [equationIndex, node] of nodes.entries()) {
    const folded = foldArithmetic(node, algebra, variableNames, context);
    if (!folded.ok) {
      return { status: 'invalid', equationIndex, error: { code: 'engine', error: folded.error } };
    }
    if (!folded.term) return { status: 'invalid', equationIndex, error: { code: 'not_linear' } };
    const constant = folded.term[variableNames.length];
    matrix.push([...folded.term.slice(0, -1), negateCoefficient(constant)]);
  }
  return { ...solveLinearSystem(matrix), variableNames, matrix };
}
