import { tokenizeExpression } from '../../engine';

type EditorTokenKind =
  /** One character of a number: a digit, "." or "E". */
  | 'numeral'
  | 'operator'
  | 'prefix'
  | 'postfix'
  /** A function name with its opening parenthesis. */
  | 'function'
  | 'open'
  | 'close'
  | 'comma'
  | 'constant'
  | 'variable'
  | 'ans'
  | 'value'
  | 'invalid';

/** The unit of editing: the caret rests between tokens, and Backspace removes one. */
export interface EditorToken {
  kind: EditorTokenKind;
  /** Engine source text. */
  text: string;
}

export const ANS_TOKEN: EditorToken = { kind: 'ans', text: 'Ans' };
export const OPEN_TOKEN: EditorToken = { kind: 'open', text: '(' };
export const CLOSE_TOKEN: EditorToken = { kind: 'close', text: ')' };
export const COMMA_TOKEN: EditorToken = { kind: 'comma', text: ',' };

const OPERAND_END_KINDS: ReadonlySet<EditorTokenKind> = new Set([
  'numeral',
  'postfix',
  'close',
  'constant',
  'variable',
  'ans',
  'value',
]);

export function createNumeralTokens(text: string): EditorToken[] {
  return [...text].map((character) => ({ kind: 'numeral', text: character }));
}

export function createFunctionToken(name: string): EditorToken {
  return { kind: 'function', text: `${name}(` };
}

/** True when an operator may follow the token. */
export function isOperandEnd(token: EditorToken | undefined): boolean {
  return token !== undefined && OPERAND_END_KINDS.has(token.kind) && token.text !== 'E';
}

export function isGroupStart(token: EditorToken | undefined): boolean {
  return token?.kind === 'open' || token?.kind === 'function';
}

export function isPlainNumber(tokens: readonly EditorToken[]): boolean {
  return tokens.every(
    (token, index) => token.kind === 'numeral' || (index === 0 && token.text === '-'),
  );
}

/** Returns the tokens that open a group which is still unclosed at the end, outermost first. */
export function getUnclosedGroups(tokens: readonly EditorToken[]): EditorToken[] {
  const groups: EditorToken[] = [];
  for (const token of tokens) {
    if (isGroupStart(token)) groups.push(token);
    if (token.kind === 'close') groups.pop();
  }
  return groups;
}

export function closeGroups(tokens: readonly EditorToken[]): EditorToken[] {
  return [...tokens, ...getUnclosedGroups(tokens).map(() => CLOSE_TOKEN)];
}

/** Without a space, the engine would read the tokens 2, e, 3 as the number 2e3. */
function needsSpace(previous: EditorToken, next: EditorToken): boolean {
  const isSameNumber = previous.kind === 'numeral' && next.kind === 'numeral';
  return !isSameNumber && /[\w.]$/.test(previous.text) && /^[\w.]/.test(next.text);
}

/** Returns each token's source text, preceded by a space where the engine needs one. */
export function getSourceFragments(tokens: readonly EditorToken[]): string[] {
  return tokens.map((token, index) =>
    index > 0 && needsSpace(tokens[index - 1], token) ? ` ${token.text}` : token.text,
  );
}

export function toSource(tokens: readonly EditorToken[]): string {
  return getSourceFragments(tokens).join('');
}

export function toEditorTokens(source: string): EditorToken[] {
  const engineTokens = tokenizeExpression(source);
  return engineTokens.flatMap(({ kind, text, span }, index): EditorToken[] => {
    const sourceText = source.slice(span.start, span.end);
    switch (kind) {
      case 'number':
        return [...text.toUpperCase().replace('+', '')].map((character) => ({
          kind: character === '-' ? 'operator' : 'numeral',
          text: character,
        }));
      case 'function':
        return engineTokens[index + 1]?.kind === 'open' && sourceText !== '√'
          ? [createFunctionToken(text)]
          : [{ kind: 'prefix', text: sourceText }];
      case 'open': {
        const previous = engineTokens[index - 1];
        const isInFunctionToken =
          previous?.kind === 'function' && source[previous.span.start] !== '√';
        return isInFunctionToken ? [] : [OPEN_TOKEN];
      }
      case 'ans':
        return [ANS_TOKEN];
      case 'value':
      case 'postfix':
        return [{ kind, text: sourceText }];
      default:
        return [{ kind, text }];
    }
  });
}
