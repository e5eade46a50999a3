import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, SearchField, Text } from '../../../components/controls';
import { FittedText } from '../../../components/numbers/FittedText';
import { BottomSheet, EmptyState, ListGroup, SectionHeader } from '../../../components/structure';
import { getCategoryUnits, searchUnits, type Unit, type UnitCategory } from '../../../math/units';
import { createThemedStyles, sizes, spacing, useLayout } from '../../../theme';
import { CATEGORY_LABELS } from '../form/unitCategories';

const SHEET_HEIGHT_FRACTION = 0.74;
const COMPACT_SHEET_HEIGHT_FRACTION = 0.9;

interface UnitListProps {
  /** Listed while the search is empty. */
  listedCategories: readonly UnitCategory[];
  searchedCategories: readonly UnitCategory[];
  selectedUnit: Unit | null;
  onSelect: (unit: Unit) => void;
  /** When given, the list starts with a plain count. */
  onSelectCount?: () => void;
  /** The converted value beside each unit of one category. */
  preview?: { category: UnitCategory; title: string; formatValueIn: (unit: Unit) => string };
}

interface UnitPickerProps extends UnitListProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

export function UnitPicker({ title, isOpen, onClose, ...listProps }: UnitPickerProps): ReactNode {
  const { isCompact } = useLayout();
  const [query, setQuery] = useState('');
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setQuery('');
  }
  return (
    <BottomSheet
      title={title}
      isOpen={isOpen}
      onClose={onClose}
      heightFraction={isCompact ? COMPACT_SHEET_HEIGHT_FRACTION : SHEET_HEIGHT_FRACTION}
      header={<SearchField label="Search all units" value={query} onChangeText={setQuery} />}
    >
      <UnitList {...listProps} query={query.trim()} />
    </BottomSheet>
  );
}

function UnitList({
  query,
  listedCategories,
  searchedCategories,
  selectedUnit,
  onSelect,
  onSelectCount,
  preview,
}: UnitListProps & { query: string }): ReactNode {
  const units =
    query === ''
      ? listedCategories.flatMap(getCategoryUnits)
      : searchUnits(query).filter((unit) => searchedCategories.includes(unit.category));
  if (units.length === 0) {
    return (
      <EmptyState
        title="No matching unit"
        message="Try its full name or its symbol, such as “gallon” or “kg”."
      />
    );
  }

  const categories = [...new Set(units.map((unit) => unit.category))];
  return (
    <>
      {onSelectCount && query === '' && (
        <ListGroup>
          <UnitOption
            symbol="each"
            name="Count of items"
            isSelected={selectedUnit === null}
            onPress={onSelectCount}
          />
        </ListGroup>
      )}
      {categories.map((category) => {
        const categoryPreview = preview?.category === category ? preview : undefined;
        return (
          <View key={category}>
            <SectionHeader title={CATEGORY_LABELS[category]} detail={categoryPreview?.title} />
            <ListGroup role="radiogroup" aria-label={CATEGORY_LABELS[category]}>
              {units
                .filter((unit) => unit.category === category)
                .map((unit) => (
                  <UnitOption
                    key={unit.id}
                    symbol={unit.symbol}
                    name={unit.name}
                    previewText={categoryPreview?.formatValueIn(unit)}
                    isSelected={unit === selectedUnit}
                    onPress={() => onSelect(unit)}
                  />
                ))}
            </ListGroup>
          </View>
        );
      })}
    </>
  );
}

interface UnitOptionProps {
  symbol: string;
  name: string;
  previewText?: string;
  isSelected: boolean;
  onPress: () => void;
}

function UnitOption(props: UnitOptionProps): ReactNode {
  const { name, previewText, isSelected, onPress } = props;
  const styles = useStyles();
  const { isLargeText } = useLayout();
  return (
    <Pressable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      accessibilityHint={previewText}
      onPress={onPress}
      style={({ pressed }) => [
        styles.option,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      {isLargeText ? <StackedOptionContent {...props} /> : <InlineOptionContent {...props} />}
    </Pressable>
  );
}

function UnitName({ name, isSelected }: Pick<UnitOptionProps, 'name' | 'isSelected'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.name}>
      <Text
        weight={isSelected ? 600 : 400}
        color={isSelected ? 'accent' : 'textPrimary'}
        style={styles.shrinking}
      >
        {name}
      </Text>
      {isSelected && <Icon icon={Check} size={17} color="accent" />}
    </View>
  );
}

function InlineOptionContent({
  symbol,
  name,
  previewText,
  isSelected,
}: UnitOptionProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useLayout();
  const secondaryColor = isSelected ? 'accent' : 'textSecondary';
  return (
    <>
      <Text
        variant="label"
        size={13}
        weight={600}
        color={secondaryColor}
        style={{ width: SYMBOL_WIDTH * Math.max(1, fontScale) }}
      >
        {symbol}
      </Text>
      <View style={styles.texts}>
        <UnitName name={name} isSelected={isSelected} />
        {previewText ? (
          <Text size={15} color={secondaryColor} style={styles.preview}>
            {previewText}
          </Text>
        ) : null}
      </View>
    </>
  );
}

function StackedOptionContent({
  symbol,
  name,
  previewText,
  isSelected,
}: UnitOptionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stackedTexts}>
      <UnitName name={name} isSelected={isSelected} />
      <FittedText
        text={previewText ? `${previewText} ${symbol}` : symbol}
        variant="label"
        weight={400}
        color={isSelected ? 'accent' : 'textSecondary'}
      />
    </View>
  );
}

const SYMBOL_WIDTH = 52;

const useStyles = createThemedStyles((colors) => ({
  option: {
    minHeight: sizes.row - spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  selected: { backgroundColor: colors.accentSubtle },
  pressed: { backgroundColor: colors.surfaceControl },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  stackedTexts: { flex: 1 },
  name: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinking: { flexShrink: 1 },
  preview: { flexShrink: 1, marginLeft: 'auto', fontVariant: ['tabular-nums'] },
}));
