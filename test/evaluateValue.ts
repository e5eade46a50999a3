import { evaluateExpression } from '../src/engine';

/** Returns the value of `source`, in degrees by default, and throws when it has none. */
export function evaluateValue(source, context = {}) {
  const result = evaluateExpression(source, { angleUnit: 'deg', ...context });
  if (!result.ok) throw new Error(`source "${source}" failed with ${result.error.code}`);
  return result.value;
}
