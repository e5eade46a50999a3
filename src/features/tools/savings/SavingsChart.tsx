import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { AreaChart } from '../../../components/charts/AreaChart';
import { formatMoney, Rational } from '../../../engine';
import { sampleSavings, type SavingsPlan } from '../../../math/finance';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { useTheme } from '../../../theme';

const INTERVAL_COUNT = 40;

export function SavingsChart({ plan, height }: { plan: SavingsPlan; height: number }): ReactNode {
  const options = useFormatOptions();
  const points = sampleSavings(plan, INTERVAL_COUNT);
  const [startText, halfwayText] = [0, INTERVAL_COUNT / 2].map((index) =>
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

/** A grey outline of the chart, which fills its room until the form is complete. */
export function EmptySavingsChart({ height }: { height: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 100 100" preserveAspectRatio="none">
      <Path d="M0 100V94Q62 76 100 0V100z" fill={colors.surfaceBase} />
      <Path d="M0 100V94L100 52V100z" fill={colors.surfaceControl} />
    </Svg>
  );
}
