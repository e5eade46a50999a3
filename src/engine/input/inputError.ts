import type { EngineErrorCode } from '../errors';

type InputErrorCode = 'empty' | 'ambiguous_separator' | 'invalid_grouping' | 'ambiguous_space';

export interface InputError {
  code: InputErrorCode | EngineErrorCode;
  /** The text that caused the error. */
  fragment: string;
}

export interface InputFailure {
  ok: false;
  error: InputError;
}

export type NormalizeResult = { ok: true; source: string } | InputFailure;

export function createInputFailure(code: InputError['code'], fragment = ''): InputFailure {
  return { ok: false, error: { code, fragment } };
}
