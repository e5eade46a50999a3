/** A half-open range of UTF-16 indexes in the source. */
export interface Span {
  start: number;
  end: number;
}

export type EngineErrorCode =
  | 'incomplete'
  | 'syntax'
  | 'unknown_name'
  | 'argument_count'
  | 'division_by_zero'
  | 'domain'
  | 'too_large'
  | 'too_small'
  | 'too_long'
  | 'too_deep'
  | 'precision_limit';

export interface EngineError {
  code: EngineErrorCode;
  span: Span;
  /** The unknown name, or the function or operation that failed. */
  name?: string;
}

export interface Failure {
  ok: false;
  error: EngineError;
}

/** Thrown inside the engine only. Each public function converts it to a Failure. */
export class EngineException extends Error {
  readonly code: EngineErrorCode;
  /** Arithmetic has no source position, so the evaluator sets this while the stack unwinds. */
  location?: Omit<EngineError, 'code'>;

  constructor(code: EngineErrorCode, location?: Omit<EngineError, 'code'>) {
    super(code);
    this.code = code;
    this.location = location;
  }
}

/** Converts an EngineException to a Failure, and rethrows any other exception. */
export function toFailure(exception: unknown, defaultSpan: Span): Failure {
  if (!(exception instanceof EngineException)) throw exception;
  return { ok: false, error: { code: exception.code, span: defaultSpan, ...exception.location } };
}
