import Check from 'lucide-react-native/icons/check';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import {
  Badge,
  FieldError,
  Icon,
  IconButton,
  PressedOverlay,
  Text,
  TextInput,
} from '../../../components/controls';
import { getUnit } from '../../../math/units';
import { createThemedStyles, radius, sizes, spacing, useLayout } from '../../../theme';
import { NumberCell } from '../fields/NumberCell';
import { NO_SYMBOLS, useNumberField, useToolField } from '../fields/useToolField';
import type { FieldErrors } from '../form/toolEvaluation';
import { type ComparedItem, getItemFieldName, type ItemInputs } from './evaluateBestBuy';

const MAX_NAME_LENGTH = 40;
const MAX_CAPTIONED_LENGTH = 6;
const OUTLINE_WIDTH = 2;

interface ItemRowProps {
  item: ItemInputs;
  index: number;
  comparedItem: ComparedItem | undefined;
  errors: FieldErrors | undefined;
  onChange: (changes: Partial<ItemInputs>) => void;
  onPickUnit: () => void;
  /** Absent while the form has the fewest items allowed. */
  onRemove?: () => void;
}

export function ItemRow({
  item,
  index,
  comparedItem,
  errors,
  onChange,
  onPickUnit,
  onRemove,
}: ItemRowProps): ReactNode {
  const styles = useStyles();
  const { isLargeText, isCompact, isLandscape } = useLayout();
  const isNarrow = isCompact && !isLandscape;
  const nameField = useToolField(
    { value: item.name, onChangeText: (name) => onChange({ name }) },
    NO_SYMBOLS,
  );
  const priceField = useNumberField({
    value: item.price,
    onChangeText: (price) => onChange({ price }),
    errorMessage: errors?.[getItemFieldName(index, 'price')],
  });
  const quantityField = useNumberField({
    value: item.quantity,
    onChangeText: (quantity) => onChange({ quantity }),
    errorMessage: errors?.[getItemFieldName(index, 'quantity')],
  });

  const label = `Item ${index + 1}`;
  const unit = item.unitId === null ? null : getUnit(item.unitId);
  const unitError = errors?.[getItemFieldName(index, 'unitId')];
  const errorMessage = priceField.visibleError ?? quantityField.visibleError ?? unitError;
  const isCheapest = comparedItem?.isCheapest ?? false;
  const cellProps = {
    fontSize: isNarrow ? 15 : undefined,
    style: !isLargeText && styles.numberCell,
  };

  /** A long value takes the caption's room. */
  function getCaption(caption: string, text: string): string | undefined {
    const maxLength = isNarrow ? MAX_CAPTIONED_LENGTH - 1 : MAX_CAPTIONED_LENGTH;
    return isLargeText || text.length <= maxLength ? caption : undefined;
  }

  const outcome = comparedItem && (
    <View style={[styles.outcome, isLargeText ? styles.stackedOutcome : styles.inlineOutcome]}>
      {isCheapest &&
        (isNarrow ? (
          <View accessible role="img" aria-label="Cheapest">
            <Icon icon={Check} size={17} color="accent" />
          </View>
        ) : (
          <Badge label="Cheapest" isAccented />
        ))}
      <Text
        variant="label"
        weight={isCheapest ? 600 : 500}
        color={isCheapest ? 'accent' : 'textSecondary'}
        style={styles.unitPrice}
      >
        {comparedItem.unitPriceText}
      </Text>
    </View>
  );

  return (
    <View style={[styles.card, isCheapest && styles.cheapestCard]}>
      <View style={[styles.titleRow, !onRemove && styles.titleRowWithoutButton]}>
        <TextInput
          {...nameField.inputProps}
          label={`${label} name`}
          placeholder={label}
          weight={600}
          autoCapitalize="sentences"
          maxLength={MAX_NAME_LENGTH}
          style={styles.name}
        />
        {!isLargeText && outcome}
        {onRemove && (
          <IconButton
            icon={X}
            label={`Remove item ${index + 1}`}
            color="textSecondary"
            iconSize={18}
            onPress={onRemove}
          />
        )}
      </View>
      {isLargeText && outcome}
      <View style={[styles.cells, !isLargeText && styles.inlineCells]}>
        <NumberCell
          {...cellProps}
          field={priceField}
          label={`${label} price`}
          caption={getCaption('Price', item.price)}
        />
        <NumberCell
          {...cellProps}
          field={quantityField}
          label={`${label} quantity`}
          caption={getCaption('Qty', item.quantity)}
        />
        <Pressable
          role="button"
          aria-label={`${label} unit, ${unit?.name ?? 'each'}`}
          onPress={onPickUnit}
          style={[styles.unitButton, unitError ? styles.invalidUnit : null]}
        >
          {({ pressed }) => (
            <>
              {pressed && <PressedOverlay borderRadius={radius.sm} />}
              <Text size={isNarrow ? 14 : 16} weight={500}>
                {unit?.symbol ?? 'each'}
              </Text>
              <Icon icon={ChevronsUpDown} size={15} color="textSecondary" />
            </>
          )}
        </Pressable>
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: radius.xl,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  cheapestCard: { borderColor: colors.accent },
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg - OUTLINE_WIDTH },
  titleRowWithoutButton: { paddingRight: spacing.lg - OUTLINE_WIDTH },
  name: { flex: 1, minHeight: sizes.touchTarget },
  outcome: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  inlineOutcome: { maxWidth: '62%', paddingLeft: spacing.sm },
  stackedOutcome: {
    flexWrap: 'wrap',
    paddingHorizontal: spacing.lg - OUTLINE_WIDTH,
    paddingBottom: spacing.sm,
  },
  unitPrice: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  cells: { gap: 6, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  inlineCells: { flexDirection: 'row' },
  numberCell: { flex: 1 },
  unitButton: {
    minWidth: 64,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radius.sm,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.surfaceBase,
    backgroundColor: colors.surfaceBase,
  },
  invalidUnit: { borderColor: colors.danger },
}));
