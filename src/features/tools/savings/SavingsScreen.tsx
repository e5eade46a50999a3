import type { ReactNode } from 'react';

import { AreaChart } from '../../../components/charts/AreaChart';
import { SegmentedControl } from '../../../components/controls';
import { ListGroup } from '../../../components/structure';
import { formatMoney, Rational } from '../../../engine';
import { sampleSavings, type SavingsPlan } from '../../../math/finance';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { useLayout } from '../../../theme';
import { NumberField } from '../fields/NumberField';
import { OptionPickerRow } from '../fields/PickerRow';
import { useTool } from '../form/useTool';
import { DetailList } from '../layout/DetailList';
import { Footnote } from '../layout/Footnote';
import { ToolLayout } from '../layout/ToolLayout';
import { COMPOUNDING_OPTIONS, COMPOUNDING_WORDS } from './compoundingOptions';
import { evaluateSavings } from './evaluateSavings';

const MODE_OPTIONS = [
  { value: 'future-value', label: 'Future value' },
  { value: 'goal', label: 'Goal' },
  { value: 'growth-rate', label: 'Growth rate' },
] as const;

const CHART_INTERVAL_COUNT = 40;
const CHART_HEIGHT = 132;
const SMALL_SCREEN_CHART_HEIGHT = 72;
/** One row of statistics and the gap above it. */
const STATISTICS_HEIGHT = 52;

function SavingsChart({ plan, height }: { plan: SavingsPlan; height: number }): ReactNode {
  const options = useFormatOptions();
  const points = sampleSavings(plan, CHART_INTERVAL_COUNT);
  const [startText, halfwayText] = [0, CHART_INTERVAL_COUNT / 2].map((index) =>
    formatMoney(Rational.fromNumber(points[index].balance), options),
  );
  return (
    <AreaChart
      points={points.map(({ balance, contributions }) => ({
        primaryValue: contributions,
        secondaryValue: balance - contributions,
      }))}
      xMax={plan.years.toNumber()}
      formatTick={(year) => (year === 0 ? 'Now' : `${year} yr`)}
      summary={`Balance over time: ${startText} now, and ${halfwayText} halfway.`}
      style={{ height }}
    />
  );
}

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
          <NumberField label="Starting amount" placeholder="0" {...bindField('principal')} />
          {inputs.mode === 'future-value' && (
            <NumberField
              label={`${adjective} deposit`}
              placeholder="0"
              {...bindField('depositPerPeriod')}
            />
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
      {!isGrowthMode && (
        <Footnote
          text={`Interest is added, and deposits are made, at the end of each ${period}.`}
        />
      )}
      <DetailList title="How it’s solved" rows={evaluation.result?.steps} />
    </ToolLayout>
  );
}
