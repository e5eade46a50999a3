import { EngineException } from '../errors';
import { calculateFactorial } from '../functions/combinatorics';
import { calculateExp } from '../functions/logarithms';
import { calculatePower } from '../functions/powers';
import { getFunction } from '../functions/registry';
import { calculateModulo } from '../functions/rounding';
import {
  addValues,
  checkMagnitude,
  divideValues,
  multiplyValues,
  negateValue,
  subtractValues,
} from '../numbers/arithmetic';
import { checkDeadline, type Pass } from '../numbers/pass';
import { readDecimal, readStoredValue } from '../numbers/storedText';
import { createInteger, ONE, PI, ZERO, type Value } from '../numbers/value';
import {
  getChildNodes,
  type BinaryOperation,
  type ExpressionNode,
  type UnaryOperation,
} from '../syntax/ast';
import type { EvaluationContext, Step } from './types';

/** The context, and operands that evaluateFormula passes without serializing them. */
export interface Scope extends EvaluationContext {
  operands?: ReadonlyMap<string, Value>;
}

const HUNDRED = createInteger(100);

function calculatePercent(rate: Value, pass: Pass): Value {
  return divideValues(rate, HUNDRED, pass);
}

function addPercent(base: Value, rate: Value, pass: Pass): Value {
  return multiplyValues(base, addValues(ONE, calculatePercent(rate, pass), pass), pass);
}

const UNARY_OPERATIONS: Record<UnaryOperation, (operand: Value, pass: Pass) => Value> = {
  negate: negateValue,
  factorial: calculateFactorial,
  percent: calculatePercent,
};

const BINARY_OPERATIONS: Record<BinaryOperation, (left: Value, right: Value, pass: Pass) => Value> =
  {
    add: addValues,
    subtract: subtractValues,
    multiply: multiplyValues,
    divide: divideValues,
    modulo: calculateModulo,
    power: calculatePower,
    add_percent: addPercent,
    subtract_percent: (base, rate, pass) => addPercent(base, negateValue(rate), pass),
  };

function readVariable(name: string, scope: Scope, pass: Pass): Value {
  const operand = scope.operands?.get(name);
  if (operand !== undefined) {
    if (operand.kind === 'approximate') pass.hasStoredError = true;
    return operand;
  }
  // The type check excludes inherited properties such as `constructor`.
  const storedText = scope.variables?.[name];
  if (typeof storedText !== 'string') throw new EngineException('unknown_name');
  return readStoredValue(storedText, pass);
}

function applyNode(node: ExpressionNode, operands: Value[], scope: Scope, pass: Pass): Value {
  switch (node.type) {
    case 'number':
      return readDecimal(node.text, pass);
    case 'value':
      return readStoredValue(node.storedText, pass);
    case 'constant':
      return node.name === 'pi' ? PI : calculateExp(ONE, pass);
    case 'variable':
      return readVariable(node.name, scope, pass);
    case 'ans':
      return scope.ans ? readStoredValue(scope.ans, pass) : ZERO;
    case 'unary':
      return UNARY_OPERATIONS[node.operation](operands[0], pass);
    case 'binary':
      return BINARY_OPERATIONS[node.operation](operands[0], operands[1], pass);
    case 'call':
      return getFunction(node.name).evaluate(operands, pass);
  }
}

/** Returns null for a leaf, and for the sign of a negative number. */
function createStep(node: ExpressionNode, operands: Value[], result: Value): Step | null {
  const isParenthesized = node.isParenthesized === true;
  if (node.type === 'call') {
    return { operation: 'function', functionName: node.name, operands, result, isParenthesized };
  }
  if (node.type !== 'unary' && node.type !== 'binary') return null;
  const isSign = node.operation === 'negate' && node.operand.type === 'number';
  return isSign ? null : { operation: node.operation, operands, result, isParenthesized };
}

function getNodeName(node: ExpressionNode): string | undefined {
  if (node.type === 'call' || node.type === 'variable') return node.name;
  return node.type === 'unary' || node.type === 'binary' ? node.operation : undefined;
}

/** Evaluates `node` at the precision of `pass`, and appends each operation to `steps`. */
export function evaluateTree(node: ExpressionNode, scope: Scope, pass: Pass, steps: Step[]): Value {
  // Array.map would add a native frame for each level, and Hermes allows few of those.
  const operands: Value[] = [];
  for (const child of getChildNodes(node)) operands.push(evaluateTree(child, scope, pass, steps));

  try {
    checkDeadline(pass);
    const result = applyNode(node, operands, scope, pass);
    checkMagnitude(result);
    const step = createStep(node, operands, result);
    if (step !== null) steps.push(step);
    return result;
  } catch (exception) {
    if (exception instanceof EngineException) {
      exception.location = { span: node.span, name: getNodeName(node) };
    }
    throw exception;
  }
}
