import type { ReactNode } from 'react';

import { SegmentedControl, TextField } from '../../../components/controls';
import { Key } from '../../../components/keypad/Key';
import { KeyRow } from '../../../components/keypad/KeyRow';
import { ListGroup } from '../../../components/structure';
import type { FractionOperation } from '../../../math/fractions/fractionArithmetic';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { spacing, useLayout } from '../../../theme';
import { useFormulaField } from '../fields/FormulaInput';
import type { FieldBinding } from '../fields/useToolField';
import { useTool } from '../form/useTool';
import { DetailList } from '../layout/DetailList';
import { Footnote } from '../layout/Footnote';
import { ToolLayout } from '../layout/ToolLayout';
import { evaluateFractions, FRACTION_OPERATIONS } from './evaluateFractions';
import { FractionInputs } from './FractionInputs';
import { FractionResult } from './FractionResult';

const MODE_OPTIONS = [
  { value: 'calculate', label: 'Calculate' },
  { value: 'convert', label: 'Convert' },
] as const;
const OPERATIONS: FractionOperation[] = ['add', 'subtract', 'multiply', 'divide'];
const OPERATION_KEY_HEIGHT = 48;
const STATISTICS_HEIGHT = 40;
/** A stacked fraction is this much taller than one line. Other results leave the room free. */
const FRACTION_EXTRA_HEIGHT = 38;
const COMPACT_FRACTION_EXTRA_HEIGHT = 23;
const CONVERSION_SYMBOLS = ['/', '(', ')', '−', '%'];

function ConversionField(binding: FieldBinding): ReactNode {
  const { inputProps, visibleError } = useFormulaField(binding, CONVERSION_SYMBOLS);
  const { decimalSeparator } = useFormatOptions();
  return (
    <>
      <ListGroup>
        <TextField
          {...inputProps}
          label="Number"
          keyboardType="numbers-and-punctuation"
          errorMessage={visibleError}
        />
      </ListGroup>
      <Footnote
        text={`A decimal, a fraction, or a mixed number such as 1 1/2. Put repeating digits in parentheses, as in 0${decimalSeparator}1(6).`}
      />
    </>
  );
}

export function FractionsScreen(): ReactNode {
  const { inputs, updateInputs, evaluation, bindField } = useTool('fractions', evaluateFractions);
  const { result } = evaluation;
  const { isCompact } = useLayout();
  const fraction = result && !result.value.isInteger() ? result.value : null;
  const fractionExtraHeight = isCompact ? COMPACT_FRACTION_EXTRA_HEIGHT : FRACTION_EXTRA_HEIGHT;
  return (
    <ToolLayout
      toolId="fractions"
      evaluation={evaluation}
      renderResult={(isSaved) => fraction && <FractionResult value={fraction} isFinal={isSaved} />}
      detailHeight={STATISTICS_HEIGHT + (fraction ? 0 : fractionExtraHeight)}
    >
      <SegmentedControl
        label="Mode"
        options={MODE_OPTIONS}
        value={inputs.mode}
        onChange={(mode) => updateInputs({ mode })}
      />
      {inputs.mode === 'convert' ? (
        <ConversionField {...bindField('value')} />
      ) : (
        <>
          <FractionInputs bindField={bindField} sign={FRACTION_OPERATIONS[inputs.operation].sign} />
          <KeyRow gap={spacing.sm} height={OPERATION_KEY_HEIGHT}>
            {OPERATIONS.map((operation) => (
              <Key
                key={operation}
                label={FRACTION_OPERATIONS[operation].sign}
                accessibleName={FRACTION_OPERATIONS[operation].name}
                variant={operation === inputs.operation ? 'primary' : 'operator'}
                isSelected={operation === inputs.operation}
                isCompact
                onPress={() => updateInputs({ operation })}
              />
            ))}
          </KeyRow>
        </>
      )}
      <DetailList title="How it’s solved" rows={result?.steps} />
    </ToolLayout>
  );
}
