/** Caches the result for each word. The training generator looks up millions of repeated words. */
export function memoize<Result>(compute: (word: string) => Result): (word: string) => Result {
  const results = new Map<string, { result: Result }>();
  return (word) => {
    let entry = results.get(word);
    if (entry === undefined) {
      entry = { result: compute(word) };
      results.set(word, entry);
    }
    return entry.result;
  };
}
