export interface Concept {
  id: string;
  title: string;
  /** Paragraphs are separated by a blank line. */
  text: string;
  example: {
    problem: string;
    /** Engine source, with angles in degrees. */
    expression: string;
    /** The value of `expression`, with a leading ≈ when it is rounded. */
    result: string;
  };
}
