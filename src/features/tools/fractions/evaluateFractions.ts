import { formatInteger, type FormatOptions, Rational, serializeValue } from '../../../engine';
import {
  calculateFractionOperation,
  type FractionOperation,
  reduceFraction,
  type WrittenFraction,
} from '../../../math/fractions/fractionArithmetic';
import {
  parseRepeatingDecimal,
  toRepeatingDecimal,
  toUnreducedFraction,
} from '../../../math/fractions/repeatingDecimal';
import type { ToolInputs } from '../../../tool-catalog';
import { FormReader } from '../form/FormReader';
import type { DetailRow, ToolContext, ToolEvaluation } from '../form/toolEvaluation';
import { formatApproximation, formatPercentResult } from '../form/wording';
import { formatFraction, formatMixedNumber, formatRepeatingDecimal } from './fractionText';
import {
  hasSupportedDigitCount,
  isOperandBlank,
  readOperand,
  readRational,
  TOO_MANY_DIGITS_MESSAGE,
} from './readFraction';

const CAPTION = 'Simplest form';
const MAX_REPEATING_DECIMAL_COUNT = 24;

export const FRACTION_OPERATIONS: Record<FractionOperation, { sign: string; name: string }> = {
  add: { sign: '+', name: 'Add' },
  subtract: { sign: '−', name: 'Subtract' },
  multiply: { sign: '×', name: 'Multiply' },
  divide: { sign: '÷', name: 'Divide' },
};

/** A result before it is reduced, and how it came about. */
interface Derivation {
  summary: string;
  unreduced: WrittenFraction;
  steps: DetailRow[];
}

function formatOperation(
  left: WrittenFraction,
  operation: FractionOperation,
  right: WrittenFraction,
  options: FormatOptions,
): string {
  const rightText = formatFraction(right, options);
  const { sign } = FRACTION_OPERATIONS[operation];
  return `${formatFraction(left, options)} ${sign} ${right.numerator < 0n ? `(${rightText})` : rightText}`;
}

function deriveCalculation(
  form: FormReader,
  inputs: ToolInputs<'fractions'>,
  options: FormatOptions,
): Derivation | null {
  const { operation } = inputs;
  const left = readOperand(form, inputs, 'left');
  if (isOperandBlank(inputs, 'right')) {
    return left && { summary: formatFraction(left, options), unreduced: left, steps: [] };
  }
  const right = readOperand(form, inputs, 'right');
  if (!left || !right) return null;
  const working = calculateFractionOperation(left, operation, right);
  if (!working) {
    form.addError('rightNumerator', 'second fraction', 'Enter a divisor other than 0.');
    return null;
  }

  const { unreduced } = working;
  const appliedOperation = operation === 'divide' ? 'multiply' : operation;
  const applied = formatOperation(working.left, appliedOperation, working.right, options);
  const steps: DetailRow[] = [];
  if (operation === 'divide') {
    steps.push({ label: 'Flip the divisor', value: formatFraction(working.right, options) });
  } else if (operation !== 'multiply') {
    steps.push({
      label: 'Common denominator',
      value: formatInteger(unreduced.denominator, options),
    });
  }
  steps.push({
    label: FRACTION_OPERATIONS[appliedOperation].name,
    value: `${applied} = ${formatFraction(unreduced, options)}`,
  });
  return { summary: formatOperation(left, operation, right, options), unreduced, steps };
}

function deriveConversion(
  form: FormReader,
  text: string,
  options: FormatOptions,
): Derivation | null {
  const decimal = parseRepeatingDecimal(text);
  if (!decimal) {
    const value = readRational(form, 'value', text, 'number');
    return value && { summary: `${text.trim()} as a fraction`, unreduced: value, steps: [] };
  }
  const unreduced = toUnreducedFraction(decimal);
  if (!hasSupportedDigitCount(unreduced)) {
    form.addError('value', 'number', TOO_MANY_DIGITS_MESSAGE);
    return null;
  }
  const decimalText = formatRepeatingDecimal(decimal, options);
  const value = `${decimalText} = ${formatFraction(unreduced, options)}`;
  const steps = [{ label: 'Remove the repeat', value }];
  return { summary: `${decimalText} as a fraction`, unreduced, steps };
}

function listFinalSteps({ unreduced, summary }: Derivation, options: FormatOptions): DetailRow[] {
  const value = reduceFraction(unreduced);
  const commonFactor = unreduced.denominator / value.denominator;
  const decimal = toRepeatingDecimal(value, MAX_REPEATING_DECIMAL_COUNT);
  const steps: DetailRow[] = [];
  if (commonFactor > 1n) {
    steps.push({
      label: `Cancel ${formatInteger(commonFactor, options)}`,
      value: `${formatFraction(unreduced, options)} = ${formatFraction(value, options)}`,
    });
  }
  const decimalText = decimal?.repetend && formatRepeatingDecimal(decimal, options);
  if (decimalText && !summary.startsWith(decimalText)) {
    steps.push({ label: 'Repeating decimal', value: decimalText });
  }
  return steps;
}

function listDecimalForms(value: Rational, options: FormatOptions): DetailRow[] {
  const percent = formatPercentResult(value.multiply(Rational.HUNDRED), options);
  return [
    { label: 'Decimal', value: formatApproximation(value, options) },
    { label: 'Percent', value: (percent.isRounded ? '≈ ' : '') + percent.text },
  ];
}

export function evaluateFractions(
  inputs: ToolInputs<'fractions'>,
  context: ToolContext,
): ToolEvaluation<'fractions', { value: Rational; steps: DetailRow[] }> {
  const options = context.formatOptions;
  const form = new FormReader(context);
  const derivation =
    inputs.mode === 'calculate'
      ? deriveCalculation(form, inputs, options)
      : deriveConversion(form, inputs.value, options);
  if (!derivation) return form.createIncomplete(CAPTION, 'the simplest form');

  const value = reduceFraction(derivation.unreduced);
  const text = formatFraction(value, options);
  const mixedNumber = formatMixedNumber(value, options);
  const statistics = listDecimalForms(value, options);
  return {
    caption: CAPTION,
    result: {
      text,
      value,
      statistics,
      steps: [...derivation.steps, ...listFinalSteps(derivation, options)],
      record: {
        summary: derivation.summary,
        result: { format: 'text', text, value: serializeValue(value) },
        outputs: { result: serializeValue(value) },
        rows: [
          ...(mixedNumber ? [{ label: 'Mixed number', value: mixedNumber }] : []),
          ...statistics,
        ],
        resolvedInputs: form.resolvedTexts,
      },
    },
  };
}
