import { useMemo, useState } from 'react';

import { deserializeValue, parseNumberInput, toInputText, type Value } from '../../engine';
import { useEvaluationContext } from '../../state/editor/useEvaluationContext';
import { useFormatOptions } from '../../state/settings/useSettings';
import { useVariables } from '../../state/variables/useVariables';
import { getErrorMessage } from '../numbers/errorMessages';
import { validateVariableName } from './validateVariableName';

/** What the editor opens with. Without a name it creates a variable. */
export interface VariableDraft {
  name?: string;
  /** Stored text. */
  value?: string;
}

interface VariableForm {
  nameText: string;
  setNameText: (text: string) => void;
  valueText: string;
  setValueText: (text: string) => void;
  /** Null while empty or invalid. */
  name: string | null;
  value: Value | null;
  nameError: string | null;
  valueError: string | null;
  isDirty: boolean;
}

export function useVariableForm(draft: VariableDraft): VariableForm {
  const { decimalSeparator } = useFormatOptions();
  const context = useEvaluationContext();
  const variables = useVariables();
  const [initialValue] = useState(() => (draft.value ? deserializeValue(draft.value) : null));
  const initialValueText = initialValue ? toInputText(initialValue, decimalSeparator) : '';
  const [nameText, setNameText] = useState(draft.name ?? '');
  const [valueText, setValueText] = useState(initialValueText);

  const name = nameText.trim().toLowerCase();
  const takenNames = variables.map((other) => other.name).filter((other) => other !== draft.name);
  const nameError = name === '' ? null : validateVariableName(name, takenNames);

  const { value, valueError } = useMemo(() => {
    // Unchanged text keeps the stored value, which has more digits than the field shows.
    if (valueText === initialValueText) return { value: initialValue, valueError: null };
    const parsed = parseNumberInput(valueText, { decimalSeparator, context });
    return parsed.ok
      ? { value: parsed.value, valueError: null }
      : { value: null, valueError: getErrorMessage(parsed.error) };
  }, [valueText, initialValueText, initialValue, decimalSeparator, context]);

  return {
    nameText,
    setNameText,
    valueText,
    setValueText,
    name: name === '' || nameError ? null : name,
    value,
    nameError,
    valueError,
    isDirty: nameText !== (draft.name ?? '') || valueText !== initialValueText,
  };
}
