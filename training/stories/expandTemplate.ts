import type { Random } from '../generator/template/random';
import { PHRASES } from './vocabulary/phrases';

/** Literal text, or a choice between sequences. */
type TemplateNode = string | TemplateNode[][];

const parsedTemplates = new Map<string, TemplateNode[][]>();

/** Resolves choices and shared phrases, and leaves the `{placeholders}` in the text. */
export function expandTemplate(template: string, random: Random): string {
  return expandNode(parseTemplate(template), random);
}

function expandNode(node: TemplateNode, random: Random): string {
  if (typeof node === 'string') return node;
  return random
    .pick(node)
    .map((child) => expandNode(child, random))
    .join('');
}

function parseTemplate(template: string): TemplateNode[][] {
  let options = parsedTemplates.get(template);
  if (!options) {
    const tokens = template.split(/(<[^>]+>|[()[\]|])/).filter(Boolean);
    options = parseOptions(tokens, undefined, template);
    parsedTemplates.set(template, options);
  }
  return options;
}

/** Consumes tokens up to and including closingToken, which is undefined at the top level. */
function parseOptions(
  tokens: string[],
  closingToken: string | undefined,
  template: string,
): TemplateNode[][] {
  const options: TemplateNode[][] = [[]];
  for (let token = tokens.shift(); token !== closingToken; token = tokens.shift()) {
    if (token === undefined || token === ')' || token === ']') {
      throw new SyntaxError(`Unbalanced brackets in template: ${template}`);
    }
    const sequence = options[options.length - 1];
    if (token === '|') options.push([]);
    else if (token === '(') sequence.push(parseOptions(tokens, ')', template));
    else if (token === '[') sequence.push([[], [parseOptions(tokens, ']', template)]]);
    else if (token.startsWith('<')) sequence.push(parseTemplate(resolvePhrase(token)));
    else sequence.push(token);
  }
  return options;
}

function resolvePhrase(reference: string): string {
  const [name, ...phraseArguments] = reference.slice(1, -1).split(' ');
  const phrase = PHRASES[name];
  if (phrase === undefined) throw new ReferenceError(`Unknown phrase ${reference}`);
  return phrase.replace(/#(\d)/g, (_, position) => phraseArguments[Number(position) - 1]);
}
