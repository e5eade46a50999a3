import type { Answer } from '../src/assistant/answer/answer';
import { buildCandidate } from '../src/assistant/answer/buildCandidate';
import { computeAnswer } from '../src/assistant/answer/computeAnswer';
import type { QuestionContext } from '../src/assistant/assistant';
import { extractEntities } from '../src/assistant/entities/extractEntities';
import { isOverlapping } from '../src/assistant/entities/searchText';
import type { Candidate } from '../src/assistant/interpretation';
import type { RoleAnnotation } from '../training/generator/trainingExample';

export const QUESTION_CONTEXT: QuestionContext = {
  today: '2027-01-10',
  variables: {},
  decimalSeparator: '.',
  ans: null,
  angleUnit: 'deg',
};

interface Options {
  formula?: string;
  context?: Partial<QuestionContext>;
}

/** Builds the candidate that a model with perfect intent and role predictions would give. */
export function buildLabelledCandidate(
  intent: string,
  question: string,
  annotations: readonly RoleAnnotation[],
  { formula, context }: Options = {},
): Candidate | null {
  const questionContext = { ...QUESTION_CONTEXT, ...context };
  const entities = extractEntities(question, questionContext).map((entity) => ({
    entity,
    role: annotations.find((annotation) => isOverlapping(annotation, entity.span))?.role ?? null,
  }));
  return buildCandidate(
    { question, intent, entities, formula: formula ?? null, conceptId: null, confidence: 1 },
    questionContext,
  );
}

/** annotatedText marks roles as in `{tip_rate=15%} tip on {bill=80}`. */
export function buildAnnotatedCandidate(
  intent: string,
  annotatedText: string,
  options?: Options,
): Candidate | null {
  const annotations: RoleAnnotation[] = [];
  let removedLength = 0;
  const question = annotatedText.replace(/\{(\w+)=([^}]*)\}/g, (markup, role, text, index) => {
    const start = index - removedLength;
    annotations.push({ role, start, end: start + text.length });
    removedLength += markup.length - text.length;
    return text;
  });
  return buildLabelledCandidate(intent, question, annotations, options);
}

export function interpretAnnotated(intent: string, text: string, options?: Options): Candidate {
  const candidate = buildAnnotatedCandidate(intent, text, options);
  if (!candidate) throw new Error(`roles do not fit intent ${intent}: ${text}`);
  return candidate;
}

export async function answerAnnotated(
  intent: string,
  text: string,
  options?: Options,
): Promise<Answer> {
  const candidate = interpretAnnotated(intent, text, options);
  const result = await computeAnswer(candidate, { ...QUESTION_CONTEXT, ...options?.context });
  if (!result.ok) throw new Error(`computeAnswer failed with "${result.message}": ${text}`);
  return result.answer;
}
