import type { FormatOptions, Step } from '../../engine';
import type { Answer } from '../answer/answer';
import type { Candidate } from '../interpretation';

export interface AnswerTopic {
  kind: 'answer';
  question: string;
  candidate: Candidate;
  answer: Answer;
  formatOptions: FormatOptions;
}

export type ExplanationTopic =
  | AnswerTopic
  | { kind: 'calculation'; steps: Step[]; formatOptions: FormatOptions }
  | { kind: 'concept'; conceptId: string };
