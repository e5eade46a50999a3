import {
  formatStep,
  formatValue,
  getStepSource,
  Rational,
  toDecimalText,
  toFractionText,
  toValue,
  type FormatOptions,
  type Step,
  type Value,
} from '../../engine';
import { capitalize } from '../labels/words';
import { describeStep } from './describeStep';
import {
  resolveOperands,
  type NamedValue,
  type Operand,
  type ResolvedStep,
} from './resolveOperands';

/** A longer calculation is explained by its first steps and its last. */
const MAX_STEP_COUNT = 12;
/** A reader follows 1/3 more easily than its decimal, but not 241/240. */
const MAX_DENOMINATOR_DIGIT_COUNT = 2;
const OPERAND_DIGIT_COUNT = 7;
const MIDDLE_CONNECTIVES = ['Then', 'Next'];

/** Returns one paragraph a step, each with an instruction and its equation in bold. */
export function explainSteps(
  steps: Step[],
  namedValues: NamedValue[],
  options: FormatOptions,
): string[] {
  const resolvedSteps = resolveOperands(steps, namedValues).filter(isWorthExplaining);

  function explainStep(resolvedStep: ResolvedStep): string {
    const { step, operands } = resolvedStep;
    const index = resolvedSteps.indexOf(resolvedStep);
    const names = operands.map((operand, operandIndex) => {
      const isPercent =
        step.operation === 'percent' || (step.operation.endsWith('_percent') && operandIndex === 1);
      const isPreviousResult = index > 0 && operand.source === resolvedSteps[index - 1];
      return isPreviousResult ? 'that' : nameOperand(operand, isPercent, options);
    });
    const instruction = describePurchaseStep(resolvedStep) ?? describeStep(step, names);
    const sentence = `${getConnective(index, resolvedSteps.length)} ${instruction}`.trim();
    return `${capitalize(sentence)}: **${formatEquation(step, options)}**.`;
  }

  if (resolvedSteps.length <= MAX_STEP_COUNT) return resolvedSteps.map(explainStep);
  const firstSteps = resolvedSteps.slice(0, MAX_STEP_COUNT - 2);
  return [
    ...firstSteps.map(explainStep),
    `Carry on in the same way for ${resolvedSteps.length - firstSteps.length - 1} more steps.`,
    explainStep(resolvedSteps[resolvedSteps.length - 1]),
  ];
}

/** Leaves out a percent that a later step uses, and a step that was explained already. */
function isWorthExplaining(
  { step }: ResolvedStep,
  index: number,
  resolvedSteps: ResolvedStep[],
): boolean {
  if (index === resolvedSteps.length - 1) return true;
  if (step.operation === 'percent') return false;
  const source = getStepSource(step);
  return !resolvedSteps
    .slice(0, Math.min(index, MAX_STEP_COUNT))
    .some((earlier) => getStepSource(earlier.step) === source);
}

function nameOperand(
  { value, namedValue, source }: Operand,
  isPercent: boolean,
  options: FormatOptions,
): string {
  if (source?.step.operation === 'percent')
    return `${nameOperand(source.operands[0], true, options)} as a decimal`;
  const numberText = formatOperand(value, options);
  if (!namedValue) return isPercent ? `${numberText}%` : numberText;

  const [, determiner = 'the', noun] =
    /^(?:(my|our|your|[A-Z]\S*’s?) )?(.*)$/.exec(namedValue.noun) ?? [];
  const readerDeterminer = ['my', 'our'].includes(determiner) ? 'your' : determiner;
  return namedValue.isCount
    ? `${readerDeterminer} ${numberText} ${noun}`
    : `${readerDeterminer} ${noun}`;
}

/** Says why, for the steps that the roles quantity, price and payment identify. */
function describePurchaseStep({ step, operands }: ResolvedStep): string | null {
  const findRole = (list: Operand[], role: string): NamedValue | undefined =>
    list.find(({ namedValue }) => namedValue?.role === role)?.namedValue;

  const quantity = findRole(operands, 'quantity');
  if (step.operation === 'multiply' && quantity && findRole(operands, 'price')) {
    return `find what the ${quantity.noun} cost, by multiplying how many there are by the price of one`;
  }
  const [minuend, subtrahend] = operands;
  if (step.operation !== 'subtract' || minuend.namedValue?.role !== 'payment') return null;
  const isCost = findRole(subtrahend.source?.operands ?? [subtrahend], 'price') !== undefined;
  return isCost ? 'take that cost away from the payment, to see what is left of it' : null;
}

function getConnective(index: number, stepCount: number): string {
  if (stepCount === 1) return '';
  if (index === 0) return 'First';
  if (index === stepCount - 1 && stepCount > 2) return 'Finally,';
  return MIDDLE_CONNECTIVES[(index - 1) % MIDDLE_CONNECTIVES.length];
}

function formatOperand(value: Value, options: FormatOptions): string {
  const { text, isRounded, fraction, exactForm } = formatValue(value, options);
  if (exactForm) return exactForm.text;
  if (!isRounded || !fraction || hasLongDenominator(value, options)) return text;
  return toFractionText(fraction);
}

function hasLongDenominator(value: Value, options: FormatOptions): boolean {
  const { isRounded, fraction } = formatValue(value, options);
  return (
    isRounded && fraction !== null && fraction.denominator.length > MAX_DENOMINATOR_DIGIT_COUNT
  );
}

function formatEquation(step: Step, options: FormatOptions): string {
  const operands = step.operands.map((operand) =>
    hasLongDenominator(operand, options)
      ? toValue(Rational.parse(toDecimalText(operand, OPERAND_DIGIT_COUNT)))
      : operand,
  );
  const { text, isRounded } = formatValue(step.result, options);
  const hasRoundedOperand = operands.some((operand, index) => operand !== step.operands[index]);
  return `${formatStep({ ...step, operands }, options)} ${isRounded || hasRoundedOperand ? '≈' : '='} ${text}`;
}
