import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '../../../components/controls';
import { measureText } from '../../../components/numbers/textMetrics';
import { useContainerWidth } from '../../../components/numbers/useContainerWidth';
import { ListGroup } from '../../../components/structure';
import { StatisticRow } from '../../../components/tools/StatisticRow';
import { formatMoney } from '../../../engine';
import { fromCents } from '../../../math/finance';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { createThemedStyles, sizes, spacing, useLayout } from '../../../theme';
import type { YearSelection } from './LoanChart';

const COLUMN_TITLES = ['Principal', 'Interest', 'Balance'];
const YEAR_COLUMN_WIDTH = 34;
const MAX_FONT_SIZE = 14;
/** Below this size the amounts of a year are stacked instead. */
const MIN_FONT_SIZE = 11;

export const ScheduleTable = memo(function ScheduleTable({
  years,
  selectedIndex,
  onSelect,
}: YearSelection): ReactNode {
  const styles = useStyles();
  const options = useFormatOptions();
  const { isLargeText, fontScale } = useLayout();
  const [width, handleLayout] = useContainerWidth();
  const rows = years.map((year) =>
    [year.principalCents, year.interestCents, year.endBalanceCents].map((cents) =>
      formatMoney(fromCents(cents), options),
    ),
  );
  const longestAmount = rows
    .flat()
    .reduce((longest, amount) => (amount.length > longest.length ? amount : longest));
  const columnWidth =
    (width - 2 * spacing.lg - YEAR_COLUMN_WIDTH) / COLUMN_TITLES.length - spacing.xs;
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    Math.floor(columnWidth / fontScale / measureText(longestAmount, 'body')),
  );
  const isStacked = isLargeText || fontSize < MIN_FONT_SIZE;

  return (
    <ListGroup onLayout={handleLayout}>
      {!isStacked && (
        <View aria-hidden style={[styles.row, styles.headerRow]}>
          <Text
            variant="caption"
            weight={500}
            color="textSecondary"
            numberOfLines={1}
            style={styles.yearCell}
          >
            Year
          </Text>
          {COLUMN_TITLES.map((title) => (
            <Text
              key={title}
              variant="caption"
              weight={500}
              color="textSecondary"
              style={styles.amountCell}
            >
              {title}
            </Text>
          ))}
        </View>
      )}
      {rows.map((amounts, index) => {
        const isSelected = index === selectedIndex;
        const statistics = COLUMN_TITLES.map((label, columnIndex) => ({
          label,
          value: amounts[columnIndex],
        }));
        const textProps = {
          size: fontSize,
          weight: isSelected ? 600 : 400,
          color: isSelected ? 'accent' : 'textPrimary',
        } as const;
        return (
          <Pressable
            key={index}
            role="button"
            aria-label={[
              `Year ${index + 1}`,
              ...statistics.map(({ label, value }) => `${label} ${value}`),
            ].join(', ')}
            aria-selected={isSelected}
            onPress={() => onSelect(isSelected ? null : index)}
            style={({ pressed }) => [
              isStacked ? styles.stackedRow : styles.row,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            {isStacked ? (
              <>
                <Text weight={600}>Year {index + 1}</Text>
                <StatisticRow statistics={statistics} />
              </>
            ) : (
              <>
                <Text {...textProps} style={styles.yearCell}>
                  {index + 1}
                </Text>
                {amounts.map((amount, columnIndex) => (
                  <Text key={columnIndex} {...textProps} style={styles.amountCell}>
                    {amount}
                  </Text>
                ))}
              </>
            )}
          </Pressable>
        );
      })}
    </ListGroup>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  headerRow: { minHeight: 38 },
  stackedRow: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  selected: { backgroundColor: colors.accentSubtle },
  pressed: { backgroundColor: colors.surfaceControl },
  yearCell: { minWidth: YEAR_COLUMN_WIDTH },
  amountCell: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
