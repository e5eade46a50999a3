import type { ToolLink } from '../../tool-catalog';
import type { AnswerDetail, AnswerValue } from '../answer/answer';
import type { IntentInput } from './intentInput';
import type { Role } from './role';

export interface Calculation {
  caption: string;
  results: AnswerValue[];
  /** Defaults to a comma. */
  separator?: string;
  details?: AnswerDetail[];
  /** Replaces the unformatted text of results, such as `2027-04-10` for a date. */
  values?: string[];
  tool?: ToolLink;
}

export interface Intent {
  id: string;
  /** The heading of the interpretation card. */
  title: string;
  roles: readonly Role[];
  /** True when the model's decoder writes the expression. The roles then only label its operands. */
  usesExpression?: boolean;
  /** True when the decoded expression needs all lengths in one unit. */
  hasCommonLengthUnit?: boolean;
  /** True when the intent orders its values, so that 70% beside 3/4 is 0.7 rather than 70. */
  ranksValues?: boolean;
  /** Returns engine source whose value is the primary result before rounding. */
  getExpression?: (input: IntentInput) => string | null;
  /** Absent when the intent has no calculated answer. Throws AnswerError or RangeError. */
  calculate?: (input: IntentInput) => Calculation | Promise<Calculation>;
}
