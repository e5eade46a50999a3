import type { QuestionContext } from '../../assistant/assistant';
import type { Candidate } from '../../assistant/interpretation';

/** A submitted question and the interpretation that is selected for it. */
export interface AskSubject {
  question: string;
  questionContext: QuestionContext;
  candidate: Candidate;
}
