import {
  evaluateExpression,
  toInputText,
  toRational,
  type Rational,
  type Value,
} from '../../engine';
import { getUnit, type Unit } from '../../math/units';
import type { QuestionContext } from '../assistant';
import type { Candidate, Quantity } from '../interpretation';
import { AnswerError } from './answerError';

const ATOM_PATTERN = /^(?:[\d.]+|\w+)$/;

/** Returns value as engine source that is safe inside any expression. */
export function toOperandSource(value: Rational | string | number): string {
  const source = value.toString();
  return ATOM_PATTERN.test(source) ? source : `(${source})`;
}

/** A percentage has no percent sign. */
export function getOperandSource({ value }: Quantity): string {
  return toOperandSource(value);
}

/** Typed access to the quantities of a candidate, by role. */
export class IntentInput {
  readonly quantities: Quantity[];

  constructor(
    readonly candidate: Candidate,
    readonly context: QuestionContext,
  ) {
    this.quantities = candidate.quantities.filter(
      ({ status }) => status !== 'unused' && status !== 'missing',
    );
  }

  list(role: string): Quantity[] {
    return this.quantities.filter((quantity) => quantity.role === role);
  }

  has(role: string): boolean {
    return this.list(role).length > 0;
  }

  get(role: string): Quantity {
    const [quantity] = this.list(role);
    if (!quantity) throw new RangeError(`${this.candidate.intent} has no value for role ${role}`);
    return quantity;
  }

  evaluate(source: string): Value {
    const result = evaluateExpression(source, this.context);
    if (!result.ok) throw new AnswerError('This can’t be calculated', result.error);
    return result.value;
  }

  evaluateExpression(): Value {
    return this.evaluate(this.candidate.expression ?? '');
  }

  toNumber(quantity: Quantity): Rational {
    return toRational(this.evaluate(String(quantity.value)));
  }

  getNumber(role: string): Rational {
    return this.toNumber(this.get(role));
  }

  listNumbers(role: string): Rational[] {
    return this.list(role).map((quantity) => this.toNumber(quantity));
  }

  toInteger(quantity: Quantity): bigint {
    const value = this.toNumber(quantity);
    if (!value.isInteger()) throw new AnswerError(`${quantity.label} must be a whole number`);
    return value.numerator;
  }

  getInteger(role: string): bigint {
    return this.toInteger(this.get(role));
  }

  getSource(role: string): string {
    return getOperandSource(this.get(role));
  }

  /** Replaces each `{role}` of template with that role's source. */
  fillTemplate(template: string): string {
    return template.replace(/\{(\w+)\}/g, (_, role: string) => this.getSource(role));
  }

  /** Returns the text for a tool's field, which is empty when role has no value. */
  getFieldText(role: string): string {
    return this.has(role) ? toInputText(this.getNumber(role), '.') : '';
  }

  getUnit(role: string): Unit | null {
    const unitId = this.list(role).at(0)?.unitId;
    return unitId === undefined ? null : getUnit(unitId);
  }
}
