import {
  collectVariableNames,
  formatExpression,
  parseExpression,
  type ExpressionNode,
  type FormatOptions,
} from '../../engine';
import { getFunctionWords } from '../explanation/functionNames';

type BinaryNode = Extract<ExpressionNode, { type: 'binary' }>;
type FormatNode = (node: ExpressionNode) => string;

const MAX_SHARE_COUNT = 20;
const PERIODS_BY_COUNT: Record<string, string | undefined> = {
  12: 'months',
  52: 'weeks',
  365: 'days',
};
const RESULT_NAMES: Record<BinaryNode['operation'], string> = {
  add: 'total',
  subtract: 'difference',
  multiply: 'product',
  divide: 'quotient',
  modulo: 'remainder',
  power: 'power',
  add_percent: 'total',
  subtract_percent: 'amount',
};

/** Describes what an expression does. Returns labels from the most specific to the shortest. */
export function listCalculationLabels(source: string, options: FormatOptions): string[] {
  const parsed = parseExpression(source);
  if (!parsed.ok) return ['calculation'];
  const { node } = parsed;
  const formatNode: FormatNode = (operand) =>
    operand.type === 'number'
      ? formatExpression(operand.text, options)
      : formatExpression(source.slice(operand.span.start, operand.span.end), options);

  if (node.type === 'call') {
    const words = getFunctionWords(node.name);
    const argumentTexts = node.args.map(formatNode);
    const valueCount = `${words} of ${node.args.length} values`;
    if (node.args.length > 2) return [valueCount, words];
    if (node.name === 'nCr')
      return [`ways to choose ${argumentTexts[1]} from ${argumentTexts[0]}`, words];
    const hasParameter = ['round', 'root', 'log'].includes(node.name);
    return [`${words} of ${hasParameter ? argumentTexts[0] : argumentTexts.join(' and ')}`, words];
  }
  if (node.type === 'unary' && node.operation === 'factorial')
    return [`factorial of ${formatNode(node.operand)}`, 'factorial'];
  if (node.type !== 'binary') return [`value of ${formatNode(node)}`, 'saved value'];

  const resultName = RESULT_NAMES[node.operation];
  const variableNames = collectVariableNames(node);
  const summary =
    variableNames.length > 0
      ? `${resultName} using ${variableNames.join(' and ')}`
      : `${resultName} of ${countOperands(node)} numbers`;
  const description = describeOperation(node, formatNode);
  return [...(description === null ? [] : [description]), summary, resultName];
}

function countOperands(node: ExpressionNode): number {
  return node.type === 'binary' ? countOperands(node.left) + countOperands(node.right) : 1;
}

/** Returns the terms of a + b + c, or the node itself when it is not a sum. */
function listTerms(node: ExpressionNode): ExpressionNode[] {
  return node.type === 'binary' && node.operation === 'add'
    ? [...listTerms(node.left), node.right]
    : [node];
}

function isFraction(node: ExpressionNode): boolean {
  return node.type === 'binary' && node.operation === 'divide' && countOperands(node) === 2;
}

function getInteger(node: ExpressionNode): number | null {
  return node.type === 'number' && /^\d+$/.test(node.text) ? Number(node.text) : null;
}

function describeOperation(node: BinaryNode, formatNode: FormatNode): string | null {
  const { operation, left, right } = node;
  const [leftText, rightText] = [left, right].map((operand) =>
    isFraction(operand)
      ? formatNode(operand)
          .replace(' ÷ ', '/')
          .replace(/^\((.*)\)$/, '$1')
      : formatNode(operand),
  );
  const isSimple = [left, right].every(
    (operand) => operand.type !== 'binary' || isFraction(operand),
  );
  const termCount = listTerms(left).length;

  if (operation === 'add_percent') return `${isSimple ? leftText : 'total'} plus ${rightText}%`;
  if (operation === 'subtract_percent')
    return `${rightText}% off ${isSimple ? leftText : 'the total'}`;
  if (operation === 'divide') {
    const divisor = getInteger(right);
    if (termCount > 1 && divisor === termCount) return `average of ${termCount} numbers`;
    const isShare =
      divisor !== null &&
      divisor > 1 &&
      divisor <= MAX_SHARE_COUNT &&
      (getInteger(left) ?? Infinity) > divisor;
    if (isShare) return `${isSimple ? leftText : 'total'} split ${divisor} ways`;
  }
  if (operation === 'subtract' && left.type !== 'binary' && !isSimple)
    return `what is left of ${leftText}`;
  if (operation === 'subtract' && left.type === 'binary' && left.operation === 'subtract')
    return `what is left after ${countOperands(node) - 1} deductions`;
  if (!isSimple) return null;

  switch (operation) {
    case 'add':
      return `sum of ${leftText} and ${rightText}`;
    case 'subtract':
      return `${leftText} less ${rightText}`;
    case 'multiply':
      return (
        describeProduct(left, leftText, rightText) ??
        describeProduct(right, rightText, leftText) ??
        `product of ${leftText} and ${rightText}`
      );
    case 'divide':
      return `${leftText} divided by ${rightText}`;
    case 'modulo':
      return `remainder of ${leftText} ÷ ${rightText}`;
    case 'power':
      return getInteger(right) === 2
        ? `${leftText} squared`
        : `${leftText} to the power of ${rightText}`;
  }
}

/** Describes a product by one of its factors: a percent, a fraction, a period or a count. */
function describeProduct(
  factor: ExpressionNode,
  factorText: string,
  otherText: string,
): string | null {
  if (factorText.endsWith('%') || isFraction(factor)) return `${factorText} of ${otherText}`;
  const count = getInteger(factor);
  if (count === null || otherText.endsWith('%')) return null;
  const period = PERIODS_BY_COUNT[count];
  const isVariable = /^[a-z]/.test(otherText);
  if (period && (isVariable || otherText.length > 2))
    return `${count} ${period} ${isVariable ? 'of' : 'at'} ${otherText}`;
  return /^\d+[.,]\d\d$/.test(otherText) ? `${factorText} at ${otherText} each` : null;
}
