import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

const TRANSITION = { duration: 250, easing: Easing.out(Easing.cubic) };

/** Stretches values to length by repeating or dropping evenly spaced entries. */
function resampleValues(values: number[], length: number): number[] {
  return Array.from(
    { length },
    (_, index) => values[Math.floor((index * values.length) / length)] ?? 0,
  );
}

/** Returns a shared value that moves to values on the UI thread whenever their content changes. */
export function useInterpolatedValues(values: number[]): SharedValue<number[]> {
  // Skia throws on a path that contains NaN or Infinity.
  const finiteValues = values.map((value) => (Number.isFinite(value) ? value : 0));
  const interpolatedValues = useSharedValue(finiteValues);
  const serializedValues = JSON.stringify(finiteValues);

  useEffect(() => {
    const targetValues: number[] = JSON.parse(serializedValues);
    // withTiming animates arrays element by element, so both must have the same length.
    interpolatedValues.set(resampleValues(interpolatedValues.get(), targetValues.length));
    interpolatedValues.set(withTiming(targetValues, TRANSITION));
  }, [interpolatedValues, serializedValues]);

  return interpolatedValues;
}
