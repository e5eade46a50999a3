import { assign, fromPromise, setup } from 'xstate';

import type { Answer } from '../../assistant/answer/answer';
import { computeAnswer } from '../../assistant/answer/computeAnswer';
import {
  type Assistant,
  MAX_QUESTION_LENGTH,
  type QuestionContext,
} from '../../assistant/assistant';
import { ASSISTANT_TIMEOUT_MS } from '../../assistant/assistantTimeout';
import {
  type Candidate,
  DECLINING_INTENTS,
  interpretationSchema,
  LIVE_DATA_INTENT,
  LOW_CONFIDENCE_THRESHOLD,
} from '../../assistant/interpretation';
import { getFailureMessage } from './getFailureMessage';

const MAX_CANDIDATE_COUNT = 3;

export type AskFailure = 'not_understood' | 'needs_live_data' | 'unavailable';

interface AskContext {
  assistant: Assistant;
  question: string;
  /** Captured at submission, so that "that" keeps its meaning after the answer changes Ans. */
  questionContext: QuestionContext | null;
  candidates: Candidate[];
  selectedIndex: number;
  answer: Answer | null;
  /** Why the confirmed interpretation has no answer, in the user's words. */
  computeMessage: string | null;
  failure: AskFailure | null;
}

type AskEvent =
  | { type: 'TYPE'; question: string }
  | { type: 'SUBMIT'; questionContext: QuestionContext }
  | { type: 'EDIT' }
  | { type: 'SELECT'; index: number }
  | { type: 'SHOW_ALTERNATIVES' }
  | { type: 'SHOW_CARD' }
  | { type: 'CORRECT'; candidate: Candidate }
  | { type: 'CONFIRM' }
  | { type: 'RESET' };

type Interpretation = Pick<AskContext, 'candidates' | 'failure'>;

export function getSelectedCandidate({ candidates, selectedIndex }: AskContext): Candidate {
  return candidates[selectedIndex];
}

export function findMissingQuantityIndex(candidate: Candidate): number {
  return candidate.quantities.findIndex((quantity) => quantity.status === 'missing');
}

export function isSubmittable(question: string): boolean {
  return question.trim() !== '' && question.length <= MAX_QUESTION_LENGTH;
}

function isAnswerable({ intent }: Candidate): boolean {
  return !DECLINING_INTENTS.includes(intent);
}

async function interpretQuestion(context: AskContext): Promise<Interpretation> {
  const output = await context.assistant.interpret(context.question, context.questionContext!);
  const parsed = interpretationSchema.safeParse(output);
  if (!parsed.success) return { candidates: [], failure: 'not_understood' };

  const { alternatives = [], ...candidate } = parsed.data;
  if (candidate.intent === LIVE_DATA_INTENT) return { candidates: [], failure: 'needs_live_data' };
  if (!isAnswerable(candidate)) return { candidates: [], failure: 'not_understood' };
  const candidates = [candidate, ...alternatives.filter(isAnswerable)];
  return { candidates: candidates.slice(0, MAX_CANDIDATE_COUNT), failure: null };
}

export const askMachine = setup({
  types: {
    input: {} as { assistant: Assistant },
    context: {} as AskContext,
    events: {} as AskEvent,
  },
  actors: {
    interpretQuestion: fromPromise(({ input }: { input: AskContext }) => interpretQuestion(input)),
    computeAnswer: fromPromise(({ input }: { input: AskContext }) =>
      computeAnswer(getSelectedCandidate(input), input.questionContext!),
    ),
  },
  guards: {
    canSubmit: ({ context }) => isSubmittable(context.question),
    hasFailed: ({ context }) => context.failure !== null,
    isAmbiguous: ({ context: { candidates } }) =>
      candidates.length > 1 && candidates[0].confidence < LOW_CONFIDENCE_THRESHOLD,
    hasMissingValue: ({ context }) => findMissingQuantityIndex(getSelectedCandidate(context)) >= 0,
    isConcept: ({ context }) => getSelectedCandidate(context).conceptId !== undefined,
  },
  actions: {
    startQuestion: assign((_, questionContext: QuestionContext) => ({
      questionContext,
      candidates: [],
      selectedIndex: 0,
      answer: null,
      computeMessage: null,
      failure: null,
    })),
    markUnavailable: assign({ failure: 'unavailable' }),
    /** Provided by the screen. */
    publishAnswer: () => undefined,
  },
}).createMachine({
  id: 'ask',
  initial: 'idle',
  context: ({ input }) => ({
    assistant: input.assistant,
    question: '',
    questionContext: null,
    candidates: [],
    selectedIndex: 0,
    answer: null,
    computeMessage: null,
    failure: null,
  }),
  on: {
    SUBMIT: {
      guard: 'canSubmit',
      target: '.interpreting',
      actions: { type: 'startQuestion', params: ({ event }) => event.questionContext },
    },
    EDIT: '.idle',
    RESET: { target: '.idle', actions: assign({ question: '' }) },
  },
  states: {
    idle: {
      on: { TYPE: { actions: assign({ question: ({ event }) => event.question }) } },
    },
    interpreting: {
      invoke: {
        src: 'interpretQuestion',
        input: ({ context }) => context,
        onDone: { target: 'interpreted', actions: assign(({ event }) => event.output) },
        onError: { target: 'error', actions: 'markUnavailable' },
      },
      after: { [ASSISTANT_TIMEOUT_MS]: { target: 'error', actions: 'markUnavailable' } },
    },
    interpreted: {
      always: [
        { guard: 'hasFailed', target: 'error' },
        { guard: 'isAmbiguous', target: 'confirming.alternatives' },
        { target: 'confirming.card' },
      ],
    },
    confirming: {
      initial: 'card',
      states: {
        card: { on: { SHOW_ALTERNATIVES: 'alternatives' } },
        alternatives: { on: { SHOW_CARD: 'card' } },
      },
      on: {
        SELECT: {
          actions: assign({ selectedIndex: ({ event }) => event.index, computeMessage: null }),
        },
        CORRECT: {
          actions: assign({
            candidates: ({ context, event }) =>
              context.candidates.map((candidate, index) =>
                index === context.selectedIndex ? event.candidate : candidate,
              ),
            computeMessage: null,
          }),
        },
        CONFIRM: [
          { guard: 'hasMissingValue', target: '.card' },
          { guard: 'isConcept', target: 'explainingConcept' },
          { target: 'computing' },
        ],
      },
    },
    computing: {
      invoke: {
        src: 'computeAnswer',
        input: ({ context }) => context,
        onDone: {
          target: 'computed',
          actions: assign(({ event: { output } }) =>
            output.ok ? { answer: output.answer } : { computeMessage: getFailureMessage(output) },
          ),
        },
        onError: { target: 'error', actions: assign({ failure: 'not_understood' }) },
      },
    },
    computed: {
      always: [
        { guard: ({ context }) => context.answer !== null, target: 'answered' },
        { target: 'confirming.card' },
      ],
    },
    answered: { entry: 'publishAnswer' },
    explainingConcept: {},
    error: {},
  },
});
