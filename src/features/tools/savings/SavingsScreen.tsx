import type { ReactNode } from 'react';

import { SegmentedControl } from '../../../components/controls';
import { ListGroup } from '../../../components/structure';
import { useLayout } from '../../../theme';
import { NumberField } from '../fields/NumberField';
import { OptionPickerRow } from '../fields/PickerRow';
import { useTool } from '../form/useTool';
import { DetailList } from '../layout/DetailList';
import { Footnote } from '../layout/Footnote';
import { ToolLayout } from '../layout/ToolLayout';
import { COMPOUNDING_OPTIONS, COMPOUNDING_WORDS } from './compoundingOptions';
import { evaluateSavings } from './evaluateSavings';
import { EmptySavingsChart, SavingsChart } from './SavingsChart';

const MODE_OPTIONS = [
  { value: 'future-value', label: 'Future value' },
  { value: 'goal', label: 'Goal' },
  { value: 'growth-rate', label: 'Growth rate' },
] as const;

const CHART_HEIGHT = 120;
const SMALL_SCREEN_CHART_HEIGHT = 72;
/** One row of statistics and the gap above it. */
const STATISTICS_HEIGHT = 52;

export function SavingsScreen(): ReactNode {
  const { inputs, updateInputs, evaluation, bindField } = useTool('savings', evaluateSavings);
  const { isCompact, isLandscape, isLargeText } = useLayout();
  const { adjective, period } = COMPOUNDING_WORDS[inputs.compounding];
  const plan = evaluation.result?.plan;
  const isGrowthMode = inputs.mode === 'growth-rate';
  const chartHeight =
    (isCompact || isLargeText) && !isLandscape ? SMALL_SCREEN_CHART_HEIGHT : CHART_HEIGHT;

  return (
    <ToolLayout
      toolId="savings"
      evaluation={evaluation}
      chart={plan && <SavingsChart plan={plan} height={chartHeight} />}
      emptyChart={!isGrowthMode && <EmptySavingsChart height={chartHeight} />}
      detailHeight={isGrowthMode ? undefined : chartHeight + STATISTICS_HEIGHT}
    >
      <SegmentedControl
        label="Calculation"
        options={MODE_OPTIONS}
        value={inputs.mode}
        onChange={(mode) => updateInputs({ mode })}
      />
      {isGrowthMode ? (
        <ListGroup key="growth-rate">
          <NumberField label="Start value" {...bindField('startValue')} />
          <NumberField label="End value" {...bindField('endValue')} />
          <NumberField label="Time" suffix="years" {...bindField('years')} />
        </ListGroup>
      ) : (
        <ListGroup key="plan">
          {inputs.mode === 'goal' && <NumberField label="Goal" {...bindField('goal')} />}
          <NumberField label="Starting amount" {...bindField('principal')} />
          {inputs.mode === 'future-value' && (
            <NumberField label={`${adjective} deposit`} {...bindField('depositPerPeriod')} />
          )}
          <NumberField label="Annual rate" suffix="%" {...bindField('annualRatePercent')} />
          <NumberField label="Time" suffix="years" {...bindField('years')} />
          <OptionPickerRow
            label="Compounding"
            options={COMPOUNDING_OPTIONS}
            value={inputs.compounding}
            onChange={(compounding) => updateInputs({ compounding })}
          />
        </ListGroup>
      )}
      {!isGrowthMode && <Footnote text={`Deposits are made at the end of each ${period}.`} />}
      <DetailList title="How it’s solved" rows={evaluation.result?.steps} />
    </ToolLayout>
  );
}
