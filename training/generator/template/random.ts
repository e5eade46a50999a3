export interface Random {
  /** A float in [0, 1). */
  nextFloat(): number;
  /** An integer from min to max, both inclusive. */
  nextInteger(min: number, max: number): number;
  nextBoolean(probability: number): boolean;
  pick<T>(items: readonly T[]): T;
  shuffle<T>(items: readonly T[]): T[];
}

/** Creates a Mulberry32 generator: equal seeds give equal sequences. */
export function createSeededRandom(seed: number): Random {
  let state = seed >>> 0;
  return createRandom(() => {
    state = (state + 0x6d2b79f5) >>> 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  });
}

export function createRandom(nextFloat: () => number): Random {
  function nextInteger(min: number, max: number): number {
    return min + Math.floor(nextFloat() * (max - min + 1));
  }

  function shuffle<T>(items: readonly T[]): T[] {
    const shuffled = [...items];
    for (let index = shuffled.length - 1; index > 0; index--) {
      const otherIndex = nextInteger(0, index);
      [shuffled[index], shuffled[otherIndex]] = [shuffled[otherIndex], shuffled[index]];
    }
    return shuffled;
  }

  return {
    nextFloat,
    nextInteger,
    nextBoolean: (probability) => nextFloat() < probability,
    pick: (items) => items[nextInteger(0, items.length - 1)],
    shuffle,
  };
}
