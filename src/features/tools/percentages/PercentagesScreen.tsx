import type { ReactNode } from 'react';

import { SegmentedControl } from '../../../components/controls';
import { ListGroup } from '../../../components/structure';
import { NumberField } from '../fields/NumberField';
import { useTool } from '../form/useTool';
import { DetailList } from '../layout/DetailList';
import { ToolLayout } from '../layout/ToolLayout';
import { evaluatePercentages } from './evaluatePercentages';

const MODE_OPTIONS = [
  { value: 'percent-of', label: '% of a number' },
  { value: 'what-percent', label: 'What %' },
  { value: 'change', label: '% change' },
] as const;

export function PercentagesScreen(): ReactNode {
  const { inputs, updateInputs, evaluation, bindField } = useTool(
    'percentages',
    evaluatePercentages,
  );
  return (
    <ToolLayout toolId="percentages" evaluation={evaluation}>
      <SegmentedControl
        label="Calculation"
        options={MODE_OPTIONS}
        value={inputs.mode}
        onChange={(mode) => updateInputs({ mode })}
      />
      {inputs.mode === 'percent-of' && (
        <ListGroup>
          <NumberField label="Percent" suffix="%" {...bindField('percent')} />
          <NumberField label="Of" {...bindField('whole')} />
        </ListGroup>
      )}
      {inputs.mode === 'what-percent' && (
        <ListGroup>
          <NumberField label="Part" {...bindField('part')} />
          <NumberField label="Total" {...bindField('whole')} />
        </ListGroup>
      )}
      {inputs.mode === 'change' && (
        <ListGroup>
          <NumberField label="Old value" {...bindField('oldValue')} />
          <NumberField label="New value" {...bindField('newValue')} />
        </ListGroup>
      )}
      <DetailList title="How it’s solved" rows={evaluation.result?.steps} />
    </ToolLayout>
  );
}
