import { formatInt64 } from '../../../math/bitwise/int64';
import { formatBitwiseExpression, tokenizeBitwiseExpression } from '../../../math/bitwise/tokens';
import type { ToolInputs } from '../../../tool-catalog';
import type { ToolContext, ToolEvaluation } from '../form/toolEvaluation';
import { evaluateLiveTokens, trimIncompleteTail } from './editTokens';
import { BASE_LABELS, BASES, formatGroupedInt64, getInt64ErrorMessage } from './programmerText';

/** The prompt of an evaluation without a result is its error message. */
export function evaluateProgrammer(
  { base, expression }: ToolInputs<'programmer'>,
  { formatOptions }: ToolContext,
): ToolEvaluation<'programmer', { value: bigint }> {
  const caption = `Result in ${BASE_LABELS[base]}`;
  const tokenized = tokenizeBitwiseExpression(expression, base);
  if (!tokenized.ok)
    return { caption, result: null, prompt: getInt64ErrorMessage(tokenized, base) };
  const evaluated = evaluateLiveTokens(tokenized.tokens);
  if (!evaluated.ok)
    return { caption, result: null, prompt: getInt64ErrorMessage(evaluated, base) };

  const { value } = evaluated;
  const completeExpression = formatBitwiseExpression(trimIncompleteTail(tokenized.tokens), base);
  const text = formatInt64(value, base);
  const record = {
    summary: `${completeExpression} (${BASE_LABELS[base]})`,
    result: { format: 'text', text, value: String(value) } as const,
    outputs: { value: String(value) },
    rows: BASES.filter((other) => other !== base).map((other) => ({
      label: BASE_LABELS[other],
      value: formatGroupedInt64(value, other, formatOptions),
    })),
  };
  return { caption, result: { text, value, record: completeExpression === '' ? null : record } };
}
