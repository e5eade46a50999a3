/** The largest integer that the number-theory functions accept. */
export const MAX_FACTORABLE_INTEGER = 2n ** 64n;

/** Miller-Rabin with the first twelve primes as bases is deterministic below 3.1E23. */
const WITNESS_BASES = [2n, 3n, 5n, 7n, 11n, 13n, 17n, 19n, 23n, 29n, 31n, 37n];

function calculateModularPower(base: bigint, exponent: bigint, modulus: bigint): bigint {
  let result = 1n;
  for (const bit of exponent.toString(2)) {
    result = (result * result) % modulus;
    if (bit === '1') result = (result * base) % modulus;
  }
  return result;
}

function isStrongProbablePrime(candidate: bigint, base: bigint): boolean {
  const minusOne = candidate - 1n;
  let oddPart = minusOne;
  let halvingCount = 0;
  while (oddPart % 2n === 0n) {
    oddPart /= 2n;
    halvingCount += 1;
  }

  let residue = calculateModularPower(base, oddPart, candidate);
  if (residue === 1n) return true;
  for (let round = 0; round < halvingCount; round += 1) {
    if (residue === minusOne) return true;
    residue = (residue * residue) % candidate;
  }
  return false;
}

/** Deterministic for every candidate up to and well beyond MAX_FACTORABLE_INTEGER. */
export function isPrime(candidate: bigint): boolean {
  if (candidate < 2n) return false;
  const smallFactor = WITNESS_BASES.find((prime) => candidate % prime === 0n);
  if (smallFactor !== undefined) return candidate === smallFactor;
  return WITNESS_BASES.every((base) => isStrongProbablePrime(candidate, base));
}

/** Returns the smallest prime greater than integer. */
export function findNextPrime(integer: bigint): bigint {
  let candidate = integer < 2n ? 2n : integer + 1n;
  while (!isPrime(candidate)) candidate += 1n;
  return candidate;
}

/** Returns the largest prime less than integer, or null when integer is at most 2. */
export function findPreviousPrime(integer: bigint): bigint | null {
  if (integer <= 2n) return null;
  let candidate = integer - 1n;
  while (!isPrime(candidate)) candidate -= 1n;
  return candidate;
}
