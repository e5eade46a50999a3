import { findFunction } from '../functions/registry';

const VARIABLE_NAME_PATTERN = /^[a-z][a-z0-9_]{0,15}$/;
const MAX_BUILT_IN_NAME_LENGTH = 'variance'.length;

interface Name {
  kind: 'function' | 'constant' | 'ans' | 'operator' | 'variable';
  /** The canonical spelling. */
  text: string;
  /** The number of source characters that the name takes. */
  length: number;
}

function findBuiltInName(word: string): Name | null {
  const { length } = word;
  if (word === 'pi' || word === 'e') return { kind: 'constant', text: word, length };
  if (word === 'ans') return { kind: 'ans', text: 'Ans', length };
  if (word === 'mod') return { kind: 'operator', text: word, length };
  const definition = findFunction(word);
  return definition === undefined ? null : { kind: 'function', text: definition.name, length };
}

/**
 * Resolves the name at the start of the lower-case `word`. A function name may be followed
 * directly by digits, as in `sin30` and `5mod3`.
 */
export function resolveName(word: string): Name {
  const builtInName = findBuiltInName(word);
  if (builtInName !== null) return builtInName;
  const prefixName = findBuiltInName(/^([a-z]+)\d/.exec(word)?.[1] ?? '');
  const takesOperand = prefixName?.kind === 'function' || prefixName?.kind === 'operator';
  return takesOperand ? prefixName : { kind: 'variable', text: word, length: word.length };
}

/** Resolves the longest built-in name at the start of `word`, or else its first letter. */
export function resolveSingleLetterName(word: string): Name {
  for (let length = Math.min(word.length, MAX_BUILT_IN_NAME_LENGTH); length > 0; length -= 1) {
    const builtInName = findBuiltInName(word.slice(0, length));
    if (builtInName !== null) return builtInName;
  }
  return { kind: 'variable', text: word[0], length: 1 };
}

export function isReservedName(name: string): boolean {
  return resolveName(name.toLowerCase()).kind !== 'variable';
}

export function isValidVariableName(name: string): boolean {
  return VARIABLE_NAME_PATTERN.test(name) && !isReservedName(name);
}
