import type { ReactNode } from 'react';

import { SegmentedControl } from '../../../components/controls';
import { ListGroup } from '../../../components/structure';
import { ChoiceRow } from '../fields/ChoiceRow';
import { NumberField } from '../fields/NumberField';
import { useTool } from '../form/useTool';
import { DetailList } from '../layout/DetailList';
import { SPLIT_DETAIL_HEIGHT, SplitBar } from '../layout/SplitBar';
import { ToolLayout } from '../layout/ToolLayout';
import { evaluatePricing } from './evaluatePricing';

const MODE_OPTIONS = [
  { value: 'discount', label: 'Discount' },
  { value: 'tax', label: 'Tax' },
  { value: 'margin', label: 'Margin' },
] as const;

const DISCOUNT_TARGET_OPTIONS = [
  { value: 'final-price', label: 'Final price' },
  { value: 'original-price', label: 'Original price' },
] as const;

const TAX_TARGET_OPTIONS = [
  { value: 'gross-price', label: 'With tax' },
  { value: 'net-price', label: 'Before tax' },
] as const;

const MARGIN_TARGET_OPTIONS = [
  { value: 'margin', label: 'Price' },
  { value: 'price-for-margin', label: 'Margin %' },
  { value: 'price-for-markup', label: 'Markup %' },
] as const;

export function DiscountTaxMarginScreen(): ReactNode {
  const { inputs, updateInputs, evaluation, bindField } = useTool(
    'discount-tax-margin',
    evaluatePricing,
  );
  const { result } = evaluation;
  return (
    <ToolLayout
      toolId="discount-tax-margin"
      evaluation={evaluation}
      chart={result && <SplitBar result={result} />}
      detailHeight={SPLIT_DETAIL_HEIGHT}
    >
      <SegmentedControl
        label="Calculation"
        options={MODE_OPTIONS}
        value={inputs.mode}
        onChange={(mode) => updateInputs({ mode })}
      />
      {inputs.mode === 'discount' && (
        <ListGroup>
          <ChoiceRow
            label="Find"
            options={DISCOUNT_TARGET_OPTIONS}
            value={inputs.discountTarget}
            onChange={(discountTarget) => updateInputs({ discountTarget })}
          />
          <NumberField
            label={inputs.discountTarget === 'final-price' ? 'Original price' : 'Price paid'}
            {...bindField('price')}
          />
          <NumberField label="Discount" suffix="%" {...bindField('discountPercent')} />
          <NumberField label="Sales tax" suffix="%" {...bindField('taxPercent')} />
        </ListGroup>
      )}
      {inputs.mode === 'tax' && (
        <ListGroup>
          <ChoiceRow
            label="Find"
            options={TAX_TARGET_OPTIONS}
            value={inputs.taxTarget}
            onChange={(taxTarget) => updateInputs({ taxTarget })}
          />
          <NumberField
            label={inputs.taxTarget === 'gross-price' ? 'Price before tax' : 'Price with tax'}
            {...bindField('price')}
          />
          <NumberField label="Tax rate" suffix="%" {...bindField('taxPercent')} />
        </ListGroup>
      )}
      {inputs.mode === 'margin' && (
        <ListGroup>
          <ChoiceRow
            label="I know"
            options={MARGIN_TARGET_OPTIONS}
            value={inputs.marginTarget}
            onChange={(marginTarget) => updateInputs({ marginTarget })}
          />
          <NumberField label="Cost" {...bindField('cost')} />
          {inputs.marginTarget === 'margin' && (
            <NumberField label="Selling price" {...bindField('price')} />
          )}
          {inputs.marginTarget === 'price-for-margin' && (
            <NumberField label="Margin" suffix="%" {...bindField('marginPercent')} />
          )}
          {inputs.marginTarget === 'price-for-markup' && (
            <NumberField label="Markup" suffix="%" {...bindField('markupPercent')} />
          )}
        </ListGroup>
      )}
      <DetailList title="How it’s solved" rows={result?.steps} />
    </ToolLayout>
  );
}
