/*
 * A template file has one statement a line. A directive applies to the lines below it.
 *
 * # comment
 * @intent tip_split
 * @concept median                  the conceptId of `explain` examples
 * @phrases meal = lunch|dinner     defines a phrase list; `+=` extends it
 * @slot bill money 10 300          name, sampler, min, max; the role is the name without its digit suffix
 * @slot paid:payment money 1 2 of bill     an explicit role, and a range relative to another slot
 * @expression {bill}[+{rate}]      a bracketed part applies when its slots were rendered
 * @weight 2                        relative sampling weight of each template
 * @frame <opener> <body>           wraps each template, which is <body>
 * a pattern [=> expression]
 *
 * `@intent` resets the expression, the concept and the weight.
 */
import { parsePattern, parsePhraseEntries, type Pattern } from './parsePattern';
import { SAMPLERS, type Sampler } from './samplers';

export interface SlotDefinition {
  role: string;
  sampler: Sampler;
  min: number;
  max: number;
  /** When set, min and max are multiples of this slot's value. */
  baseSlotName: string | null;
}

export interface Scope {
  phrases: Record<string, Pattern[][]>;
  slots: Record<string, SlotDefinition>;
  frame: Pattern;
}

export interface Template extends Scope {
  id: string;
  intent: string;
  conceptId: string | null;
  expression: string | null;
  weight: number;
  pattern: Pattern;
}

type Settings = Omit<Template, 'id' | 'pattern'>;

export const EMPTY_SCOPE: Scope = { phrases: {}, slots: {}, frame: parsePattern('<body>') };
const INTENT_DEFAULTS = { conceptId: null, expression: null, weight: 1 };

function parseSlot(argument: string): Scope['slots'] {
  const [declaration, samplerName, min = '1', max = '100', , baseSlotName = null] =
    argument.split(/\s+/);
  const [name, role = name.replace(/\d+$/, '')] = declaration.split(':');
  const sampler = SAMPLERS[samplerName];
  if (!sampler) throw new SyntaxError(`unknown sampler ${samplerName} for slot ${name}`);
  return { [name]: { role, sampler, min: Number(min), max: Number(max), baseSlotName } };
}

function parsePhrases(argument: string, phrases: Scope['phrases']): Scope['phrases'] {
  const match = /^(\w+) (\+?=) ?(.*)$/.exec(argument);
  if (!match) throw new SyntaxError(`expected "name = entries", got: ${argument}`);
  const [, name, operator, source] = match;
  const existingEntries = operator === '+=' ? phrases[name] : [];
  return { [name]: [...existingEntries, ...parsePhraseEntries(source)] };
}

function applyDirective(settings: Settings, line: string): Settings {
  const [directive] = line.split(' ', 1);
  const argument = line.slice(directive.length).trim();
  switch (directive) {
    case '@intent':
      return { ...settings, ...INTENT_DEFAULTS, intent: argument };
    case '@concept':
      return { ...settings, conceptId: argument };
    case '@expression':
      return { ...settings, expression: argument };
    case '@weight':
      return { ...settings, weight: Number(argument) };
    case '@frame':
      return { ...settings, frame: parsePattern(argument) };
    case '@slot':
      return { ...settings, slots: { ...settings.slots, ...parseSlot(argument) } };
    case '@phrases':
      return {
        ...settings,
        phrases: { ...settings.phrases, ...parsePhrases(argument, settings.phrases) },
      };
    default:
      throw new SyntaxError(`unknown directive ${directive}`);
  }
}

/** Returns the file's templates, and its final scope, which other files can inherit. */
export function parseTemplateFile(
  fileName: string,
  source: string,
  inheritedScope: Scope,
): { templates: Template[]; scope: Scope } {
  let settings: Settings = { ...inheritedScope, ...INTENT_DEFAULTS, intent: '' };
  const templates: Template[] = [];
  source.split('\n').forEach((line, lineIndex) => {
    if (line.trim() === '' || line.startsWith('#')) return;
    if (line.startsWith('@')) {
      settings = applyDirective(settings, line);
      return;
    }
    const [patternSource, expression = settings.expression] = line.split(' => ');
    const id = `${fileName}:${lineIndex + 1}`;
    templates.push({ ...settings, id, expression, pattern: parsePattern(patternSource) });
  });
  return { templates, scope: settings };
}
