import type { CalendarDate } from '../../math/dates';
import type { Span } from '../interpretation';

export interface ExtractionContext {
  today: CalendarDate;
  /** Stored text by name. */
  variables: Readonly<Record<string, string>>;
  decimalSeparator: '.' | ',';
}

interface EntityBase {
  span: Span;
  /** The characters of the question at `span`. */
  text: string;
}

export interface UnitMention extends EntityBase {
  /** Every unit that the text can name, most usual first: `oz` is a mass or a volume. */
  unitIds: string[];
}

/**
 * `word` covers `twelve` and `a dozen`; `multiplier` covers `twice`, `double` and `triple`;
 * `ordinal` covers `12th`; with `variable`, the value is the name of a saved variable.
 */
export type NumberNotation = 'digits' | 'word' | 'fraction' | 'multiplier' | 'ordinal' | 'variable';

/** A duration is a `number` with a time unit. `5'11"` and `7 lb 9 oz` are two entities each. */
export interface NumberEntity extends EntityBase {
  kind: 'number' | 'money' | 'percent';
  /** Engine source: `-1250.5`, `350000` for `350k`, `18` for `18%`, unreduced `42/56`. */
  value: string;
  numericValue: number;
  notation: NumberNotation;
  /** `$`, `€`, `£`, `¥`, `₹` or `¢`. The value of `67 cents` is 67. */
  currency: string | null;
  /** The unit directly after the number. `span` includes it. */
  unit: UnitMention | null;
}

/** A unit that follows no number: `in cm`, `an inch`, `per month`. */
export interface UnitEntity extends UnitMention {
  kind: 'unit';
}

export interface DateEntity extends EntityBase {
  kind: 'date';
  /** YYYY-MM-DD. The first day of the period when `precision` is `month` or `year`. */
  value: string;
  precision: 'day' | 'month' | 'year';
  /** True when the text names no year (`march 9`, `christmas`): `value` is the next occurrence. */
  isYearInferred: boolean;
}

/** `0xff`, `0b101`, `0o17`, or hexadecimal digits with a letter in a question that names the base. */
export interface BaseLiteralEntity extends EntityBase {
  kind: 'base_literal';
  /** Lower-case digits with no prefix. */
  value: string;
  radix: number;
}

/** A run of symbols with parentheses, a power or three operands. `17 x 23` stays two numbers. */
export interface ExpressionEntity extends EntityBase {
  kind: 'expression';
  /** Engine source. */
  value: string;
}

/** A run of symbols with an unknown: `2x+y=7`, or `x^2-4` with no right side. */
export interface EquationEntity extends EntityBase {
  kind: 'equation';
  /** Engine source, with at most one `=`. */
  value: string;
}

/** A phrase that may refer to the last answer, such as `that`. The model decides if it does. */
export interface AnsEntity extends EntityBase {
  kind: 'ans';
}

/** `monthly`, `semi-annually`. */
export interface FrequencyEntity extends EntityBase {
  kind: 'frequency';
  /** Infinity for `continuously`. */
  periodsPerYear: number;
}

/** The name of a base: `binary`, `hex`. In `base 2`, the 2 is a number. */
export interface RadixEntity extends EntityBase {
  kind: 'radix';
  radix: number;
}

export type Entity =
  | NumberEntity
  | UnitEntity
  | DateEntity
  | BaseLiteralEntity
  | ExpressionEntity
  | EquationEntity
  | AnsEntity
  | FrequencyEntity
  | RadixEntity;

export function isNumberEntity(entity: Entity): entity is NumberEntity {
  return entity.kind === 'number' || entity.kind === 'money' || entity.kind === 'percent';
}
