/** The label of each output of the model's classifiers. */
export interface Vocabulary {
  intents: string[];
  /** Null is the role of an unused entity. */
  roles: (string | null)[];
  /** Null is a concept that the library lacks. */
  concepts: (string | null)[];
}
