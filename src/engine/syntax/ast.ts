import type { Span } from '../errors';

export type UnaryOperation = 'negate' | 'factorial' | 'percent';

/** In `add_percent` and `subtract_percent`, the right operand is b of `a + b%`. */
export type BinaryOperation =
  | 'add'
  | 'subtract'
  | 'multiply'
  | 'divide'
  | 'modulo'
  | 'power'
  | 'add_percent'
  | 'subtract_percent';

export type ExpressionNode = { span: Span; isParenthesized?: boolean } & (
  | { type: 'number'; text: string }
  | { type: 'value'; storedText: string }
  | { type: 'constant'; name: 'pi' | 'e' }
  | { type: 'variable'; name: string }
  | { type: 'ans' }
  | { type: 'unary'; operation: UnaryOperation; operand: ExpressionNode }
  | { type: 'binary'; operation: BinaryOperation; left: ExpressionNode; right: ExpressionNode }
  | { type: 'call'; name: string; args: ExpressionNode[] }
);

export function getChildNodes(node: ExpressionNode): ExpressionNode[] {
  if (node.type === 'unary') return [node.operand];
  if (node.type === 'binary') return [node.left, node.right];
  return node.type === 'call' ? node.args : [];
}

/** Returns the distinct variable names in order of first use. */
export function collectVariableNames(node: ExpressionNode): string[] {
  const names = new Set<string>();
  function visitNode(current: ExpressionNode): void {
    if (current.type === 'variable') names.add(current.name);
    for (const child of getChildNodes(current)) visitNode(child);
  }
  visitNode(node);
  return [...names];
}

export function createBinaryNode(
  operation: BinaryOperation,
  left: ExpressionNode,
  right: ExpressionNode,
): ExpressionNode {
  const span = { start: left.span.start, end: right.span.end };
  return { type: 'binary', operation, left, right, span };
}
