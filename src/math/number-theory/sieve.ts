/** Returns the primes from 2 to limit in ascending order, by the sieve of Eratosthenes. */
export function listPrimes(limit: number): number[] {
  const isComposite = new Uint8Array(Math.max(0, limit + 1));
  const primes: number[] = [];
  for (let candidate = 2; candidate <= limit; candidate++) {
    if (isComposite[candidate]) continue;
    primes.push(candidate);
    for (let multiple = candidate * candidate; multiple <= limit; multiple += candidate) {
      isComposite[multiple] = 1;
    }
  }
  return primes;
}
