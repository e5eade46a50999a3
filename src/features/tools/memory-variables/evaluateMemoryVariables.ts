import { formatValueWithRelation } from '../../../components/numbers/valueText';
import { deserializeValue, type FormatOptions, formatValue } from '../../../engine';
import type { ToolOutputs } from '../../../tool-catalog';
import type { ToolEvaluation } from '../form/toolEvaluation';

export function evaluateMemoryVariables(
  storedValues: ToolOutputs<'memory-variables'>,
  options: FormatOptions,
): ToolEvaluation<'memory-variables'> {
  const { memory, ans, variables } = storedValues;
  const formatStoredValue = (storedText: string): string =>
    formatValueWithRelation(deserializeValue(storedText), options);
  const { text, isRounded } = formatValue(deserializeValue(memory), options);
  const ansRow = {
    label: 'Last result (Ans)',
    value: ans === null ? 'None yet' : formatStoredValue(ans),
  };
  const variableRows = Object.entries(variables).map(([name, storedText]) => ({
    label: name,
    value: formatStoredValue(storedText),
  }));

  return {
    caption: 'In memory',
    result: {
      text,
      isRounded,
      statistics: [ansRow],
      record: {
        summary: ['Memory', ...Object.keys(variables)].join(', '),
        result: { format: 'number', value: memory },
        outputs: storedValues,
        rows: [ansRow, ...variableRows],
      },
    },
  };
}
