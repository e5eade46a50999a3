import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { StackedBarChart } from '../../../components/charts/StackedBarChart';
import { Text } from '../../../components/controls';
import { LegendLabel } from '../../../components/tools/LegendLabel';
import { formatInteger } from '../../../engine';
import { fromCents, type LoanYear } from '../../../math/finance';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { createThemedStyles, radius, spacing } from '../../../theme';

export interface YearSelection {
  years: readonly LoanYear[];
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

interface LoanChartProps extends YearSelection {
  /** False under the result, whose statistics are already the legend. */
  isCard: boolean;
}

export const LoanChart = memo(function LoanChart({
  years,
  selectedIndex,
  onSelect,
  isCard,
}: LoanChartProps): ReactNode {
  const styles = useStyles();
  const options = useFormatOptions();
  const selectedYear = selectedIndex === null ? undefined : years.at(selectedIndex);

  /** Whole amounts keep the tooltip on one line; the table has the cents. */
  function describeYear(index: number): string[] {
    const { principalCents, interestCents } = years[index];
    return [
      `Principal ${formatInteger(fromCents(principalCents).round(), options)}`,
      `Interest ${formatInteger(fromCents(interestCents).round(), options)}`,
    ];
  }

  const chart = (
    <StackedBarChart
      bars={years.map((year) => ({
        primaryValue: fromCents(year.principalCents).toNumber(),
        secondaryValue: fromCents(year.interestCents).toNumber(),
      }))}
      firstLabel="Year 1"
      selectedIndex={selectedIndex}
      onSelect={onSelect}
      describeBar={describeYear}
      summary={`Paid each year. First year: ${describeYear(0).join(', ')}. Last year: ${describeYear(years.length - 1).join(', ')}.`}
    />
  );
  if (!isCard) return <View style={styles.bare}>{chart}</View>;

  return (
    <View style={styles.card}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="label" weight={600} style={styles.title}>
          {selectedYear ? `Year ${selectedYear.year}` : 'Paid each year'}
        </Text>
        <View style={styles.legend}>
          <LegendLabel label="Principal" swatch="accent" />
          <LegendLabel label="Interest" swatch="chartMuted" />
        </View>
      </View>
      {chart}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  bare: { paddingHorizontal: spacing.xxl },
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.md + 2,
    paddingBottom: spacing.sm,
    borderRadius: radius.xl,
    backgroundColor: colors.surfaceRaised,
  },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  legend: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  title: { flexGrow: 1 },
}));
