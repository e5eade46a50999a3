import { deserializeValue, evaluateExpression, toDecimalText } from '../../engine';
import type { QuestionContext } from '../assistant';
import { AnswerError } from '../intents/answerError';
import type { Intent } from '../intents/intent';
import { IntentInput } from '../intents/intentInput';
import { getIntent } from '../intents/registry';
import type { Candidate } from '../interpretation';
import type { Answer, AnswerResult, AnswerValue } from './answer';
import { describeCandidate } from './describeCandidate';

function toUnformattedText(result: AnswerValue): string {
  return result.kind === 'text' ? result.text : toDecimalText(deserializeValue(result.value));
}

async function createAnswer(intent: Intent, input: IntentInput): Promise<Answer> {
  if (!intent.calculate) throw new AnswerError('There is nothing to calculate');
  const expression = input.candidate.expression ?? intent.getExpression?.(input) ?? null;
  const evaluation = expression === null ? null : evaluateExpression(expression, input.context);
  if (evaluation && !evaluation.ok)
    throw new AnswerError('This can’t be calculated', evaluation.error);

  const {
    caption,
    results,
    separator = ', ',
    details = [],
    values,
    tool,
  } = await intent.calculate(input);
  const [firstResult] = results;
  const isOneNumber = results.length === 1 && firstResult.kind !== 'text';
  return {
    caption,
    results,
    separator,
    details,
    expression,
    steps: evaluation?.steps ?? [],
    values:
      values ?? (evaluation ? [toDecimalText(evaluation.value)] : results.map(toUnformattedText)),
    reusableValue: isOneNumber ? firstResult.value : null,
    tool: tool ?? null,
  };
}

/** Calculates the answer to a confirmed interpretation, with the engine and the tools' functions. */
export async function computeAnswer(
  candidate: Candidate,
  context: QuestionContext,
): Promise<AnswerResult> {
  const [missingValue] = describeCandidate(candidate).missingPrompts;
  if (missingValue) return { ok: false, message: missingValue.prompt };
  try {
    const input = new IntentInput(candidate, context);
    return { ok: true, answer: await createAnswer(getIntent(candidate.intent), input) };
  } catch (error) {
    if (error instanceof AnswerError) {
      return { ok: false, message: error.message, error: error.engineError };
    }
    if (error instanceof RangeError)
      return { ok: false, message: 'One of the values is out of range' };
    throw error;
  }
}
