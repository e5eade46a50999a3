import { computeAnswer } from '../../src/assistant/answer/computeAnswer';
import type { Assistant, QuestionContext } from '../../src/assistant/assistant';
import { getConcept } from '../../src/assistant/concepts/concepts';
import {
  type AiInterpretation,
  type Candidate,
  DECLINING_INTENTS,
} from '../../src/assistant/interpretation';
import { EVALUATION_CONTEXT } from './createNodeAssistant';

export interface AskCase {
  id: string;
  topic?: string;
  question: string;
  /** Every acceptable primary result. Null when no answer may be offered. */
  expectedAnswers?: string[][] | null;
  /** Absolute. */
  tolerance?: string;
}

export interface CaseResult {
  askCase: AskCase;
  interpretation: AiInterpretation;
  /** The primary result, or null when none is offered. */
  values: string[] | null;
  alternatives: (string[] | null)[];
  isCorrect: boolean;
  isAnyCorrect: boolean;
}

const RELATIVE_TOLERANCE = 1e-6;

/** Returns the primary result that Confirm would show. */
export async function computeValues(
  candidate: Candidate,
  context: QuestionContext,
): Promise<string[] | null> {
  if (candidate.conceptId !== undefined) return [getConcept(candidate.conceptId).title];
  const isIncomplete = candidate.quantities.some(({ status }) => status === 'missing');
  if (isIncomplete || DECLINING_INTENTS.includes(candidate.intent)) return null;
  const result = await computeAnswer(candidate, context);
  return result.ok ? result.answer.values : null;
}

function isExpectedValue(value: string, expected: string, { topic, tolerance }: AskCase): boolean {
  if (topic === 'explain') return value.toLowerCase().includes(expected.toLowerCase());
  const maxError =
    tolerance === undefined ? RELATIVE_TOLERANCE * Math.abs(Number(expected)) : Number(tolerance);
  return value === expected || Math.abs(Number(value) - Number(expected)) <= maxError;
}

function isExpectedAnswer(values: string[] | null, askCase: AskCase): boolean {
  if (values === null) return askCase.expectedAnswers === null;
  return (askCase.expectedAnswers ?? []).some(
    (expected) =>
      expected.length === values.length &&
      values.every((value, index) => isExpectedValue(value, expected[index], askCase)),
  );
}

export async function runAskCase(assistant: Assistant, askCase: AskCase): Promise<CaseResult> {
  const interpretation = await assistant.interpret(askCase.question, EVALUATION_CONTEXT);
  const values = await computeValues(interpretation, EVALUATION_CONTEXT);
  const alternatives = await Promise.all(
    (interpretation.alternatives ?? []).map((candidate) =>
      computeValues(candidate, EVALUATION_CONTEXT),
    ),
  );
  const isCorrect = isExpectedAnswer(values, askCase);
  const isAnyCorrect =
    isCorrect || alternatives.some((other) => other !== null && isExpectedAnswer(other, askCase));
  return { askCase, interpretation, values, alternatives, isCorrect, isAnyCorrect };
}
