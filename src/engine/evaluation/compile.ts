import { EngineException, toFailure, type Failure } from '../errors';
import {
  calculateFloatModulo,
  calculateFloatPower,
  countFloatPermutations,
} from '../functions/floatFunctions';
import { getFunction } from '../functions/registry';
import type { AngleUnit } from '../numbers/pass';
import { toNumber } from '../numbers/value';
import {
  getChildNodes,
  type BinaryOperation,
  type ExpressionNode,
  type UnaryOperation,
} from '../syntax/ast';
import { evaluateNode } from './evaluate';
import type { EvaluationContext } from './types';

type FloatFunction = (x: number) => number;

type CompileResult = { ok: true; evaluate: FloatFunction } | Failure;

const RADIANS_PER_DEGREE = Math.PI / 180;

function compileUnary(operation: UnaryOperation, operand: FloatFunction): FloatFunction {
  if (operation === 'negate') return (x) => -operand(x);
  if (operation === 'percent') return (x) => operand(x) / 100;
  return (x) => {
    const n = operand(x);
    return countFloatPermutations(n, n);
  };
}

function compileBinary(
  operation: BinaryOperation,
  left: FloatFunction,
  right: FloatFunction,
): FloatFunction {
  switch (operation) {
    case 'add':
      return (x) => left(x) + right(x);
    case 'subtract':
      return (x) => left(x) - right(x);
    case 'multiply':
      return (x) => left(x) * right(x);
    case 'divide':
      return (x) => {
        const divisor = right(x);
        return divisor === 0 ? NaN : left(x) / divisor;
      };
    case 'modulo':
      return (x) => calculateFloatModulo(left(x), right(x));
    case 'power':
      return (x) => calculateFloatPower(left(x), right(x));
    case 'add_percent':
      return (x) => left(x) * (1 + right(x) / 100);
    case 'subtract_percent':
      return (x) => left(x) * (1 - right(x) / 100);
  }
}

function compileCall(name: string, args: FloatFunction[], angleUnit: AngleUnit): FloatFunction {
  const { evaluateFloat, angleRole } = getFunction(name);
  if (args.length > 1) return (x) => evaluateFloat(...args.map((argument) => argument(x)));
  const [argument] = args;
  if (angleUnit === 'rad' || angleRole === undefined) return (x) => evaluateFloat(argument(x));
  if (angleRole === 'argument') return (x) => evaluateFloat(argument(x) * RADIANS_PER_DEGREE);
  return (x) => evaluateFloat(argument(x)) / RADIANS_PER_DEGREE;
}

function compileConstant(node: ExpressionNode, context: EvaluationContext): FloatFunction {
  const result = evaluateNode(node, context);
  if (!result.ok) {
    const { code, ...location } = result.error;
    throw new EngineException(code, location);
  }
  const constant = toNumber(result.value);
  return () => constant;
}

/** Returns null when `node` does not depend on the variable, so the caller folds it exactly. */
function compileNode(
  node: ExpressionNode,
  variableName: string,
  context: EvaluationContext,
): FloatFunction | null {
  if (node.type === 'variable' && node.name === variableName) return (x) => x;
  const children = getChildNodes(node);
  const compiledChildren: (FloatFunction | null)[] = [];
  for (const child of children) compiledChildren.push(compileNode(child, variableName, context));
  if (compiledChildren.every((child) => child === null)) return null;

  const operands = compiledChildren.map(
    (child, index) => child ?? compileConstant(children[index], context),
  );
  if (node.type === 'unary') return compileUnary(node.operation, operands[0]);
  if (node.type === 'binary') return compileBinary(node.operation, operands[0], operands[1]);
  return node.type === 'call' ? compileCall(node.name, operands, context.angleUnit) : null;
}

/** Compiles `node` to a double-precision function of one variable, NaN outside its domain. */
export function compileExpression(
  node: ExpressionNode,
  variableName: string,
  context: EvaluationContext,
): CompileResult {
  try {
    const evaluate = compileNode(node, variableName, context) ?? compileConstant(node, context);
    return { ok: true, evaluate };
  } catch (exception) {
    return toFailure(exception, node.span);
  }
}
