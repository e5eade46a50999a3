import type { AnswerFailure } from '../../assistant/answer/answer';
import { getErrorMessage } from '../../components/numbers/errorMessages';

export function getFailureMessage({ message, error }: AnswerFailure): string {
  return error ? getErrorMessage(error) : message;
}
