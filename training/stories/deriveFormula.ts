import { evaluate, isOperatorNode, isParenthesisNode, parse, type MathNode } from 'mathjs';

import type { Story } from './story';

interface Equation {
  left: string;
  right: string;
}

/** A name that is neither a function call, the mod operator nor pi. */
export const VARIABLE_PATTERN = /\b(?!mod\b|pi\b)[a-z]\w*\b(?!\()/gi;

export function listVariables(formula: string): string[] {
  return formula.match(VARIABLE_PATTERN) ?? [];
}

/**
 * Rewrites target as the shortest formula over statedVariables. Returns null when they do not
 * determine it, or when one of them follows from the others, which no real problem would state.
 */
export function deriveFormula(
  story: Story,
  target: string,
  statedVariables: string[],
): string | null {
  const omittedTerms = listOmittedTerms(story, statedVariables);
  const equations = listEquations(story).map(({ left, right }) => ({
    left,
    right: removeTerms(right, omittedTerms),
  }));
  const isOverdetermined = statedVariables.some((name) => {
    const otherVariables = statedVariables.filter((other) => other !== name);
    return solveVariable(name, equations, otherVariables, []) !== null;
  });
  if (isOverdetermined) return null;

  const formula = substituteVariables(
    removeTerms(target, omittedTerms),
    equations,
    statedVariables,
    [],
  );
  if (formula === null || hasCancelledVariable(formula)) return null;
  // Without its optional terms, a formula may leave nothing to calculate.
  if (story.optionalTerms && (!/[-+*/]/.test(formula) || /(?<![\w.])0(?![\w.])/.test(formula)))
    return null;
  return parse(formula)
    .toString({ parenthesis: 'auto' })
    .replace(/ ([-+*/^]) /g, '$1');
}

export function listOmittedTerms(story: Story, statedVariables: string[]): string[] {
  return (story.optionalTerms ?? []).filter((name) => !statedVariables.includes(name));
}

/** Removes `+name`, `-name` and `+name*factor` for each of names, and then a leading `0+`. */
function removeTerms(formula: string, names: string[]): string {
  return names
    .reduce(
      (text, name) => text.replace(new RegExp(`[-+]${name}\\b(\\*[\\w.]+)?`, 'g'), ''),
      formula,
    )
    .replace(/(?<![\w.])0\+/, '');
}

/** Detects a detour such as (a - b) + b, by changing one variable at a time. */
function hasCancelledVariable(formula: string): boolean {
  const names = [...new Set(listVariables(formula))];
  if (names.length === listVariables(formula).length) return false;
  const values = Object.fromEntries(names.map((name, index) => [name, Math.sqrt(index + 2)]));
  const result = evaluate(formula, values);
  return names.some(
    (name) => Math.abs(evaluate(formula, { ...values, [name]: 100 }) - result) < 1e-9,
  );
}

function listEquations(story: Story): Equation[] {
  const definitions = Object.entries(story.variables)
    .filter(([, definition]) => definition.startsWith('='))
    .map(([name, definition]) => name + definition);
  return [...definitions, ...(story.identities ?? [])].map((text) => {
    const [left, right] = text.split('=');
    return { left: left.trim(), right };
  });
}

function substituteVariables(
  formula: string,
  equations: Equation[],
  statedVariables: string[],
  pendingVariables: string[],
): string | null {
  const solutions = new Map<string, string>();
  for (const name of listVariables(formula)) {
    const solution = solveVariable(name, equations, statedVariables, pendingVariables);
    if (solution === null) return null;
    solutions.set(name, solution);
  }
  return formula.replace(VARIABLE_PATTERN, (name) => `(${solutions.get(name)})`);
}

function solveVariable(
  name: string,
  equations: Equation[],
  statedVariables: string[],
  pendingVariables: string[],
): string | null {
  if (statedVariables.includes(name)) return name;
  if (pendingVariables.includes(name)) return null;

  const solutions = equations.flatMap((equation) => {
    const formula = isolateVariable(name, equation);
    if (formula === null) return [];
    const otherEquations = equations.filter((other) => other !== equation);
    const pending = [...pendingVariables, name];
    return substituteVariables(formula, otherEquations, statedVariables, pending) ?? [];
  });
  solutions.sort((left, right) => listVariables(left).length - listVariables(right).length);
  return solutions[0] ?? null;
}

function isolateVariable(name: string, { left, right }: Equation): string | null {
  if (left === name) return right;
  const occurrenceCount = listVariables(right).filter((other) => other === name).length;
  return occurrenceCount === 1 ? invertOperations(name, parse(right), left) : null;
}

/** Solves `node = result` for name by undoing + - * / from the outside in. */
function invertOperations(name: string, node: MathNode, result: string): string | null {
  if (node.toString() === name) return result;
  if (isParenthesisNode(node)) return invertOperations(name, node.content, result);
  if (!isOperatorNode(node) || !node.isBinary()) return null;

  const [leftNode, rightNode] = node.args;
  const isOnLeft = listVariables(leftNode.toString()).includes(name);
  const other = `(${(isOnLeft ? rightNode : leftNode).toString()})`;
  const inverses: Record<string, string | undefined> = {
    '+': `${result}-${other}`,
    '*': `${result}/${other}`,
    '-': isOnLeft ? `${result}+${other}` : `${other}-${result}`,
    '/': isOnLeft ? `${result}*${other}` : `${other}/${result}`,
  };
  const inverse = inverses[node.op];
  return inverse ? invertOperations(name, isOnLeft ? leftNode : rightNode, `(${inverse})`) : null;
}
