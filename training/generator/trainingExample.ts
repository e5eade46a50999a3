import type { Span } from '../../src/assistant/interpretation';

/** The role of the entities that overlap a character range of the question. */
export interface RoleAnnotation extends Span {
  role: string;
}

export interface TrainingExample {
  question: string;
  intent: string;
  /** Null when the source has no role annotation. Otherwise an unannotated entity is `unused`. */
  roles: RoleAnnotation[] | null;
  /** Engine source over the question's values (`20-4*3.75`), for intents that use the decoder. */
  expression: string | null;
  /** The concept library entry, for the `explain` intent. */
  conceptId: string | null;
  /** Names the template, story or corpus row in the report of rejected examples. */
  groupId: string;
}
