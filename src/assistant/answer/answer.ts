import type { EngineError, InputError, Step } from '../../engine';
import type { ToolLink } from '../../tool-catalog';

export interface NumericAnswerValue {
  /** `fraction` is a number that the user asked to see as a fraction. */
  kind: 'number' | 'integer' | 'money' | 'percent' | 'fraction';
  /** The engine's stored text; 18 for 18%. */
  value: string;
  /** Display prefix, such as `x = `. */
  prefix?: string;
  /** Display suffix, such as `km`. */
  unit?: string;
}

export type AnswerValue = NumericAnswerValue | { kind: 'text'; text: string };

export interface AnswerDetail {
  label: string;
  value: AnswerValue;
}

export interface Answer {
  /** Names the primary result: "Each pays". */
  caption: string;
  /** The primary result. It has several parts for roots, factors, or feet and inches. */
  results: AnswerValue[];
  /** Joins the parts of `results`. */
  separator: string;
  details: AnswerDetail[];
  /** Engine source. */
  expression: string | null;
  steps: Step[];
  /** The primary result as unformatted, unrounded text, for evaluation. */
  values: string[];
  /** Stored text for Ans and "Use result"; null when the result is not one number. */
  reusableValue: string | null;
  tool: ToolLink | null;
}

export interface AnswerFailure {
  ok: false;
  /** Written for the user. */
  message: string;
  /** The cause, when it comes from the engine, whose errors the UI words more precisely. */
  error?: EngineError | InputError;
}

export type AnswerResult = { ok: true; answer: Answer } | AnswerFailure;
