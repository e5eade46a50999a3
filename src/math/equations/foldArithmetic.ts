import {
  collectVariableNames,
  evaluateNode,
  getExactRational,
  Rational,
  toNumber,
  toRational,
  type EngineError,
  type EvaluationContext,
  type ExpressionNode,
} from '../../engine';

/** A family of symbolic terms. An operation returns null when its result leaves the family. */
export interface Algebra<Term> {
  createConstant(value: Coefficient): Term;
  createUnknown(name: string): Term;
  add(left: Term, right: Term): Term | null;
  multiply(left: Term, right: Term): Term | null;
  invert(term: Term): Term | null;
}

/** An irrational constant, such as π, is a rational of 50 digits with isExact false. */
export interface Coefficient {
  value: Rational;
  isExact: boolean;
}

/** term is null when the expression is valid but outside the algebra. */
type FoldResult<Term> = { ok: true; term: Term | null } | { ok: false; error: EngineError };

const MAX_EXPONENT = 12;
const MAX_CONSTANT_MAGNITUDE = 1e300;
/** Keeps the products that solving takes far below Hermes' BigInt limit. */
const MAX_COEFFICIENT_PART = 10n ** 700n;
/** A sum this much smaller than an inexact term is the rounding error of a true zero. */
const CANCELLATION_RATIO = Rational.parse('1E-40');

export function createExactCoefficient(value: Rational): Coefficient {
  return { value, isExact: true };
}

export function addCoefficients(left: Coefficient, right: Coefficient): Coefficient {
  const sum = left.value.add(right.value);
  const isExact = left.isExact && right.isExact;
  const isCancelled =
    !isExact && sum.abs().compare(left.value.abs().multiply(CANCELLATION_RATIO)) < 0;
  return { value: isCancelled ? Rational.ZERO : sum, isExact };
}

export function multiplyCoefficients(left: Coefficient, right: Coefficient): Coefficient {
  const value = left.value.multiply(right.value);
  return { value, isExact: (left.isExact && right.isExact) || value.isZero() };
}

export function negateCoefficient({ value, isExact }: Coefficient): Coefficient {
  return { value: value.negate(), isExact };
}

export function invertCoefficient({ value, isExact }: Coefficient): Coefficient {
  return { value: value.invert(), isExact };
}

export function hasSupportedSize({ value }: Coefficient): boolean {
  return value.abs().numerator < MAX_COEFFICIENT_PART && value.denominator < MAX_COEFFICIENT_PART;
}

/** Rewrites node in algebra. The engine evaluates each subtree that has none of unknownNames. */
export function foldArithmetic<Term>(
  root: ExpressionNode,
  algebra: Algebra<Term>,
  unknownNames: readonly string[],
  context: EvaluationContext,
): FoldResult<Term> {
  const errors: EngineError[] = [];
  const createRational = (value: Rational): Term =>
    algebra.createConstant(createExactCoefficient(value));
  const addTerms = (left: Term | null, right: Term | null): Term | null =>
    left && right && algebra.add(left, right);
  const multiplyTerms = (left: Term | null, right: Term | null): Term | null =>
    left && right && algebra.multiply(left, right);
  const scaleTerm = (term: Term | null, factor: string): Term | null =>
    multiplyTerms(term, createRational(Rational.parse(factor)));
  const invertTerm = (term: Term | null): Term | null => term && algebra.invert(term);
  const isConstant = (node: ExpressionNode): boolean =>
    !collectVariableNames(node).some((name) => unknownNames.includes(name));

  function evaluateConstant(node: ExpressionNode): Coefficient | null {
    const result = evaluateNode(node, context);
    if (!result.ok) {
      errors.push(result.error);
      return null;
    }
    const exactValue = getExactRational(result.value);
    if (exactValue) {
      const coefficient = createExactCoefficient(exactValue);
      return hasSupportedSize(coefficient) ? coefficient : null;
    }
    const magnitude = Math.abs(toNumber(result.value));
    if (magnitude > MAX_CONSTANT_MAGNITUDE || magnitude < 1 / MAX_CONSTANT_MAGNITUDE) return null;
    return { value: toRational(result.value), isExact: false };
  }

  function foldPower(base: Term | null, exponentNode: ExpressionNode): Term | null {
    const exponent = isConstant(exponentNode) ? evaluateConstant(exponentNode)?.value : undefined;
    if (!exponent?.isInteger() || exponent.isZero()) return null;
    const factorCount = Math.abs(exponent.toNumber());
    if (factorCount > MAX_EXPONENT) return null;
    let power = base;
    for (let count = 1; count < factorCount; count += 1) power = multiplyTerms(power, base);
    return exponent.sign() < 0 ? invertTerm(power) : power;
  }

  function foldNode(node: ExpressionNode): Term | null {
    if (isConstant(node)) {
      const coefficient = evaluateConstant(node);
      return coefficient && algebra.createConstant(coefficient);
    }
    if (node.type === 'variable') return algebra.createUnknown(node.name);
    if (node.type === 'unary' && node.operation !== 'factorial') {
      return scaleTerm(foldNode(node.operand), node.operation === 'negate' ? '-1' : '0.01');
    }
    if (node.type !== 'binary') return null;

    const left = foldNode(node.left);
    if (node.operation === 'power') return foldPower(left, node.right);
    const right = foldNode(node.right);
    switch (node.operation) {
      case 'add':
        return addTerms(left, right);
      case 'subtract':
        return addTerms(left, scaleTerm(right, '-1'));
      case 'multiply':
        return multiplyTerms(left, right);
      case 'divide':
        return multiplyTerms(left, invertTerm(right));
      case 'add_percent':
        return multiplyTerms(
          left,
          addTerms(createRational(Rational.ONE), scaleTerm(right, '0.01')),
        );
      case 'subtract_percent':
        return multiplyTerms(
          left,
          addTerms(createRational(Rational.ONE), scaleTerm(right, '-0.01')),
        );
      case 'modulo':
        return null;
    }
  }

  const term = foldNode(root);
  return errors.length > 0 ? { ok: false, error: errors[0] } : { ok: true, term };
}
