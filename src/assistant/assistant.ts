import type { AngleUnit } from '../engine';
import type { ExtractionContext } from './entities/entity';
import type { ExplanationTopic } from './explanation/explanationTopic';
import type { AiInterpretation } from './interpretation';
import type { LabelSubject } from './labels/labelSubject';

export const MAX_QUESTION_LENGTH = 1000;

export interface QuestionContext extends ExtractionContext {
  /** Stored text of the last answer. */
  ans: string | null;
  angleUnit: AngleUnit;
}

export interface Assistant {
  /**
   * Resolves with the intent `out_of_scope` or `needs_live_data` to decline. Rejects when the model
   * cannot run, and with a RangeError when text is longer than MAX_QUESTION_LENGTH.
   */
  interpret(text: string, context: QuestionContext): Promise<AiInterpretation>;
  /** Yields consecutive chunks of the explanation. */
  explain(topic: ExplanationTopic): AsyncIterable<string>;
  /** Resolves with at most 40 characters. */
  suggestLabel(subject: LabelSubject): Promise<string>;
}
