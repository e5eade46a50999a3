import type { Answer } from '../answer/answer';
import { buildCandidate } from '../answer/buildCandidate';
import { computeAnswer } from '../answer/computeAnswer';
import type { QuestionContext } from '../assistant';
import { isNumberEntity, type Entity } from '../entities/entity';
import { type Candidate, DECLINING_INTENTS } from '../interpretation';
import { listEntityIndexes } from './formula';
import type { DecodingInput, Hypothesis } from './listHypotheses';

export interface CheckedHypothesis {
  candidate: Candidate;
  /** Equal for hypotheses that give the user the same result. */
  resultKey: string;
  /** Multiplies the model's probability; 1 when the result raises no doubt. */
  plausibility: number;
}

const FAILED_CALCULATION_PLAUSIBILITY = 0.05;
/** Real questions are out of scope more often, and in more ways, than training questions. */
const DECLINING_PLAUSIBILITY = 4;
const NEGATIVE_RESULT_PLAUSIBILITY = 0.05;
const FRACTIONAL_COUNT_PLAUSIBILITY = 0.2;
const RESULT_KEY_DIGIT_COUNT = 9;

function getResultKey({ values }: Answer): string {
  return values
    .map((value) =>
      Number.isFinite(Number(value)) ? Number(value).toPrecision(RESULT_KEY_DIGIT_COUNT) : value,
    )
    .join();
}

/** An amount is seldom negative, and a count of whole things is seldom fractional. */
function rateExpressionResult(
  question: string,
  entities: readonly Entity[],
  answer: Answer,
): number {
  const result = Number(answer.values[0]);
  const numbers = entities.filter(isNumberEntity);
  if (result < 0 && numbers.every(({ numericValue }) => numericValue >= 0))
    return NEGATIVE_RESULT_PLAUSIBILITY;
  const isCount =
    /\bhow many\b/i.test(question) &&
    numbers.every(({ numericValue }) => Number.isInteger(numericValue));
  return isCount && !Number.isInteger(result) ? FRACTIONAL_COUNT_PLAUSIBILITY : 1;
}

function isUsed({ roles, formula }: Hypothesis, entityIndex: number): boolean {
  return formula === null
    ? Boolean(roles[entityIndex])
    : listEntityIndexes(formula).includes(entityIndex);
}

/** Builds the candidate and runs its calculation. Returns null when hypothesis is impossible. */
export async function checkHypothesis(
  hypothesis: Hypothesis,
  { question, entities }: DecodingInput,
  context: QuestionContext,
): Promise<CheckedHypothesis | null> {
  const { intent, formula, conceptId, roles } = hypothesis;
  if (DECLINING_INTENTS.includes(intent) || conceptId !== null) {
    const candidate = {
      intent,
      quantities: [],
      expression: null,
      confidence: 0,
      ...(conceptId && { conceptId }),
    };
    return {
      candidate,
      resultKey: conceptId ?? intent,
      plausibility: conceptId === null ? DECLINING_PLAUSIBILITY : 1,
    };
  }
  const usesAns = entities.some(
    (entity, index) => entity.kind === 'ans' && isUsed(hypothesis, index),
  );
  if (usesAns && context.ans === null) return null;

  const labelledEntities = entities.map((entity, index) => ({ entity, role: roles[index] }));
  const candidate = buildCandidate(
    { question, intent, entities: labelledEntities, formula, conceptId, confidence: 0 },
    context,
  );
  if (candidate === null) return null;
  if (candidate.quantities.some(({ status }) => status === 'missing')) {
    return {
      candidate,
      resultKey: `${intent} incomplete`,
      plausibility: 1,
    };
  }
  const result = await computeAnswer(candidate, context);
  if (!result.ok)
    return { candidate, resultKey: result.message, plausibility: FAILED_CALCULATION_PLAUSIBILITY };
  const plausibility =
    formula === null ? 1 : rateExpressionResult(question, entities, result.answer);
  return { candidate, resultKey: getResultKey(result.answer), plausibility };
}
