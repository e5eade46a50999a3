import {
  formatNumber,
  formatStep,
  formatValue,
  toNumber,
  type FormatOptions,
  type Step,
  type Value,
} from '../../engine';
import { capitalize, isPlural } from '../labels/words';
import { describeStep } from './describeStep';

/** A number from the question, and what the question calls it. */
export interface NamedValue {
  value: number;
  /** "red apples" or "Fred’s pumpkins", with no article. */
  noun: string;
  role?: string;
}

/** An operand is a named value, the result of an earlier step, or a plain number. */
interface Operand {
  value: Value;
  namedValue?: NamedValue;
  sourceStepIndex?: number;
}

/** A longer calculation is explained by its first steps and its last. */
const MAX_STEP_COUNT = 12;
const MIDDLE_CONNECTIVES = ['Then', 'Next'];

/** Returns one paragraph a step, each with an instruction and its equation in bold. */
export function explainSteps(
  allSteps: Step[],
  namedValues: NamedValue[],
  options: FormatOptions,
): string[] {
  const steps = allSteps.filter((step) => !isSignedLiteral(step));
  const operandsByStep = resolveOperands(steps, namedValues);

  function explainStep(index: number): string {
    const step = steps[index];
    const operands = operandsByStep[index];
    const names = operands.map((operand, position) =>
      nameOperand(operand, position, index, step, options),
    );
    const instruction =
      describePurchaseStep(step, operands, operandsByStep) ?? describeStep(step, names);
    const sentence = `${getConnective(index, steps.length)} ${instruction}`.trim();
    return `${capitalize(sentence)}: **${formatEquation(step, options)}**.`;
  }

  if (steps.length <= MAX_STEP_COUNT) return steps.map((_, index) => explainStep(index));
  const firstIndexes = Array.from({ length: MAX_STEP_COUNT - 2 }, (_, index) => index);
  const omittedCount = steps.length - firstIndexes.length - 1;
  return [
    ...firstIndexes.map(explainStep),
    `Carry on in the same way for ${omittedCount} more steps.`,
    explainStep(steps.length - 1),
  ];
}

/** The sign of -5 is a step to the engine, but not to a reader. */
function isSignedLiteral({ operation, isParenthesized }: Step): boolean {
  return operation === 'negate' && isParenthesized;
}

/** Steps come in evaluation order, so the results that a step uses are on top of a stack. */
function resolveOperands(steps: Step[], namedValues: NamedValue[]): Operand[][] {
  const pendingStepIndexes: number[] = [];
  const usedValues = new Set<NamedValue>();

  function findNamedValue(value: Value): NamedValue | undefined {
    const matches = namedValues.filter((named) => named.value === toNumber(value));
    const namedValue = matches.find((match) => !usedValues.has(match)) ?? matches[0];
    usedValues.add(namedValue);
    return namedValue;
  }

  return steps.map((step, stepIndex) => {
    const operands: Operand[] = step.operands.map((value) => ({ value }));
    for (const operand of [...operands].reverse()) {
      const pendingStep: Step | undefined =
        steps[pendingStepIndexes[pendingStepIndexes.length - 1]];
      if (pendingStep && toNumber(pendingStep.result) === toNumber(operand.value)) {
        operand.sourceStepIndex = pendingStepIndexes.pop();
      }
    }
    pendingStepIndexes.push(stepIndex);
    return operands.map((operand) =>
      operand.sourceStepIndex === undefined
        ? { ...operand, namedValue: findNamedValue(operand.value) }
        : operand,
    );
  });
}

function nameOperand(
  operand: Operand,
  position: number,
  stepIndex: number,
  { operation }: Step,
  options: FormatOptions,
): string {
  if (operand.sourceStepIndex === stepIndex - 1) return 'that';
  const isPercent = operation === 'percent' || (operation.endsWith('_percent') && position === 1);
  if (!operand.namedValue) return formatNumber(operand.value, options) + (isPercent ? '%' : '');

  const { noun } = operand.namedValue;
  if (/^(my|our|your) /.test(noun)) return noun.replace(/^\w+/, 'your');
  if (/^[A-Z]\S*’s /.test(noun)) return noun;
  const isCount = isPlural(noun.split(' ')[0]) && !noun.includes(' per ');
  const isFactor = operation === 'multiply' || (operation === 'divide' && position === 1);
  return isCount && isFactor ? `the number of ${noun}` : `the ${noun}`;
}

/** Says why, for the steps that the roles quantity, price and payment identify. */
function describePurchaseStep(
  step: Step,
  operands: Operand[],
  operandsByStep: Operand[][],
): string | null {
  const findRole = (list: Operand[], role: string): NamedValue | undefined =>
    list.find(({ namedValue }) => namedValue?.role === role)?.namedValue;

  const quantity = findRole(operands, 'quantity');
  if (step.operation === 'multiply' && quantity && findRole(operands, 'price')) {
    return `find the cost of the ${quantity.noun}, which is how many there are times the price of one`;
  }
  const [minuend, subtrahend] = operands;
  if (step.operation !== 'subtract' || minuend.namedValue?.role !== 'payment') return null;
  const costOperands = operandsByStep[subtrahend.sourceStepIndex ?? -1] ?? [subtrahend];
  return findRole(costOperands, 'price')
    ? 'take the cost away from the payment, to see what is left of it'
    : null;
}

function getConnective(index: number, stepCount: number): string {
  if (stepCount === 1) return '';
  if (index === 0) return 'First';
  if (index === stepCount - 1 && stepCount > 2) return 'Finally,';
  return MIDDLE_CONNECTIVES[(index - 1) % MIDDLE_CONNECTIVES.length];
}

function formatEquation(step: Step, options: FormatOptions): string {
  const { text, isRounded } = formatValue(step.result, options);
  return `${formatStep(step, options)} ${isRounded ? '≈' : '='} ${text}`;
}
