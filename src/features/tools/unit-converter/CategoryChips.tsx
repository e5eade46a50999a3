import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from '../../../components/controls';
import { UNIT_CATEGORIES, type UnitCategory } from '../../../math/units';
import { spacing, useLayout } from '../../../theme';
import { CATEGORY_LABELS } from '../form/unitCategories';

/** How much of the row stays in view left of the selected chip. */
const LEADING_WIDTH = 120;

interface CategoryChipsProps {
  selectedCategory: UnitCategory;
  onSelect: (category: UnitCategory) => void;
}

/** A scrolling row that keeps the selected category in view. */
export function CategoryChips({ selectedCategory, onSelect }: CategoryChipsProps): ReactNode {
  const { screenMargin } = useLayout();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Partial<Record<UnitCategory, number>>>({});
  const selectedOffset = chipOffsets[selectedCategory] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - LEADING_WIDTH),
      animated: !isMotionReduced,
    });
  }, [selectedOffset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      aria-label="Category"
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, { marginHorizontal: -screenMargin }]}
      contentContainerStyle={[styles.chips, { paddingHorizontal: screenMargin }]}
    >
      {UNIT_CATEGORIES.map((category) => (
        <View
          key={category}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipOffsets((offsets) => ({ ...offsets, [category]: layout.x }))
          }
        >
          <Chip
            label={CATEGORY_LABELS[category]}
            isSelected={category === selectedCategory}
            onPress={() => onSelect(category)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -spacing.xs },
  chips: { gap: 6 },
});
