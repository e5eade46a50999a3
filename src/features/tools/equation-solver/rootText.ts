import {
  calculateGcd,
  evaluateFormula,
  formatInteger,
  type FormatOptions,
  formatValue,
  getExactRational,
  getSign,
  type Numeric,
  Rational,
  toFractionText,
} from '../../../engine';
import type { EquationRoot, QuadraticMethod } from '../../../math/equations/equationSolution';
import type { SolutionLine } from './solverEvaluation';

/** A longer exact form is harder to read than the decimal. */
const MAX_EXACT_TEXT_LENGTH = 22;
/** A numerical root has no more decimals than this, so fixed notation must not pad it further. */
const MAX_APPROXIMATE_PRECISION = 10;

/** Returns the decimal when it is exact, and otherwise the fraction if there is a short one. */
export function formatRational(value: Rational, options: FormatOptions): string {
  const { text, isRounded, fraction } = formatValue(value, { ...options, notation: 'auto' });
  if (!isRounded || !fraction) return text;
  return toFractionText(fraction);
}

function formatImaginaryTerm(magnitudeText: string): string {
  if (magnitudeText === '1') return 'i';
  return magnitudeText.includes('√') ? magnitudeText.replace('√', 'i√') : `${magnitudeText}i`;
}

/** Returns "a + b", "a − b", or the signed term alone when there is no first term. */
function joinTerms(firstText: string | null, sign: number, termText: string): string {
  if (firstText === null) return (sign < 0 ? '−' : '') + termText;
  return `${firstText} ${sign < 0 ? '−' : '+'} ${termText}`;
}

function formatDecimal(
  { real, imaginary }: EquationRoot,
  options: FormatOptions,
): { text: string; isRounded: boolean } {
  const realPart = formatValue(real, options);
  if (!imaginary) return realPart;
  const imaginaryPart = formatValue(imaginary, options);
  const term = formatImaginaryTerm(imaginaryPart.text.replace(/^−/, ''));
  return {
    text: joinTerms(getSign(real) === 0 ? null : realPart.text, getSign(imaginary), term),
    isRounded: realPart.isRounded || imaginaryPart.isRounded,
  };
}

function calculateSquareRoot(radicand: Rational): Numeric | null {
  const result = evaluateFormula('sqrt(r)', { r: radicand });
  return result.ok ? result.value : null;
}

/** Writes center + sign × sqrt(squaredOffset) over one denominator, as in (1 + √5)/2. */
function formatRadicalRoot(
  { center, squaredOffset }: QuadraticMethod,
  sign: number,
  options: FormatOptions,
): string | null {
  const offset = calculateSquareRoot(squaredOffset.abs());
  if (!offset) return null;
  const exactForm = formatValue(offset, { ...options, groupSeparator: '' }).exactForm;
  const offsetDenominator = exactForm
    ? BigInt(exactForm.denominator ?? 1)
    : getExactRational(offset)?.denominator;
  if (!offsetDenominator) return null;

  const denominator =
    (center.denominator * offsetDenominator) / calculateGcd(center.denominator, offsetDenominator);
  const scale = Rational.of(denominator);
  const scaledOffset = calculateSquareRoot(squaredOffset.abs().multiply(scale.pow(2)));
  if (!scaledOffset) return null;
  const integerOffset = getExactRational(scaledOffset);
  const offsetText = integerOffset
    ? formatInteger(integerOffset.numerator, options)
    : formatValue(scaledOffset, options).exactForm?.text;
  if (!offsetText) return null;

  const centerText = center.isZero()
    ? null
    : formatInteger(center.multiply(scale).numerator, options);
  const term = squaredOffset.sign() < 0 ? formatImaginaryTerm(offsetText) : offsetText;
  const numerator = joinTerms(centerText, sign, term);
  if (denominator === 1n) return numerator;
  return `${centerText === null ? numerator : `(${numerator})`}/${formatInteger(denominator, options)}`;
}

/** quadratic gives the root's place in a quadratic formula: sign is -1 for the first root. */
export function createSolutionLine(
  name: string,
  root: EquationRoot,
  options: FormatOptions,
  quadratic?: { method: QuadraticMethod; sign: number },
): SolutionLine {
  if (root.isApproximate) {
    const precision = Math.min(options.precision, MAX_APPROXIMATE_PRECISION);
    return {
      name,
      text: formatDecimal(root, { ...options, precision }).text,
      isRounded: true,
      decimalText: null,
    };
  }
  const decimal = formatDecimal(root, options);
  const decimalLine = { name, text: decimal.text, isRounded: decimal.isRounded, decimalText: null };
  if (!decimal.isRounded) return decimalLine;

  const rational = root.imaginary ? null : getExactRational(root.real);
  const exactText = rational
    ? formatRational(rational, options)
    : quadratic && formatRadicalRoot(quadratic.method, quadratic.sign, options);
  const isUsable = exactText && /[/√]/.test(exactText) && exactText.length <= MAX_EXACT_TEXT_LENGTH;
  return isUsable
    ? { name, text: exactText, isRounded: false, decimalText: `≈ ${decimal.text}` }
    : decimalLine;
}
