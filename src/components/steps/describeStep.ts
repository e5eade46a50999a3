import { formatNumber, type FormatOptions, type Step, type StepOperation } from '../../engine';
import { getFunctionDescription } from './functionDescriptions';

const OPERATION_NAMES: Record<Exclude<StepOperation, 'function'>, string> = {
  add: 'Add',
  subtract: 'Subtract',
  multiply: 'Multiply',
  divide: 'Divide',
  modulo: 'Remainder',
  power: 'Power',
  negate: 'Change the sign',
  factorial: 'Factorial',
  percent: 'Percent means ÷ 100',
  add_percent: 'Add',
  subtract_percent: 'Subtract',
};

/** Returns the caption under a step, which says what it does or why it comes first. */
export function describeStep(step: Step, options: FormatOptions): string {
  const { operation, operands, functionName, isParenthesized } = step;
  if (operation === 'function') return getFunctionDescription(functionName ?? '');
  if (operation === 'add_percent' || operation === 'subtract_percent') {
    const [base, percent] = operands.map((operand) => formatNumber(operand, options));
    return `${OPERATION_NAMES[operation]} ${percent}% of ${base}`;
  }
  return isParenthesized ? 'Parentheses first' : OPERATION_NAMES[operation];
}
