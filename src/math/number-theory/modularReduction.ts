/** Covers the product of two results for any modulus up to 2^65. */
const RECIPROCAL_BITS = 136n;

/**
 * Barrett reduction, which replaces Hermes' slow BigInt division with two multiplications. The
 * returned function gives a congruent value within 2 × modulus of 0, not the least residue.
 */
export function createReducer(modulus: bigint): (value: bigint) => bigint {
  const reciprocal = (1n << RECIPROCAL_BITS) / modulus;
  return (value) => value - ((value * reciprocal) >> RECIPROCAL_BITS) * modulus;
}
