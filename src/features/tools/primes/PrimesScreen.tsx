import { type ReactNode, useCallback } from 'react';

import { TextField } from '../../../components/controls';
import { ListGroup } from '../../../components/structure';
import { useToolInputs } from '../../../state/tool-inputs/useToolInputs';
import { type FieldBinding, useNumberField } from '../fields/useToolField';
import { useComputation } from '../form/useComputation';
import { useToolContext } from '../form/useTool';
import { ToolLayout } from '../layout/ToolLayout';
import { DivisionChain } from './DivisionChain';
import { DivisorGrid } from './DivisorGrid';
import { evaluatePrimes, type PrimesEvaluation } from './evaluatePrimes';
import { Factorization } from './Factorization';

const PENDING_EVALUATION: PrimesEvaluation = {
  caption: 'Prime factors',
  result: null,
  prompt: 'Factoring…',
};

const MAX_INPUT_FONT_SIZE = 20;
const MIN_INPUT_FONT_SIZE = 13;
/** Longer text shrinks, so that all 20 digits of a 64-bit integer stay in view. */
const FULL_SIZE_CHARACTER_COUNT = 17;

function IntegerField(binding: FieldBinding): ReactNode {
  const { inputProps, visibleError } = useNumberField(binding);
  const scale = Math.min(1, FULL_SIZE_CHARACTER_COUNT / (inputProps.value?.length || 1));
  const size = Math.max(MIN_INPUT_FONT_SIZE, Math.floor(MAX_INPUT_FONT_SIZE * scale));
  return (
    <TextField
      {...inputProps}
      label="Whole number"
      placeholder="Try 360"
      size={size}
      errorMessage={visibleError}
    />
  );
}

export function PrimesScreen(): ReactNode {
  const { inputs, updateInputs } = useToolInputs('primes');
  const context = useToolContext();
  const evaluate = useCallback(() => evaluatePrimes(inputs, context), [inputs, context]);
  const evaluation = useComputation(evaluate) ?? PENDING_EVALUATION;
  const { result } = evaluation;

  return (
    <ToolLayout
      toolId="primes"
      evaluation={evaluation}
      renderResult={(isSaved) => result && <Factorization text={result.text} isFinal={isSaved} />}
    >
      <ListGroup>
        <IntegerField
          value={inputs.number}
          onChangeText={(number) => updateInputs({ number })}
          errorMessage={evaluation.errors?.number}
        />
      </ListGroup>
      {result && <DivisionChain details={result} />}
      {result && <DivisorGrid details={result} />}
    </ToolLayout>
  );
}
