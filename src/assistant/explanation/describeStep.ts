import { toNumber, type Step } from '../../engine';
import { getFunctionWords } from './functionNames';

const MAX_LISTED_OPERAND_COUNT = 4;

/** Returns a lower-case instruction for step. operandNames holds a phrase for each operand. */
export function describeStep(step: Step, operandNames: string[]): string {
  const [first, second] = operandNames;
  switch (step.operation) {
    case 'add':
      if (second === 'that') return `add that to ${first}`;
      return first === 'that' ? `add ${second} to that` : `add ${first} and ${second}`;
    case 'subtract':
      return `take ${second} away from ${first}`;
    case 'multiply':
      return `multiply ${first} by ${second}`;
    case 'divide':
      return `divide ${first} by ${second}`;
    case 'modulo':
      return `find the remainder when ${first} is divided by ${second}`;
    case 'power':
      return describePower(first, second, toNumber(step.operands[1]));
    case 'negate':
      return `change the sign of ${first}`;
    case 'factorial':
      return `multiply every whole number from 1 up to ${first}`;
    case 'percent':
      return `write ${first} as a decimal`;
    case 'add_percent':
      return `increase ${first} by ${second}`;
    case 'subtract_percent':
      return `reduce ${first} by ${second}`;
    case 'function':
      return describeFunction(step.functionName ?? '', operandNames);
  }
}

function describePower(base: string, exponentName: string, exponent: number): string {
  if (exponent === 2) return `multiply ${base} by itself`;
  return exponent === 3 ? `cube ${base}` : `raise ${base} to the power of ${exponentName}`;
}

function describeFunction(functionName: string, operandNames: string[]): string {
  const [first, second] = operandNames;
  switch (functionName) {
    case 'floor':
      return `round ${first} down, since only whole ones count`;
    case 'ceil':
      return `round ${first} up to the next whole number`;
    case 'round':
      return `round ${first} to ${second ? 'the decimal places asked for' : 'the nearest whole number'}`;
    case 'abs':
      return `take the size of ${first}, without its sign`;
    case 'root':
      return `find the number that gives ${first} when raised to the power of ${second}`;
    case 'nCr':
      return `count the ways to choose ${second} from ${first}, in any order`;
    case 'nPr':
      return `count the ways to pick ${second} from ${first}, when order matters`;
    case 'log':
      return `find the power of ${second ?? '10'} that gives ${first}`;
    case '°':
      return `read ${first} as degrees`;
    default:
      return `find the ${getFunctionWords(functionName)} of ${listOperands(operandNames)}`;
  }
}

function listOperands(names: string[]): string {
  const hasRepeatedName = new Set(names).size < names.length;
  if (names.length > MAX_LISTED_OPERAND_COUNT || hasRepeatedName)
    return `the ${names.length} values`;
  return names.length === 1
    ? names[0]
    : `${names.slice(0, -1).join(', ')} and ${names[names.length - 1]}`;
}
