import { parseExpression } from '../../engine';
import type { EquationEntity, ExpressionEntity, NumberEntity } from './entity';
import { locateText } from './searchText';
import { endsOperand, splitSymbolRuns, startsOperand, type MathSymbol } from './splitSymbolRuns';

const MATH_HINT_PATTERN =
  /[-+*/×÷^=(√²³]|\d ?x|\b[b-z] (?:squared|cubed|plus|minus|times|over|divided|equals?)\b|\d[a-z] [a-z]/;
const FUNCTION_HEAD_PATTERN = /^[fgh]\([a-z]\)=/;

function countSymbols(run: readonly MathSymbol[], kind: MathSymbol['kind']): number {
  return run.filter((symbol) => symbol.kind === kind).length;
}

/** Drops the operators and unpaired parentheses that the surrounding sentence contributed. */
function trimRun(run: readonly MathSymbol[]): readonly MathSymbol[] {
  const [first] = run;
  const last = run.at(-1);
  if (first === undefined || last === undefined) return run;
  const openBalance = countSymbols(run, 'open') - countSymbols(run, 'close');
  const isSign = first.source === '-' && !first.isSpelled;
  if (!(startsOperand(first) || isSign) || (first.kind === 'open' && openBalance > 0)) {
    return trimRun(run.slice(1));
  }
  if (!endsOperand(last) || (last.kind === 'close' && openBalance < 0)) {
    return trimRun(run.slice(0, -1));
  }
  return run;
}

function joinSources(run: readonly MathSymbol[]): string {
  return run.map(({ source }) => (source === '×' ? '*' : source)).join('');
}

function isAssignment(run: readonly MathSymbol[]): boolean {
  return /^[a-z]=-?[\d.()/%]+$/.test(joinSources(run));
}

function isEquation(run: readonly MathSymbol[]): boolean {
  const source = joinSources(run);
  const hasOperation = countSymbols(run, 'operator') + countSymbols(run, 'postfix') > 0;
  if (countSymbols(run, 'equals') === 0) {
    // Without an equals sign, other letters are more often units: 2m + 30.
    return (
      hasOperation &&
      /[xy]/.test(source) &&
      countSymbols(run, 'number') + countSymbols(run, 'postfix') > 0 &&
      /[-+^]/.test(source)
    );
  }
  const isSpelled = run.some((symbol) => symbol.kind === 'equals' && symbol.isSpelled);
  // "100 c = f" and "5 m is 500" are conversions.
  return (
    hasOperation || /[xyzn]/.test(source) || (!isSpelled && /^[\d.]+[a-z]=[\d.]+$/.test(source))
  );
}

/** Shorter runs, such as "40 x 65" and "23.80 + 15%", are left for the model to interpret. */
function isExpression(run: readonly MathSymbol[]): boolean {
  const operators = run.filter((symbol) => symbol.kind === 'operator');
  if (run.some((symbol) => symbol.isSpelled || symbol.kind === 'equals')) return false;
  if (countSymbols(run, 'function') > 0 || /\^/.test(joinSources(run))) return true;
  if (operators.some((symbol) => symbol.source === ',')) return false;
  if (countSymbols(run, 'open') > 0) return operators.length > 0 && countSymbols(run, 'number') > 1;
  const isDimensionList = operators.length === 2 && operators.every(({ source }) => source === '×');
  return countSymbols(run, 'number') > 2 && !isDimensionList;
}

function isValidSource(source: string, hasUnknown: boolean): boolean {
  return source
    .split('=')
    .every((side) => parseExpression(side, { singleLetterVariables: hasUnknown }).ok);
}

/** Finds typed expressions and equations. They take the place of the numbers that they contain. */
export function findTypedMath(
  question: string,
  searchText: string,
  numbers: readonly NumberEntity[],
): (ExpressionEntity | EquationEntity)[] {
  if (!MATH_HINT_PATTERN.test(searchText)) return [];
  const runs = splitSymbolRuns(searchText, numbers)
    .map(trimRun)
    .filter((run) => run.length > 1);
  // "r=3" gives a value, unless it belongs to a system of equations.
  const hasSystem = runs.some(
    (run) => countSymbols(run, 'unknown') > 0 && !isAssignment(run) && isEquation(run),
  );

  return runs.flatMap((run) => {
    const hasUnknown = countSymbols(run, 'unknown') > 0;
    const isMatch = hasUnknown
      ? isAssignment(run)
        ? hasSystem
        : isEquation(run)
      : isExpression(run);
    const value = joinSources(run).replace(FUNCTION_HEAD_PATTERN, '');
    if (!isMatch || !isValidSource(value, hasUnknown)) return [];
    const location = locateText(question, { start: run[0].start, end: run[run.length - 1].end });
    return [{ ...location, kind: hasUnknown ? 'equation' : 'expression', value }];
  });
}
