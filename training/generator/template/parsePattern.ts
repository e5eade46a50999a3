/*
 * (a|b|c)       one of the alternatives; they nest and may be empty
 * [a|b]         one of the alternatives, or nothing half of the time
 * (a && b)      every clause, in random order
 * <name>        an entry of a phrase list
 * <$name2.1>    the same entry at each mention; another digit suffix is another entry;
 *               .1 selects the form at index 1 of an entry written `box~boxes`
 * {slot}        the slot's sampled value, annotated with its role
 * {role=text}   a pattern annotated with a role
 * \(            a literal character
 */

export type Pattern = PatternNode[];

export type PatternNode =
  | { type: 'text'; text: string }
  | { type: 'choice'; options: Pattern[]; isOptional: boolean }
  | { type: 'permutation'; clauses: Pattern[] }
  | { type: 'phrase'; name: string; bindingKey: string | null; formIndex: number }
  | { type: 'slot'; name: string }
  | { type: 'annotation'; role: string; content: Pattern };

const TOKEN_PATTERN = /\\.|&&|<\$?\w+(?:\.\d)?>|\{\w+[}=]|[()[\]|}~]|[^\\&<{()[\]|}~]+|./g;
const DELIMITERS = new Set([')', ']', '}', '|', '&&', '~']);

class PatternParser {
  private readonly tokens: string[];
  private tokenIndex = 0;

  constructor(private readonly source: string) {
    this.tokens = source.match(TOKEN_PATTERN) ?? [];
  }

  parseEntries(): Pattern[][] {
    const entries = [this.parseSeparated('~')];
    while (this.consume('|')) entries.push(this.parseSeparated('~'));
    this.expect(undefined);
    return entries;
  }

  private parseSeparated(separator: string): Pattern[] {
    const patterns = [this.parseSequence()];
    while (this.consume(separator)) patterns.push(this.parseSequence());
    return patterns;
  }

  private parseSequence(): Pattern {
    const nodes: Pattern = [];
    while (this.tokenIndex < this.tokens.length && !DELIMITERS.has(this.tokens[this.tokenIndex])) {
      nodes.push(this.parseNode(this.tokens[this.tokenIndex++]));
    }
    return nodes;
  }

  private parseNode(token: string): PatternNode {
    if (token === '(') return this.parseGroup(')');
    if (token === '[') return this.parseGroup(']');
    if (token.startsWith('\\')) return { type: 'text', text: token.slice(1) };
    if (/^<.+>$/.test(token)) return parsePhraseReference(token.slice(1, -1));
    if (/^\{.+\}$/.test(token)) return { type: 'slot', name: token.slice(1, -1) };
    if (/^\{.+=$/.test(token)) {
      const content = this.parseSequence();
      this.expect('}');
      return { type: 'annotation', role: token.slice(1, -1), content };
    }
    return { type: 'text', text: token };
  }

  private parseGroup(closingToken: string): PatternNode {
    const options: Pattern[] = [];
    do {
      const clauses = this.parseSeparated('&&');
      options.push(clauses.length === 1 ? clauses[0] : [{ type: 'permutation', clauses }]);
    } while (this.consume('|'));
    this.expect(closingToken);
    return { type: 'choice', options, isOptional: closingToken === ']' };
  }

  private consume(token: string): boolean {
    if (this.tokens[this.tokenIndex] !== token) return false;
    this.tokenIndex++;
    return true;
  }

  private expect(token: string | undefined): void {
    const actualToken = this.tokens[this.tokenIndex++];
    if (actualToken === token) return;
    throw new SyntaxError(
      `expected ${token ?? 'end of input'}, got ${actualToken ?? 'end of input'} in: ${this.source}`,
    );
  }
}

function parsePhraseReference(reference: string): PatternNode {
  const [key, formIndex = '0'] = reference.split('.');
  const isBound = key.startsWith('$');
  return {
    type: 'phrase',
    name: isBound ? key.slice(1).replace(/\d+$/, '') : key,
    bindingKey: isBound ? key : null,
    formIndex: Number(formIndex),
  };
}

/** Parses `box~boxes|cat~cats` into entries, each a list of forms. */
export function parsePhraseEntries(source: string): Pattern[][] {
  return new PatternParser(source).parseEntries();
}

export function parsePattern(source: string): Pattern {
  return parsePhraseEntries(`(${source})`)[0][0];
}
