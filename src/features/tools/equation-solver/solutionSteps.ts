import { type FormatOptions, Rational } from '../../../engine';
import type {
  EquationOutcome,
  LinearMethod,
  QuadraticMethod,
} from '../../../math/equations/equationSolution';
import type { DetailRow } from '../form/toolEvaluation';
import { formatSearchRange } from './outcomeText';
import { formatRational } from './rootText';

/** Parenthesizes a negative number or a fraction that follows an operator. */
export function formatOperand(value: Rational, options: FormatOptions): string {
  const text = formatRational(value, options);
  return /[−/]/.test(text) ? `(${text})` : text;
}

function listLinearSteps(
  { a, b }: LinearMethod,
  variableName: string,
  options: FormatOptions,
): DetailRow[] {
  // Dividing by a positive coefficient reads better, and the equation is the same.
  const [coefficient, constant] = a.sign() < 0 ? [a.negate(), b] : [a, b.negate()];
  const constantText = formatRational(constant, options);
  if (coefficient.equals(Rational.ONE)) {
    return [{ label: 'Collect terms', value: `${variableName} = ${constantText}` }];
  }
  const coefficientText = formatOperand(coefficient, options);
  return [
    { label: 'Collect terms', value: `${coefficientText}${variableName} = ${constantText}` },
    { label: 'Divide', value: `${variableName} = ${constantText} ÷ ${coefficientText}` },
  ];
}

function listQuadraticSteps(
  { a, b, c, discriminant }: QuadraticMethod,
  options: FormatOptions,
): DetailRow[] {
  const format = (value: Rational): string => formatRational(value, options);
  const fourAC = Rational.of(4).multiply(a).multiply(c);
  const difference = `${format(b.pow(2))} ${fourAC.sign() < 0 ? '+' : '−'} ${format(fourAC.abs())}`;
  const numerator = `${format(b.negate())} ± √${formatOperand(discriminant, options)}`;
  return [
    { label: 'Coefficients', value: `a = ${format(a)},  b = ${format(b)},  c = ${format(c)}` },
    { label: 'Discriminant', value: `${difference} = ${format(discriminant)}` },
    { label: 'Roots', value: `(${numerator}) ÷ ${formatOperand(a.add(a), options)}` },
  ];
}

export function listSolutionSteps(
  method: EquationOutcome['method'],
  variableName: string,
  options: FormatOptions,
): DetailRow[] {
  switch (method.kind) {
    case 'linear':
      return listLinearSteps(method, variableName, options);
    case 'quadratic':
      return listQuadraticSteps(method, options);
    case 'numeric':
      return [
        { label: 'Method', value: 'Numerical search' },
        { label: 'Searched', value: formatSearchRange(method, options) },
      ];
    case 'constant':
      return [];
  }
}
