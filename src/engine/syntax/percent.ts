import { createBinaryNode, type ExpressionNode } from './ast';

/** True for `10%`, `-10%` and sums of those. */
function isPercentage(node: ExpressionNode): boolean {
  if (node.type === 'unary') {
    return node.operation === 'negate' ? isPercentage(node.operand) : node.operation === 'percent';
  }
  if (node.type !== 'binary') return false;
  const isSum = node.operation === 'add' || node.operation === 'subtract';
  return isSum && isPercentage(node.right) && isPercentage(node.left);
}

/** Returns b for a term `b%`, -b for `-b%`, and null for any other or a parenthesized term. */
function findPercentRate(term: ExpressionNode): ExpressionNode | null {
  if (term.type !== 'unary' || term.isParenthesized) return null;
  if (term.operation === 'percent') return { ...term.operand, span: term.span };
  const rate = term.operation === 'negate' ? findPercentRate(term.operand) : null;
  return rate === null ? null : { ...term, operand: rate };
}

/** In `a + b%` the percentage applies to a, unless a is itself a percentage: `10% + 20%` is 0.3. */
export function createSumNode(
  operation: 'add' | 'subtract',
  left: ExpressionNode,
  right: ExpressionNode,
): ExpressionNode {
  const rate = findPercentRate(right);
  if (rate === null || isPercentage(left)) return createBinaryNode(operation, left, right);
  return createBinaryNode(`${operation}_percent`, left, rate);
}
