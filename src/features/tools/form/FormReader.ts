import { getErrorMessage } from '../../../components/numbers/errorMessages';
import { parseNumberInput, toInputText, type Rational, type Value } from '../../../engine';
import type { NumberRule } from './numberRules';
import type { FieldErrors, ToolContext } from './toolEvaluation';

/** A variable, Ans or a function, whose value depends on the moment or on the angle unit. */
const NAME_PATTERN = /[a-z]/i;

interface IncompleteEvaluation {
  caption: string;
  result: null;
  prompt: string;
  errors: FieldErrors;
}

/** Parses and validates the fields of one form, and collects what is missing or invalid. */
export class FormReader {
  /** The value of each field that refers to a name, as text that means the same later. */
  readonly resolvedTexts: Record<string, string> = {};
  readonly errors: Record<string, string> = {};
  private readonly context: ToolContext;
  private firstInvalidNoun: string | null = null;
  private firstMissingNoun: string | null = null;

  constructor(context: ToolContext) {
    this.context = context;
  }

  /** Returns null when text is empty and required, or invalid. */
  readNumber(fieldName: string, text: string, rule: NumberRule): Rational | null {
    if (rule.emptyValue && text.trim() === '') return rule.emptyValue;
    return this.readValue(fieldName, text, rule)?.rational ?? null;
  }

  /** As readNumber for a required field, and keeps an irrational value such as π/2 exact. */
  readValue(
    fieldName: string,
    text: string,
    rule: NumberRule,
  ): { value: Value; rational: Rational } | null {
    if (text.trim() === '') {
      this.firstMissingNoun ??= rule.noun;
      return null;
    }
    const numberText = rule.unitPattern ? text.replace(rule.unitPattern, '') : text;
    const parsed = parseNumberInput(numberText, {
      decimalSeparator: '.',
      isPercentField: rule.isPercent,
      context: this.context.evaluationContext,
    });
    if (!parsed.ok) {
      this.addError(fieldName, rule.noun, getErrorMessage(parsed.error));
      return null;
    }
    const message = rule.validate?.(parsed.rational);
    if (message) {
      this.addError(fieldName, rule.noun, message);
      return null;
    }
    if (NAME_PATTERN.test(numberText))
      this.resolvedTexts[fieldName] = toInputText(parsed.value, '.');
    return parsed;
  }

  /** Records a failure that no single field's rule can see. */
  addError(fieldName: string, noun: string, message: string): void {
    this.errors[fieldName] = message;
    this.firstInvalidNoun ??= noun;
  }

  /** resultNoun completes the prompt: "Enter the bill to see {resultNoun}." */
  createIncomplete(caption: string, resultNoun: string): IncompleteEvaluation {
    const action = this.firstInvalidNoun
      ? `Fix the ${this.firstInvalidNoun}`
      : `Enter the ${this.firstMissingNoun}`;
    return {
      caption,
      result: null,
      prompt: `${action} to see ${resultNoun}.`,
      errors: this.errors,
    };
  }
}
