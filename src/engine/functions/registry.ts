import { decideSign, getAbsoluteValue } from '../numbers/arithmetic';
import type { Pass } from '../numbers/pass';
import { createInteger, TWO, ZERO, type Value } from '../numbers/value';
import * as combinatorics from './combinatorics';
import * as floats from './floatFunctions';
import * as hyperbolic from './hyperbolic';
import { calculateExp, calculateLn, calculateLogarithm } from './logarithms';
import { calculatePower, calculateRoot, calculateSqrt } from './powers';
import * as rounding from './rounding';
import * as statistics from './statistics';
import * as trigonometry from './trigonometry';

export interface FunctionDefinition {
  readonly name: string;
  readonly minArgumentCount: number;
  readonly maxArgumentCount: number;
  evaluate(args: Value[], pass: Pass): Value;
  /** The double-precision version, in radians. */
  evaluateFloat(...args: number[]): number;
  /** Which side of evaluateFloat is an angle, and needs converting in degree mode. */
  readonly angleRole?: 'argument' | 'result';
}

type FloatFunction = FunctionDefinition['evaluateFloat'];

const TEN = createInteger(10);

function defineUnary(
  name: string,
  evaluate: (value: Value, pass: Pass) => Value,
  evaluateFloat: FloatFunction,
  angleRole?: FunctionDefinition['angleRole'],
): FunctionDefinition {
  return {
    name,
    minArgumentCount: 1,
    maxArgumentCount: 1,
    evaluate: (args, pass) => evaluate(args[0], pass),
    evaluateFloat,
    angleRole,
  };
}

/** The second argument is optional when it has a default. */
function defineBinary(
  name: string,
  evaluate: (first: Value, second: Value, pass: Pass) => Value,
  evaluateFloat: FloatFunction,
  defaultSecond?: Value,
): FunctionDefinition {
  return {
    name,
    minArgumentCount: defaultSecond === undefined ? 2 : 1,
    maxArgumentCount: 2,
    evaluate: (args, pass) => evaluate(args[0], args[1] ?? defaultSecond, pass),
    evaluateFloat,
  };
}

function defineVariadic(
  name: string,
  evaluate: FunctionDefinition['evaluate'],
  evaluateFloat: (values: number[]) => number,
  minArgumentCount = 1,
): FunctionDefinition {
  return {
    name,
    minArgumentCount,
    maxArgumentCount: Infinity,
    evaluate,
    evaluateFloat: (...values) => evaluateFloat(values),
  };
}

function roundToDecimalPlaces(value: Value, decimalPlaces: Value, pass: Pass): Value {
  const exponent = createInteger(-rounding.requireInteger(decimalPlaces, pass));
  return rounding.roundToIncrement(value, calculatePower(TEN, exponent, pass), pass);
}

/** Feeds the parser, the evaluator, the graph and the reserved names. */
export const FUNCTION_DEFINITIONS: readonly FunctionDefinition[] = [
  defineUnary('sin', trigonometry.calculateSin, Math.sin, 'argument'),
  defineUnary('cos', trigonometry.calculateCos, Math.cos, 'argument'),
  defineUnary('tan', trigonometry.calculateTan, Math.tan, 'argument'),
  defineUnary('sec', trigonometry.calculateSec, (x) => 1 / Math.cos(x), 'argument'),
  defineUnary('csc', trigonometry.calculateCsc, (x) => 1 / Math.sin(x), 'argument'),
  defineUnary('cot', trigonometry.calculateCot, (x) => 1 / Math.tan(x), 'argument'),
  defineUnary('asin', trigonometry.calculateAsin, Math.asin, 'result'),
  defineUnary('acos', trigonometry.calculateAcos, Math.acos, 'result'),
  defineUnary('atan', trigonometry.calculateAtan, Math.atan, 'result'),
  defineUnary('sinh', hyperbolic.calculateSinh, Math.sinh),
  defineUnary('cosh', hyperbolic.calculateCosh, Math.cosh),
  defineUnary('tanh', hyperbolic.calculateTanh, Math.tanh),
  defineUnary('asinh', hyperbolic.calculateAsinh, Math.asinh),
  defineUnary('acosh', hyperbolic.calculateAcosh, Math.acosh),
  defineUnary('atanh', hyperbolic.calculateAtanh, Math.atanh),

  defineUnary('ln', calculateLn, Math.log),
  defineBinary('log', calculateLogarithm, (x, base = 10) => Math.log10(x) / Math.log10(base), TEN),
  defineUnary('log2', (x, pass) => calculateLogarithm(x, TWO, pass), Math.log2),
  defineUnary('exp', calculateExp, Math.exp),

  defineUnary('sqrt', calculateSqrt, Math.sqrt),
  defineUnary('cbrt', (x, pass) => calculateRoot(x, createInteger(3), pass), Math.cbrt),
  defineBinary('root', calculateRoot, (x, degree) => floats.calculateFloatPower(x, 1 / degree)),

  defineBinary('nCr', combinatorics.countCombinations, floats.countFloatCombinations),
  defineBinary('nPr', combinatorics.countPermutations, floats.countFloatPermutations),

  defineVariadic('mean', statistics.calculateMean, floats.calculateFloatMean),
  defineVariadic('median', statistics.calculateMedian, floats.calculateFloatMedian),
  defineVariadic(
    'stdev',
    (values, pass) => calculateSqrt(statistics.calculateSampleVariance(values, pass), pass),
    (values) => Math.sqrt(floats.calculateFloatVariance(values, values.length - 1)),
  ),
  defineVariadic(
    'stdevp',
    (values, pass) => calculateSqrt(statistics.calculatePopulationVariance(values, pass), pass),
    (values) => Math.sqrt(floats.calculateFloatVariance(values, values.length)),
  ),
  defineVariadic('variance', statistics.calculateSampleVariance, (values) =>
    floats.calculateFloatVariance(values, values.length - 1),
  ),
  defineVariadic('sum', statistics.calculateSum, floats.calculateFloatSum),
  defineVariadic('min', statistics.findMinimum, (values) => Math.min(...values)),
  defineVariadic('max', statistics.findMaximum, (values) => Math.max(...values)),

  defineVariadic(
    'gcd',
    combinatorics.calculateGcdOfValues,
    (values) => values.reduce(floats.calculateFloatGcd),
    2,
  ),
  defineVariadic(
    'lcm',
    combinatorics.calculateLcmOfValues,
    (values) => values.reduce(floats.calculateFloatLcm),
    2,
  ),
  defineBinary('mod', rounding.calculateModulo, floats.calculateFloatModulo),
  defineUnary('abs', getAbsoluteValue, Math.abs),
  defineBinary('round', roundToDecimalPlaces, floats.roundFloat, ZERO),
  defineUnary('floor', rounding.calculateFloor, Math.floor),
  defineUnary('ceil', rounding.calculateCeil, Math.ceil),
  defineUnary('trunc', rounding.calculateTrunc, Math.trunc),
  defineUnary('sign', (x, pass) => createInteger(decideSign(x, pass)), Math.sign),
];

/** The postfix degree sign parses as a call, so `sin(30°)` is 0.5 in either angle unit. */
const DEGREE_SIGN_DEFINITION = defineUnary(
  '°',
  trigonometry.convertFromDegrees,
  (degrees) => (degrees * Math.PI) / 180,
  'result',
);

const ALIASES = new Map([
  ['arcsin', 'asin'],
  ['arccos', 'acos'],
  ['arctan', 'atan'],
  ['log10', 'log'],
  ['var', 'variance'],
  ['√', 'sqrt'],
  ['∛', 'cbrt'],
]);

const DEFINITIONS_BY_NAME = new Map(
  [...FUNCTION_DEFINITIONS, DEGREE_SIGN_DEFINITION].map((definition) => [
    definition.name.toLowerCase(),
    definition,
  ]),
);

/** Ignores case and resolves aliases. */
export function findFunction(name: string): FunctionDefinition | undefined {
  const lowerCaseName = name.toLowerCase();
  return DEFINITIONS_BY_NAME.get(ALIASES.get(lowerCaseName) ?? lowerCaseName);
}

/** For the name in a call node, which the parser has already resolved. */
export function getFunction(name: string): FunctionDefinition {
  const definition = findFunction(name);
  if (definition === undefined) throw new RangeError(`name must be a function, got "${name}"`);
  return definition;
}
