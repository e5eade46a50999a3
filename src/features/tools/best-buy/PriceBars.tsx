import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProportionBar } from '../../../components/charts/ProportionBar';
import { Text } from '../../../components/controls';
import { MAX_DISPLAY_SCALE, spacing } from '../../../theme';
import type { ComparedItem } from './evaluateBestBuy';

/** The header keeps its height, so it compares only the cheapest few. */
const MAX_BAR_COUNT = 3;

/** A caption line and the gap above it. */
const ROW_HEIGHT = 22;

export function getPriceBarsHeight(itemCount: number): number {
  return ROW_HEIGHT * Math.min(itemCount, MAX_BAR_COUNT);
}

export function PriceBars({ items }: { items: readonly ComparedItem[] }): ReactNode {
  const highestPrice = Math.max(...items.map((item) => item.unitPrice));
  const shownItems = [...items]
    .sort((first, second) => first.unitPrice - second.unitPrice)
    .slice(0, MAX_BAR_COUNT)
    .sort((first, second) => first.index - second.index);
  return (
    <View style={styles.bars}>
      {shownItems.map(({ index, name, unitPrice, unitPriceText, isCheapest }) => (
        <View key={index} style={styles.row}>
          <Text
            aria-hidden
            variant="caption"
            weight={isCheapest ? 600 : 400}
            color={isCheapest ? 'textPrimary' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_DISPLAY_SCALE}
            style={styles.name}
          >
            {name}
          </Text>
          <View style={styles.bar}>
            <ProportionBar
              primaryValue={isCheapest ? unitPrice : 0}
              secondaryValue={isCheapest ? 0 : unitPrice}
              total={highestPrice}
              summary={`${name}: ${unitPriceText}`}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: spacing.xs, marginTop: -spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { width: '24%' },
  bar: { flex: 1 },
});
