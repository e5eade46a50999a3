/*
 * sum      = product (("+" | "-") product)*
 * product  = signed (("*" | "/" | "mod") signed | power)*      a bare power multiplies implicitly
 * signed   = ("+" | "-") signed | power
 * power    = postfix ("^" signed)?
 * postfix  = primary ("!" | "%" | "²" | "³" | "°")*
 * primary  = number | value | constant | variable | "Ans" | "(" sum ")" | call
 * call     = function "(" sum ("," sum)* ")" | function "-"? primary
 *
 * The end of the source closes every open parenthesis.
 */
import { EngineException, toFailure, type Failure, type Span } from '../errors';
import { getFunction } from '../functions/registry';
import { MAX_EXPRESSION_LENGTH, MAX_NESTING_DEPTH } from '../limits';
import { createBinaryNode, type BinaryOperation, type ExpressionNode } from './ast';
import { createSumNode } from './percent';
import {
  measureExpressionLength,
  tokenizeExpression,
  type SyntaxOptions,
  type Token,
  type TokenKind,
} from './tokenizer';

type ParseResult = { ok: true; node: ExpressionNode } | Failure;

const PRODUCT_OPERATIONS = new Map<string, BinaryOperation>([
  ['*', 'multiply'],
  ['/', 'divide'],
  ['mod', 'modulo'],
]);

const OPERAND_START_KINDS = new Set<TokenKind>([
  'number',
  'value',
  'constant',
  'variable',
  'ans',
  'function',
  'open',
]);

const INCOMPLETE_NUMBER_PATTERN = /^\.(?!\d)|E[+-]?$/;

class Parser {
  private readonly tokens: Token[];
  private tokenIndex = 0;
  private depth = 0;

  constructor(tokens: Token[]) {
    this.tokens = tokens;
  }

  parseAll(): ExpressionNode {
    const node = this.parseSum();
    if (this.peekToken() !== undefined) throw this.createUnexpectedTokenException();
    return node;
  }

  private peekToken(): Token | undefined {
    return this.tokens[this.tokenIndex];
  }

  /** Consumes and returns the next token when it has this kind and, if given, this text. */
  private acceptToken(kind: TokenKind, text?: string): Token | null {
    const token = this.peekToken();
    if (token?.kind !== kind || (text !== undefined && token.text !== text)) return null;
    this.tokenIndex += 1;
    return token;
  }

  /** Returns the span from `start` to the end of the last consumed token. */
  private getSpanFrom(start: number): Span {
    return { start, end: this.tokens[this.tokenIndex - 1].span.end };
  }

  private createUnexpectedTokenException(): EngineException {
    const token = this.peekToken();
    if (token !== undefined) return new EngineException('syntax', { span: token.span });
    const end = this.tokens[this.tokenIndex - 1]?.span.end ?? 0;
    return new EngineException('incomplete', { span: { start: end, end } });
  }

  private parseSum(): ExpressionNode {
    let node = this.parseProduct();
    while (true) {
      const operator = this.acceptToken('operator', '+') ?? this.acceptToken('operator', '-');
      if (operator === null) return node;
      node = createSumNode(operator.text === '+' ? 'add' : 'subtract', node, this.parseProduct());
    }
  }

  private parseProduct(): ExpressionNode {
    let node = this.parseSigned();
    for (let token = this.peekToken(); token !== undefined; token = this.peekToken()) {
      const operation = token.kind === 'operator' ? PRODUCT_OPERATIONS.get(token.text) : undefined;
      if (operation !== undefined) {
        this.tokenIndex += 1;
        node = createBinaryNode(operation, node, this.parseSigned());
      } else if (this.isImplicitFactor(token)) {
        node = createBinaryNode('multiply', node, this.parsePower());
      } else {
        break;
      }
    }
    return node;
  }

  /** Two adjacent numbers, as in `1.2.3` or `2 3`, are a syntax error and not a product. */
  private isImplicitFactor(token: Token): boolean {
    const followsNumber = this.tokens[this.tokenIndex - 1].kind === 'number';
    return OPERAND_START_KINDS.has(token.kind) && !(token.kind === 'number' && followsNumber);
  }

  private parseSigned(): ExpressionNode {
    if (this.acceptToken('operator', '+')) return this.parseSigned();
    const minus = this.acceptToken('operator', '-');
    return minus === null ? this.parsePower() : this.createNegation(minus, this.parseSigned());
  }

  private createNegation(minus: Token, operand: ExpressionNode): ExpressionNode {
    const span = this.getSpanFrom(minus.span.start);
    return { type: 'unary', operation: 'negate', operand, span };
  }

  private parsePower(): ExpressionNode {
    const base = this.parsePostfix();
    if (this.acceptToken('operator', '^') === null) return base;
    return createBinaryNode('power', base, this.parseSigned());
  }

  private parsePostfix(): ExpressionNode {
    let node = this.parsePrimary();
    for (let token = this.acceptToken('postfix'); token; token = this.acceptToken('postfix')) {
      node = createPostfixNode(node, token);
    }
    return node;
  }

  private parsePrimary(): ExpressionNode {
    const token = this.peekToken();
    const isModCall = token?.text === 'mod' && this.tokens[this.tokenIndex + 1]?.kind === 'open';
    if (token === undefined || !(OPERAND_START_KINDS.has(token.kind) || isModCall)) {
      throw this.createUnexpectedTokenException();
    }
    this.tokenIndex += 1;
    const { text, span } = token;
    switch (token.kind) {
      case 'number':
        if (INCOMPLETE_NUMBER_PATTERN.test(text)) throw this.createUnexpectedTokenException();
        return { type: 'number', text, span };
      case 'value':
        return { type: 'value', storedText: text, span };
      case 'constant':
        return { type: 'constant', name: text === 'pi' ? 'pi' : 'e', span };
      case 'variable':
        return { type: 'variable', name: text, span };
      case 'ans':
        return { type: 'ans', span };
      case 'open': {
        const [node] = this.parseParenthesized(token, false);
        return { ...node, isParenthesized: true, span: this.getSpanFrom(span.start) };
      }
      default:
        return this.parseCall(token);
    }
  }

  /** Parses what follows an opening parenthesis, through the closing one. */
  private parseParenthesized(open: Token, allowsCommas: boolean): ExpressionNode[] {
    this.depth += 1;
    if (this.depth > MAX_NESTING_DEPTH) throw new EngineException('too_deep', { span: open.span });
    const nodes = [this.parseSum()];
    while (allowsCommas && this.acceptToken('comma')) nodes.push(this.parseSum());
    const isClosed = this.acceptToken('close') !== null || this.peekToken() === undefined;
    if (!isClosed) throw this.createUnexpectedTokenException();
    this.depth -= 1;
    return nodes;
  }

  private parseCall(nameToken: Token): ExpressionNode {
    const { name, minArgumentCount, maxArgumentCount } = getFunction(nameToken.text);
    const open = this.acceptToken('open');
    const args = open ? this.parseParenthesized(open, true) : [this.parseBareArgument(nameToken)];
    const span = this.getSpanFrom(nameToken.span.start);

    const isStillOpen = open !== null && this.tokens[this.tokenIndex - 1].kind !== 'close';
    if (args.length < minArgumentCount && isStillOpen) throw this.createUnexpectedTokenException();
    if (args.length < minArgumentCount || args.length > maxArgumentCount) {
      throw new EngineException('argument_count', { span, name });
    }
    return { type: 'call', name, args, span };
  }

  /** `sin 2x` is sin(2x) and `sin 30°` is sin(30°), but `√2x` is √2 times x. */
  private parseBareArgument(nameToken: Token): ExpressionNode {
    const minus = this.acceptToken('operator', '-');
    if (minus !== null) return this.createNegation(minus, this.parseBareArgument(nameToken));
    const operand = this.parsePrimary();
    const isRadical = nameToken.text === 'sqrt' || nameToken.text === 'cbrt';
    if (isRadical || operand.type !== 'number') return operand;

    const degreeSign = this.acceptToken('postfix', '°');
    if (degreeSign !== null) return createPostfixNode(operand, degreeSign);
    const nextKind = this.peekToken()?.kind;
    const isCoefficient = nextKind === 'variable' || nextKind === 'constant';
    return isCoefficient ? createBinaryNode('multiply', operand, this.parsePrimary()) : operand;
  }
}

function createPostfixNode(operand: ExpressionNode, token: Token): ExpressionNode {
  const span = { start: operand.span.start, end: token.span.end };
  if (token.text === '!') return { type: 'unary', operation: 'factorial', operand, span };
  if (token.text === '%') return { type: 'unary', operation: 'percent', operand, span };
  if (token.text === '°') return { type: 'call', name: '°', args: [operand], span };
  const exponentText = token.text === '²' ? '2' : '3';
  const exponent: ExpressionNode = { type: 'number', text: exponentText, span: token.span };
  return createBinaryNode('power', operand, exponent);
}

export function parseExpression(source: string, options: SyntaxOptions = {}): ParseResult {
  const span = { start: 0, end: source.length };
  if (measureExpressionLength(source) > MAX_EXPRESSION_LENGTH) {
    return { ok: false, error: { code: 'too_long', span } };
  }
  try {
    return { ok: true, node: new Parser(tokenizeExpression(source, options)).parseAll() };
  } catch (exception) {
    return toFailure(exception, span);
  }
}
