import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from '../../../components/controls';
import { ListGroup } from '../../../components/structure';
import { useSettings } from '../../../state/settings/useSettings';
import { useToolInputs } from '../../../state/tool-inputs/useToolInputs';
import { useActiveField } from '../fields/activeField';
import { ChoiceRow } from '../fields/ChoiceRow';
import { useFormulaField } from '../fields/FormulaInput';
import { SymbolRow } from '../fields/SymbolRow';
import { usesTrigonometry } from '../form/formulaText';
import { DetailList } from '../layout/DetailList';
import { EquationRow } from './EquationRow';
import { MAX_HEADER_LINE_COUNT, type SolverEvaluation } from './solverEvaluation';

const ROW_SYMBOLS = ['x', '^', '+', '−', '=', '(', ')'];
const TOOLBAR_SYMBOLS = ['x', '^', '=', '+', '−', '(', ')', '×', '÷', '√', 'π'];
const ANGLE_OPTIONS = [
  { value: 'deg', label: 'Degrees' },
  { value: 'rad', label: 'Radians' },
] as const;

export function SingleEquationForm({ evaluation }: { evaluation: SolverEvaluation }): ReactNode {
  const { inputs, updateInputs } = useToolInputs('equation-solver');
  const defaultAngleUnit = useSettings((settings) => settings.angleUnit);
  const isToolbarShown = useActiveField() !== null;
  const field = useFormulaField(
    {
      value: inputs.equation,
      onChangeText: (equation) => updateInputs({ equation }),
      errorMessage: evaluation.errors?.equation,
    },
    TOOLBAR_SYMBOLS,
  );
  const lines = evaluation.result?.lines ?? [];

  return (
    <>
      <View>
        <ListGroup>
          <EquationRow
            field={field}
            label="Equation"
            placeholder="Try x^2 − 5x + 6 = 0"
            size={24}
          />
          {usesTrigonometry(inputs.equation) && (
            <ChoiceRow
              label="Angles"
              options={ANGLE_OPTIONS}
              value={inputs.angleUnit ?? defaultAngleUnit}
              onChange={(angleUnit) => updateInputs({ angleUnit })}
            />
          )}
        </ListGroup>
        {field.visibleError ? <FieldError message={field.visibleError} /> : null}
      </View>
      {!isToolbarShown && <SymbolRow symbols={ROW_SYMBOLS} onPress={field.insertText} />}
      {lines.length > MAX_HEADER_LINE_COUNT && (
        <DetailList
          title="All solutions"
          rows={lines.map(({ name, text, isRounded }) => ({
            label: name,
            value: (isRounded ? '≈ ' : '') + text,
          }))}
        />
      )}
      <DetailList title="How it’s solved" rows={evaluation.result?.steps} />
    </>
  );
}
