import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { ListGroup, ListRow, showToast } from '../../../components/structure';
import { PRICEABLE_CATEGORIES } from '../../../math/best-buy/compareUnitPrices';
import { getUnit } from '../../../math/units';
import {
  MAX_BEST_BUY_ITEM_COUNT,
  MIN_BEST_BUY_ITEM_COUNT,
} from '../../../tool-catalog/tools/bestBuy';
import { UnitPicker } from '../fields/UnitPicker';
import { useTool } from '../form/useTool';
import { ToolLayout } from '../layout/ToolLayout';
import { evaluateBestBuy, getItemName, type ItemInputs } from './evaluateBestBuy';
import { ItemRow } from './ItemRow';
import { getPriceBarsHeight, PriceBars } from './PriceBars';

const NOTE_HEIGHT = 22;
const LISTED_CATEGORIES = ['mass', 'volume', 'length', 'area'] as const;

export function BestBuyScreen(): ReactNode {
  const { inputs, updateInputs, evaluation } = useTool('best-buy', evaluateBestBuy);
  const [pickerIndex, setPickerIndex] = useState(0);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { items } = inputs;
  const comparedItems = evaluation.result?.comparedItems;
  const pickerUnitId = items.at(pickerIndex)?.unitId;

  function updateItem(itemIndex: number, changes: Partial<ItemInputs>): void {
    updateInputs({
      items: items.map((item, index) => (index === itemIndex ? { ...item, ...changes } : item)),
    });
  }

  function addItem(): void {
    updateInputs({
      items: [
        ...items,
        { name: '', price: '', quantity: '', unitId: items[items.length - 1].unitId },
      ],
    });
  }

  function removeItem(itemIndex: number): void {
    updateInputs({ items: items.filter((_, index) => index !== itemIndex) });
    showToast({
      message: `${getItemName(items[itemIndex], itemIndex)} removed`,
      icon: Trash2,
      action: { label: 'Undo', onPress: () => updateInputs({ items }) },
    });
  }

  function openPicker(index: number): void {
    Keyboard.dismiss();
    setPickerIndex(index);
    setIsPickerOpen(true);
  }

  /** The first unit chosen applies to every item, since a count cannot be compared with it. */
  function selectUnit(unitId: string | null): void {
    const areAllCounts = items.every((item) => item.unitId === null);
    updateInputs({
      items: items.map((item, index) =>
        areAllCounts || index === pickerIndex ? { ...item, unitId } : item,
      ),
    });
    setIsPickerOpen(false);
  }

  return (
    <ToolLayout
      toolId="best-buy"
      evaluation={evaluation}
      chart={comparedItems && <PriceBars items={comparedItems} />}
      detailHeight={NOTE_HEIGHT + getPriceBarsHeight(items.length)}
    >
      {items.map((item, index) => (
        <ItemRow
          key={index}
          item={item}
          index={index}
          comparedItem={comparedItems?.find((comparedItem) => comparedItem.index === index)}
          errors={evaluation.errors}
          onChange={(changes) => updateItem(index, changes)}
          onPickUnit={() => openPicker(index)}
          onRemove={items.length > MIN_BEST_BUY_ITEM_COUNT ? () => removeItem(index) : undefined}
        />
      ))}
      <ListGroup>
        <ListRow
          icon={Plus}
          title="Add item"
          titleColor="accent"
          titleWeight={600}
          value={`${items.length} of ${MAX_BEST_BUY_ITEM_COUNT}`}
          accessibleName="Add item"
          isDisabled={items.length === MAX_BEST_BUY_ITEM_COUNT}
          onPress={addItem}
        />
      </ListGroup>
      <UnitPicker
        title="Unit"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        listedCategories={LISTED_CATEGORIES}
        searchedCategories={PRICEABLE_CATEGORIES}
        selectedUnit={pickerUnitId ? getUnit(pickerUnitId) : null}
        onSelect={(unit) => selectUnit(unit.id)}
        onSelectCount={() => selectUnit(null)}
      />
    </ToolLayout>
  );
}
