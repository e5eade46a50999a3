import {
  DEFAULT_FORMAT_OPTIONS,
  evaluateExpression,
  formatValue,
  parseNumberInput,
  toDecimalText,
  type DecimalSeparator,
  type Notation,
} from '../../src/engine';

/** A paste or format row of the tools case file. */
export type TextCase = { id: string } & (
  | {
      tool: 'paste';
      input: { text: string; decimalSeparator: DecimalSeparator };
      expected: { value: string };
    }
  | {
      tool: 'format';
      input: { expression: string; precision: number; notation: Notation };
      expected: { text: string };
    }
);

export function isTextCase(row: { tool: string }): boolean {
  return row.tool === 'paste' || row.tool === 'format';
}

/** Returns an object in the shape of the row's `expected`, or one with the error code. */
export function evaluateTextCase({ tool, input }: TextCase): Record<string, string> {
  if (tool === 'paste') {
    const result = parseNumberInput(input.text, input);
    return result.ok ? { value: toDecimalText(result.value) } : { error: result.error.code };
  }
  const result = evaluateExpression(input.expression, { angleUnit: 'rad' });
  if (!result.ok) return { error: result.error.code };
  return { text: formatValue(result.value, { ...DEFAULT_FORMAT_OPTIONS, ...input }).text };
}
