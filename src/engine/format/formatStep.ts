import type { Step } from '../evaluation/types';
import { serializeValue, toValueToken } from '../numbers/storedText';
import type { Value } from '../numbers/value';
import { formatExpression } from './displayTokens';
import type { FormatOptions } from './notation';

const SHORT_DECIMAL_PATTERN = /^\d{1,15}(\.\d{1,10})?$/;

function getOperandSource(operand: Value): string {
  const storedText = serializeValue(operand);
  return SHORT_DECIMAL_PATTERN.test(storedText) ? storedText : toValueToken(storedText);
}

/** Returns the step's operation, applied to its operands' values, as source. */
export function getStepSource(step: Step): string {
  const operands = step.operands.map(getOperandSource);
  const [first, second] = operands;
  switch (step.operation) {
    case 'add':
      return `${first}+${second}`;
    case 'subtract':
      return `${first}-${second}`;
    case 'multiply':
      return `${first}*${second}`;
    case 'divide':
      return `${first}/${second}`;
    case 'modulo':
      return `${first} mod ${second}`;
    case 'power':
      return `${first}^${second}`;
    case 'add_percent':
      return `${first}+${second}%`;
    case 'subtract_percent':
      return `${first}-${second}%`;
    case 'negate':
      return `-(${first})`;
    case 'factorial':
      return `${first}!`;
    case 'percent':
      return `${first}%`;
    case 'function':
      if (step.functionName === 'sqrt') return `√${first}`;
      return step.functionName === '°'
        ? `${first}°`
        : `${step.functionName}(${operands.join(',')})`;
  }
}

/** Returns text such as `147 + 10%` or `sin(30)`, without the result. */
export function formatStep(step: Step, options: FormatOptions): string {
  return formatExpression(getStepSource(step), options);
}
