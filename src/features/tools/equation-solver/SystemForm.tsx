import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError, Icon, Stepper } from '../../../components/controls';
import { ListGroup, ListRow, SectionHeader } from '../../../components/structure';
import { useToolInputs } from '../../../state/tool-inputs/useToolInputs';
import { MAX_EQUATION_COUNT, MIN_EQUATION_COUNT } from '../../../tool-catalog/tools/equationSolver';
import { ChoiceRow } from '../fields/ChoiceRow';
import { useFormulaField } from '../fields/FormulaInput';
import type { FieldBinding } from '../fields/useToolField';
import { CoefficientGrid } from './CoefficientGrid';
import { EquationRow } from './EquationRow';
import { getEquationCount, getEquationName } from './evaluateSystem';
import type { SolverEvaluation } from './solverEvaluation';

const ENTRY_OPTIONS = [
  { value: 'coefficients', label: 'Coefficients' },
  { value: 'equations', label: 'Equations' },
] as const;
const TOOLBAR_SYMBOLS = ['x', 'y', 'z', '+', '−', '=', '÷', '(', ')'];
const PLACEHOLDERS = ['Try 2x + y = 7', 'Try x − y = 2', 'Try x + z = 4', 'Try z − w = 0'];

function SystemEquation({ index, ...binding }: FieldBinding & { index: number }): ReactNode {
  const field = useFormulaField(binding, TOOLBAR_SYMBOLS);
  return (
    <View>
      <EquationRow
        field={field}
        label={`Equation ${index + 1}`}
        placeholder={PLACEHOLDERS[index]}
        size={19}
      />
      {field.visibleError ? <FieldError message={field.visibleError} /> : null}
    </View>
  );
}

export function SystemForm({ evaluation }: { evaluation: SolverEvaluation }): ReactNode {
  const { inputs, updateInputs } = useToolInputs('equation-solver');
  const equationCount = getEquationCount(inputs);
  const checks = evaluation.result?.checks ?? [];

  function updateEquation(index: number, text: string): void {
    const length = Math.max(equationCount, inputs.equations.length);
    const equations = Array.from({ length }, (_, other) =>
      other === index ? text : (inputs.equations[other] ?? ''),
    );
    updateInputs({ equations });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title="Equations"
          value={
            <Stepper
              label="equations"
              value={equationCount}
              min={MIN_EQUATION_COUNT}
              max={MAX_EQUATION_COUNT}
              onChange={(count) => updateInputs({ equationCount: count })}
            />
          }
        />
        <ChoiceRow
          label="Enter as"
          options={ENTRY_OPTIONS}
          value={inputs.systemEntry}
          onChange={(systemEntry) => updateInputs({ systemEntry })}
        />
      </ListGroup>
      {inputs.systemEntry === 'coefficients' ? (
        <CoefficientGrid errors={evaluation.errors} />
      ) : (
        <ListGroup>
          {Array.from({ length: equationCount }, (_, index) => (
            <SystemEquation
              key={index}
              index={index}
              value={inputs.equations[index] ?? ''}
              onChangeText={(text) => updateEquation(index, text)}
              errorMessage={evaluation.errors?.[getEquationName(index)]}
            />
          ))}
        </ListGroup>
      )}
      {checks.length > 0 && (
        <View>
          <SectionHeader title="Check" />
          <ListGroup>
            {checks.map((check, index) => (
              <ListRow
                key={index}
                title={check}
                trailing={<Icon icon={Check} size={18} color="accent" />}
              />
            ))}
          </ListGroup>
        </View>
      )}
    </>
  );
}
