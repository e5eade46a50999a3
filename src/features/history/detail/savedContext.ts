import {
  deserializeValue,
  formatNumber,
  isStoredValue,
  tokenizeExpression,
  toValueToken,
  type EvaluationContext,
  type FormatOptions,
} from '../../../engine';

const TRIGONOMETRIC_FUNCTION_PATTERN = /^a?(sin|cos|tan|sec|csc|cot)$/;

export const ANGLE_UNIT_NAMES = { deg: 'Degrees', rad: 'Radians' } as const;

interface Reference {
  name: string;
  /** Stored text. */
  savedValue: string;
  span: { start: number; end: number };
}

/** Lists each use of Ans or a variable in `source` whose value `context` records. */
function findReferences(source: string, context: EvaluationContext): Reference[] {
  const savedVariables = new Map(Object.entries(context.variables ?? {}));
  return tokenizeExpression(source).flatMap(({ kind, text, span }) => {
    if (kind !== 'ans' && kind !== 'variable') return [];
    const name = kind === 'ans' ? 'Ans' : text;
    const savedValue = kind === 'ans' ? (context.ans ?? '0') : savedVariables.get(name);
    return savedValue !== undefined && isStoredValue(savedValue)
      ? [{ name, savedValue, span }]
      : [];
  });
}

export function isAngleUnitUsed(source: string): boolean {
  return tokenizeExpression(source).some(
    ({ kind, text }) => kind === 'function' && TRIGONOMETRIC_FUNCTION_PATTERN.test(text),
  );
}

/** Replaces Ans, and each variable that has changed since, by the value that it had. */
export function inlineSavedValues(
  source: string,
  savedContext: EvaluationContext,
  currentVariables: Readonly<Record<string, string>>,
): string {
  let inlinedSource = source;
  // Replacing from the end keeps the earlier spans valid.
  for (const { name, savedValue, span } of findReferences(source, savedContext).reverse()) {
    if (currentVariables[name] === savedValue) continue;
    inlinedSource =
      inlinedSource.slice(0, span.start) + toValueToken(savedValue) + inlinedSource.slice(span.end);
  }
  return inlinedSource;
}

/** Returns a row for each part of `context` that the result of `source` depended on. */
export function describeSavedContext(
  source: string,
  context: EvaluationContext,
  options: FormatOptions,
): { label: string; value: string }[] {
  const valuesByName = new Map(
    findReferences(source, context).map(({ name, savedValue }) => [name, savedValue]),
  );
  const rows = [...valuesByName].map(([label, savedValue]) => ({
    label,
    value: formatNumber(deserializeValue(savedValue), options),
  }));
  if (!isAngleUnitUsed(source)) return rows;
  return [...rows, { label: 'Angle unit', value: ANGLE_UNIT_NAMES[context.angleUnit] }];
}
