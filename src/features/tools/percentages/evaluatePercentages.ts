import { formatValue, Rational, serializeValue, type FormatOptions } from '../../../engine';
import {
  applyPercentChange,
  calculatePercentage,
  calculatePercentChange,
  calculatePercentOf,
} from '../../../math/finance';
import type { ToolInputs } from '../../../tool-catalog';
import { FormReader } from '../form/FormReader';
import type { NumberRule } from '../form/numberRules';
import type { DetailRow, ToolContext, ToolEvaluation } from '../form/toolEvaluation';
import {
  formatApproximation,
  formatEquality,
  formatInput,
  formatPercentEquality,
  formatPercentResult,
} from '../form/wording';

type Inputs = ToolInputs<'percentages'>;
type Evaluation = ToolEvaluation<'percentages', { steps: DetailRow[] }>;

function createDivisorRule(noun: string): NumberRule {
  return { noun, validate: (value) => (value.isZero() ? 'Enter a number other than 0.' : null) };
}

function evaluatePercentOf(inputs: Inputs, form: FormReader, options: FormatOptions): Evaluation {
  const percent = form.readNumber('percent', inputs.percent, { noun: 'percent', isPercent: true });
  const whole = form.readNumber('whole', inputs.whole, { noun: 'number' });
  if (!percent || !whole) return form.createIncomplete('Percent of a number', 'the result');

  const part = calculatePercentOf(percent, whole);
  const fraction = percent.divide(Rational.HUNDRED);
  const percentText = formatInput(percent, options);
  const wholeText = formatInput(whole, options);
  const summary = `${percentText}% of ${wholeText}`;
  const statistics = [
    {
      label: `${wholeText} + ${percentText}%`,
      value: formatApproximation(applyPercentChange(whole, percent), options),
    },
    {
      label: `${wholeText} − ${percentText}%`,
      value: formatApproximation(applyPercentChange(whole, percent.negate()), options),
    },
  ];
  const { text, isRounded } = formatValue(part, options);
  return {
    caption: `${summary} is`,
    result: {
      text,
      isRounded,
      statistics,
      steps: [
        {
          label: 'As a decimal',
          value: `${percentText} ÷ 100 ${formatEquality(fraction, options)}`,
        },
        {
          label: 'Multiply',
          value: `${formatInput(fraction, options)} × ${wholeText} ${formatEquality(part, options)}`,
        },
      ],
      record: {
        summary,
        result: { format: 'number', value: serializeValue(part) },
        outputs: { part: serializeValue(part) },
        rows: statistics,
        resolvedInputs: form.resolvedTexts,
      },
    },
  };
}

function evaluateWhatPercent(inputs: Inputs, form: FormReader, options: FormatOptions): Evaluation {
  const part = form.readNumber('part', inputs.part, { noun: 'part' });
  const whole = form.readNumber('whole', inputs.whole, createDivisorRule('total'));
  if (!part || !whole) return form.createIncomplete('Share of the total', 'the percentage');

  const percent = calculatePercentage(part, whole);
  const ratio = part.divide(whole);
  const summary = `${formatInput(part, options)} out of ${formatInput(whole, options)}`;
  const statistics = [
    { label: 'The rest', value: formatApproximation(whole.subtract(part), options) },
    {
      label: 'The rest in percent',
      value: formatPercentResult(Rational.HUNDRED.subtract(percent), options).text,
    },
  ];
  const { text, isRounded } = formatPercentResult(percent, options);
  return {
    caption: `${summary} is`,
    result: {
      text,
      isRounded,
      statistics,
      steps: [
        {
          label: 'Divide',
          value: `${formatInput(part, options)} ÷ ${formatInput(whole, options)} ${formatEquality(ratio, options)}`,
        },
        {
          label: 'As a percent',
          value: `${formatValue(ratio, options).text} ${formatPercentEquality(percent, options)}`,
        },
      ],
      record: {
        summary,
        result: { format: 'text', text, value: serializeValue(percent) },
        outputs: { percent: serializeValue(percent) },
        rows: statistics,
        resolvedInputs: form.resolvedTexts,
      },
    },
  };
}

function evaluateChange(inputs: Inputs, form: FormReader, options: FormatOptions): Evaluation {
  const oldValue = form.readNumber('oldValue', inputs.oldValue, createDivisorRule('old value'));
  const newValue = form.readNumber('newValue', inputs.newValue, { noun: 'new value' });
  if (!oldValue || !newValue) return form.createIncomplete('Percent change', 'the change');

  const percent = calculatePercentChange(oldValue, newValue);
  const difference = newValue.subtract(oldValue);
  const oldText = formatInput(oldValue, options);
  const newText = formatInput(newValue, options);
  const summary = `From ${oldText} to ${newText}`;
  const statistics = [{ label: 'Difference', value: formatApproximation(difference, options) }];
  if (!newValue.isZero()) {
    statistics.push({
      label: 'To change back',
      value: formatPercentResult(calculatePercentChange(newValue, oldValue), options).text,
    });
  }
  const { text, isRounded } = formatPercentResult(percent, options);
  const subtrahend = oldValue.sign() < 0 ? `(${oldText})` : oldText;
  return {
    caption: summary,
    result: {
      text,
      isRounded,
      unit: percent.sign() > 0 ? 'increase' : 'change',
      statistics,
      steps: [
        {
          label: 'Difference',
          value: `${newText} − ${subtrahend} ${formatEquality(difference, options)}`,
        },
        {
          label: 'Divide',
          value: `${formatInput(difference, options)} ÷ ${formatInput(oldValue.abs(), options)} ${formatPercentEquality(percent, options)}`,
        },
      ],
      record: {
        summary,
        result: { format: 'text', text, value: serializeValue(percent) },
        outputs: { percent: serializeValue(percent) },
        rows: statistics,
        resolvedInputs: form.resolvedTexts,
      },
    },
  };
}

const MODE_EVALUATORS = {
  'percent-of': evaluatePercentOf,
  'what-percent': evaluateWhatPercent,
  change: evaluateChange,
};

export function evaluatePercentages(inputs: Inputs, context: ToolContext): Evaluation {
  return MODE_EVALUATORS[inputs.mode](inputs, new FormReader(context), context.formatOptions);
}
