/** An interval around a minimum: the objective at best is no greater than at low or high. */
export interface MinimumBracket {
  low: number;
  best: number;
  high: number;
  bestValue: number;
}

const GOLDEN_FRACTION = (3 - Math.sqrt(5)) / 2;

/** One step of golden-section search. A NaN objective counts as infinitely large. */
export function narrowBracket(
  objective: (x: number) => number,
  { low, best, high, bestValue }: MinimumBracket,
): MinimumBracket {
  const isProbeAbove = high - best > best - low;
  const probe = best + GOLDEN_FRACTION * ((isProbeAbove ? high : low) - best);
  const probeValue = objective(probe);
  if (probeValue < bestValue) {
    return isProbeAbove
      ? { low: best, best: probe, high, bestValue: probeValue }
      : { low, best: probe, high: best, bestValue: probeValue };
  }
  return isProbeAbove
    ? { low, best, high: probe, bestValue }
    : { low: probe, best, high, bestValue };
}
