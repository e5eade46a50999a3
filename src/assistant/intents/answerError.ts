import type { EngineError } from '../../engine';

/** A question that was understood but has no answer. message is written for the user. */
export class AnswerError extends Error {
  constructor(
    message: string,
    readonly engineError?: EngineError,
  ) {
    super(message);
  }
}
