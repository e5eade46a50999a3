import { isNumberEntity, type Entity } from '../../../src/assistant/entities/entity';
import { compileExpression, parseExpression, type ExpressionNode } from '../../../src/engine';
import { applyPercent } from './simplifyTerm';
import { createConstant, findSymbolIndex, type Part, type Term } from './term';

type EntityTerm = Extract<Term, { type: 'entity' }>;

interface NodePart {
  node: ExpressionNode;
  isInverse: boolean;
}

const RELATIVE_TOLERANCE = 1e-9;
/** An arbitrary last answer that equals no number of a question. */
const ANS_VALUE = '7.3219';
const OPERATION_SYMBOLS: Readonly<Record<string, string>> = {
  modulo: 'mod',
  power: '^',
  negate: 'negate',
  factorial: '!',
};
const GROUP_OPERATIONS = { sum: ['add', 'subtract'], product: ['multiply', 'divide'] };

export function isClose(first: number, second: number): boolean {
  return Math.abs(first - second) <= RELATIVE_TOLERANCE * Math.abs(second);
}

function evaluateNodeAsFloat(node: ExpressionNode): number {
  const compiled = compileExpression(node, 'x', { angleUnit: 'deg', ans: ANS_VALUE });
  return compiled.ok ? compiled.evaluate(0) : NaN;
}

export function evaluateAsFloat(source: string): number {
  const parsed = parseExpression(source);
  return parsed.ok ? evaluateNodeAsFloat(parsed.node) : NaN;
}

function getEntityValue(entity: Entity): number {
  if (isNumberEntity(entity)) return entity.numericValue / (entity.kind === 'percent' ? 100 : 1);
  if (entity.kind === 'expression') return evaluateAsFloat(entity.value);
  return entity.kind === 'ans' ? Number(ANS_VALUE) : NaN;
}

function flattenNode(node: ExpressionNode, type: 'sum' | 'product', isInverse = false): NodePart[] {
  const operationIndex =
    node.type === 'binary' ? GROUP_OPERATIONS[type].indexOf(node.operation) : -1;
  if (node.type !== 'binary' || operationIndex < 0) return [{ node, isInverse }];
  return [
    { node: node.left, isInverse },
    { node: node.right, isInverse: isInverse !== (operationIndex === 1) },
  ];
}

function createPair(type: 'sum' | 'product', left: Term, right: Term, isInverse: boolean): Term {
  return {
    type,
    parts: [
      { term: left, isInverse: false },
      { term: right, isInverse },
    ],
  };
}

/** Replaces the literals of an expression with the entities that have their values. */
export class EntityMatcher {
  private readonly terms: EntityTerm[];
  private readonly usedTerms = new Set<Term>();

  /** isAvailable is false for an entity that the example's annotations mark as unused. */
  constructor(
    private readonly entities: readonly Entity[],
    private readonly isAvailable: readonly boolean[],
  ) {
    this.terms = entities.map((entity, entityIndex) => ({
      type: 'entity',
      entityIndex,
      isPercent: entity.kind === 'percent',
      value: getEntityValue(entity),
    }));
  }

  matchNode(node: ExpressionNode): Term {
    if (node.type === 'number') return this.matchLiteral(Number(node.text));
    if (node.type === 'constant') return createConstant(node.name);
    if (node.type === 'ans') return this.matchLiteral(Number(ANS_VALUE));
    if (node.type === 'variable' || node.type === 'value') return createConstant(NaN);
    if (node.type === 'unary' && node.operation === 'percent')
      return this.matchPercent(node.operand);

    const whole = this.findComposite(node);
    if (whole) return this.use(whole);
    if (node.type === 'call') return this.matchOperation(node.name, node.args);
    if (node.type === 'unary')
      return this.matchOperation(OPERATION_SYMBOLS[node.operation], [node.operand]);
    if (node.operation === 'add_percent' || node.operation === 'subtract_percent') {
      const base = this.matchNode(node.left);
      const term = this.matchPercent(node.right);
      const isInverse = node.operation === 'subtract_percent';
      return term.type === 'entity' && term.isPercent
        ? applyPercent(base, { term, isInverse })
        : createPair('product', base, createPair('sum', createConstant(1), term, isInverse), false);
    }
    if (GROUP_OPERATIONS.sum.includes(node.operation))
      return { type: 'sum', parts: this.matchParts(flattenNode(node, 'sum')) };
    if (GROUP_OPERATIONS.product.includes(node.operation)) return this.matchProduct(node);
    return this.matchOperation(OPERATION_SYMBOLS[node.operation], [node.left, node.right]);
  }

  private use(term: Term): Term {
    this.usedTerms.add(term);
    return term;
  }

  private findTerm(
    value: number,
    isAccepted: (entity: Entity) => boolean = () => true,
  ): EntityTerm | undefined {
    const matches = this.terms.filter(
      (term) =>
        this.isAvailable[term.entityIndex] &&
        isClose(term.value, value) &&
        isAccepted(this.entities[term.entityIndex]),
    );
    return matches.find((term) => !this.usedTerms.has(term)) ?? matches[0];
  }

  /** Finds one entity for a whole subtree: a fraction, a negative number, `two dozen`. */
  private findComposite(node: ExpressionNode): EntityTerm | undefined {
    function isComposite(entity: Entity): boolean {
      if (!isNumberEntity(entity)) return entity.kind === 'expression';
      return (
        entity.notation === 'fraction' || entity.numericValue < 0 || /dozen/i.test(entity.text)
      );
    }
    if (!this.entities.some(isComposite)) return undefined;
    const term = this.findTerm(evaluateNodeAsFloat(node), isComposite);
    if (!term) return undefined;
    // "3/4 minus 1/4" equals a 1/2 in the question only by coincidence.
    const isTyped = this.entities[term.entityIndex].kind === 'expression';
    return isTyped || countLiterals(node) <= 3 ? term : undefined;
  }

  private matchLiteral(value: number): Term {
    const term = this.findTerm(value);
    if (term) return this.use(term);
    const percent = this.findTerm(value / 100, isPercent);
    if (percent && value !== 100)
      return createPair('product', this.use(percent), createConstant(100), false);
    const cents = this.findTerm(
      value * 100,
      (entity) => isNumberEntity(entity) && entity.currency === '¢',
    );
    if (cents) return createPair('product', this.use(cents), createConstant(100), true);
    const change = value === 1 ? undefined : this.findTerm(Math.abs(value - 1), isPercent);
    if (change) return createPair('sum', createConstant(1), this.use(change), value < 1);
    const unannotated = this.terms.find((other) => isClose(other.value, value));
    return unannotated && findSymbolIndex(String(value), 0) < 0
      ? unannotated
      : createConstant(value);
  }

  private matchPercent(operand: ExpressionNode): Term {
    const percent = this.findTerm(evaluateNodeAsFloat(operand) / 100, isPercent);
    return percent
      ? this.use(percent)
      : createPair('product', this.matchNode(operand), createConstant(100), true);
  }

  private matchOperation(symbol: string, operands: readonly ExpressionNode[]): Term {
    return {
      type: 'operation',
      symbol,
      operands: operands.map((operand) => this.matchNode(operand)),
    };
  }

  private matchParts(parts: readonly NodePart[]): Part[] {
    return parts.map(({ node, isInverse }) => ({ term: this.matchNode(node), isInverse }));
  }

  /** Joins a fraction that the expression has split: `x/2` for "half", `x*3/4` for "3/4". */
  private matchProduct(node: ExpressionNode): Term {
    const parts = this.matchParts(flattenNode(node, 'product')).flatMap(({ term, isInverse }) =>
      term.type === 'product'
        ? term.parts.map((part) => ({ ...part, isInverse: part.isInverse !== isInverse }))
        : [{ term, isInverse }],
    );
    const constants = parts.filter(({ term }) => term.type === 'constant');
    for (const divisor of constants.filter((part) => part.isInverse)) {
      for (const factor of [...constants.filter((part) => !part.isInverse), null]) {
        const value = (factor ? getConstantValue(factor.term) : 1) / getConstantValue(divisor.term);
        const fraction = this.findTerm(
          value,
          (entity) =>
            isPercent(entity) || (isNumberEntity(entity) && entity.notation === 'fraction'),
        );
        if (!fraction) continue;
        const rest = parts.filter((part) => part !== divisor && part !== factor);
        return {
          type: 'product',
          parts: [...rest, { term: this.use(fraction), isInverse: false }],
        };
      }
    }
    return { type: 'product', parts };
  }
}

function isPercent(entity: Entity): boolean {
  return entity.kind === 'percent';
}

function getConstantValue(term: Term): number {
  return term.type === 'constant' ? Number(term.text) : NaN;
}

function countLiterals(node: ExpressionNode): number {
  if (node.type === 'binary') return countLiterals(node.left) + countLiterals(node.right);
  if (node.type === 'unary') return countLiterals(node.operand);
  return node.type === 'call' ? Infinity : 1;
}
