export interface Credit {
  name: string;
  /** The license's name, after the authors where they must be credited. */
  summary: string;
  text: string;
}
