import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactNode, useState } from 'react';

import { IconButton } from '../../../components/controls';
import { ListGroup } from '../../../components/structure';
import { getMinorUnit, getUnit, UNIT_CATEGORIES, type Unit } from '../../../math/units';
import { NumberField } from '../fields/NumberField';
import { PickerRow } from '../fields/PickerRow';
import { UnitPicker } from '../fields/UnitPicker';
import { useTool } from '../form/useTool';
import { DetailList } from '../layout/DetailList';
import { ToolLayout } from '../layout/ToolLayout';
import { CategoryChips } from './CategoryChips';
import {
  applyWrittenUnits,
  selectCategory,
  selectFromUnit,
  selectToUnit,
  swapUnits,
} from './converterInputs';
import { evaluateUnitConverter } from './evaluateUnitConverter';

const NOTE_HEIGHT = 18;

export function UnitConverterScreen(): ReactNode {
  const {
    inputs: enteredInputs,
    updateInputs,
    context,
    evaluation,
    bindField,
  } = useTool('unit-converter', evaluateUnitConverter);
  const [pickerSide, setPickerSide] = useState<'from' | 'to'>('to');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const inputs = applyWrittenUnits(enteredInputs, context.evaluationContext);
  const hasWrittenUnits = inputs !== enteredInputs;
  const fromUnit = getUnit(inputs.fromUnitId);
  const toUnit = getUnit(inputs.toUnitId);
  const minorUnit = getMinorUnit(fromUnit);
  const { result } = evaluation;
  const preview =
    result && pickerSide === 'to'
      ? {
          category: fromUnit.category,
          title: `${result.sourceText} equals`,
          formatValueIn: result.formatValueIn,
        }
      : undefined;

  function openPicker(side: 'from' | 'to'): void {
    setPickerSide(side);
    setIsPickerOpen(true);
  }

  function selectUnit(unit: Unit): void {
    updateInputs(pickerSide === 'from' ? selectFromUnit(inputs, unit) : selectToUnit(inputs, unit));
    setIsPickerOpen(false);
  }

  return (
    <ToolLayout
      toolId="unit-converter"
      evaluation={evaluation}
      detailHeight={NOTE_HEIGHT}
      accessory={
        <IconButton
          icon={ArrowUpDown}
          label="Swap units"
          color="accent"
          background="accentSubtle"
          iconSize={20}
          onPress={() => updateInputs(swapUnits(inputs))}
        />
      }
    >
      <CategoryChips
        selectedCategory={fromUnit.category}
        onSelect={(category) => updateInputs(selectCategory(inputs, category))}
      />
      <ListGroup>
        <NumberField
          label="Value"
          suffix={hasWrittenUnits ? undefined : fromUnit.symbol}
          {...bindField('value')}
          onBlur={() => hasWrittenUnits && updateInputs(inputs)}
        />
        {minorUnit && (
          <NumberField
            label={`Plus ${minorUnit.pluralName.toLowerCase()}`}
            suffix={minorUnit.symbol}
            {...bindField('minorValue')}
            value={inputs.minorValue}
          />
        )}
        <PickerRow
          label="From"
          valueText={fromUnit.name}
          detail={fromUnit.symbol}
          onPress={() => openPicker('from')}
        />
        <PickerRow
          label="To"
          valueText={toUnit.name}
          detail={toUnit.symbol}
          onPress={() => openPicker('to')}
        />
      </ListGroup>
      <DetailList title="Also equal to" rows={result?.relatedRows} />
      <UnitPicker
        title={pickerSide === 'from' ? 'Convert from' : 'Convert to'}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        listedCategories={[fromUnit.category]}
        searchedCategories={UNIT_CATEGORIES}
        selectedUnit={pickerSide === 'from' ? fromUnit : toUnit}
        onSelect={selectUnit}
        preview={preview}
      />
    </ToolLayout>
  );
}
