import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';

import { Histogram } from '../../../components/charts/Histogram';
import { Button } from '../../../components/controls';
import { SectionHeader } from '../../../components/structure';
import { useToolInputs } from '../../../state/tool-inputs/useToolInputs';
import { useLayout } from '../../../theme';
import { useToolContext } from '../form/useTool';
import { Footnote } from '../layout/Footnote';
import { ToolLayout } from '../layout/ToolLayout';
import { evaluateStatistics } from './evaluateStatistics';
import { SummaryGrid } from './SummaryGrid';
import { ValuesField } from './ValuesField';

const HISTOGRAM_HEIGHT = 132;
const SMALL_HISTOGRAM_HEIGHT = 84;
/** The row of statistics under the histogram, with the gap above it. */
const STATISTICS_HEIGHT = 52;

export function StatisticsScreen(): ReactNode {
  const { inputs, updateInputs } = useToolInputs('statistics');
  const context = useToolContext();
  const { isCompact, isLandscape } = useLayout();
  // Deferred, so that a keystroke in a long list is drawn before the list is recalculated.
  const deferredInputs = useDeferredValue(inputs);
  const evaluation = useMemo(
    () => evaluateStatistics(deferredInputs, context),
    [deferredInputs, context],
  );
  const { result } = evaluation;
  const chartHeight = isCompact && !isLandscape ? SMALL_HISTOGRAM_HEIGHT : HISTOGRAM_HEIGHT;
  const decimalSeparator = inputs.decimalSeparator ?? context.formatOptions.decimalSeparator;

  return (
    <ToolLayout
      toolId="statistics"
      evaluation={evaluation}
      chart={result && <Histogram {...result.histogram} style={{ height: chartHeight }} />}
      detailHeight={chartHeight + STATISTICS_HEIGHT}
    >
      <View>
        <SectionHeader
          title="Values"
          detail={`Separate with ${decimalSeparator === ',' ? 'semicolons' : 'commas'} or spaces`}
        />
        <ValuesField
          value={inputs.values}
          onChangeText={(values) =>
            updateInputs({ values, decimalSeparator: values === '' ? null : decimalSeparator })
          }
          errorMessage={evaluation.errors?.values}
        />
      </View>
      {evaluation.hasAmbiguousComma && (
        <Button
          label="Read commas as decimal marks"
          variant="secondary"
          onPress={() => updateInputs({ decimalSeparator: ',' })}
        />
      )}
      {result?.skippedNotice ? <Footnote text={result.skippedNotice} /> : null}
      {result && <SummaryGrid rows={result.summaryRows} />}
    </ToolLayout>
  );
}
