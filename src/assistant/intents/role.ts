import type { Entity } from '../entities/entity';
import type { Quantity } from '../interpretation';
import type { IntentInput } from './intentInput';

const NUMERIC_KINDS = ['number', 'money', 'percent', 'expression', 'ans'] as const;

/** The entity kinds that each type of role accepts. */
const ENTITY_KINDS = {
  number: NUMERIC_KINDS,
  money: ['number', 'money', 'expression', 'ans'],
  percent: ['percent', 'number', 'expression', 'ans'],
  /** A number with a unit, or a bare unit, which stands for 1: "a year". */
  measure: ['number', 'money', 'unit', 'expression', 'ans'],
  unit: ['unit', 'number'],
  /** A number is a year. */
  date: ['date', 'number'],
  /** A month or a year. */
  period: ['date', 'number'],
  frequency: ['frequency', 'unit', 'number'],
  radix: ['radix', 'number'],
  base_literal: ['number', 'base_literal', 'ans'],
  equation: ['equation'],
} satisfies Record<string, readonly Entity['kind'][]>;

export type RoleType = keyof typeof ENTITY_KINDS;

export type DefaultValue = Pick<Quantity, 'value' | 'kind'> & Partial<Quantity>;

interface RoleOptions {
  /** Asks for a missing value. Defaults to "What is the <label>?". */
  prompt?: string;
  isRepeatable?: boolean;
  /** True when the values of all such roles of an intent are converted to one unit. */
  isCompared?: boolean;
  /** How many values the calculation needs; defaults to 1. */
  minCount?: number | ((input: IntentInput) => number);
  /** The value that is shown as assumed when the question has none. */
  getDefault?: (input: IntentInput) => DefaultValue | null;
  /** The unit of a measure that names none. */
  defaultUnitId?: string;
}

export interface Role extends RoleOptions {
  id: string;
  label: string;
  type: RoleType;
  kinds: readonly Entity['kind'][];
  prompt: string;
  isRepeatable: boolean;
}

export function defineRole(
  id: string,
  label: string,
  type: RoleType,
  options: RoleOptions = {},
): Role {
  const prompt = `What is the ${label.toLowerCase()}?`;
  return { id, label, type, kinds: ENTITY_KINDS[type], prompt, isRepeatable: false, ...options };
}

export function makeOptional(role: Role): Role {
  return { ...role, minCount: 0 };
}

/** Requires role only when the question has no value for the role alternativeId. */
export function requireUnless(role: Role, alternativeId: string): Role {
  return { ...role, minCount: (input) => (input.has(alternativeId) ? 0 : 1) };
}
