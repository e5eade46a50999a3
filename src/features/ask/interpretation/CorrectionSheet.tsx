import { type ReactNode, useState } from 'react';

import { correctQuantity } from '../../../assistant/answer/correctQuantity';
import { formatQuantity } from '../../../assistant/answer/formatQuantity';
import type { QuestionContext } from '../../../assistant/assistant';
import type { Candidate } from '../../../assistant/interpretation';
import { Button, TextField } from '../../../components/controls';
import { BottomSheet, ListGroup } from '../../../components/structure';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { getFailureMessage } from '../getFailureMessage';

interface CorrectionSheetProps {
  isOpen: boolean;
  title: string;
  candidate: Candidate;
  quantityIndex: number;
  questionContext: QuestionContext;
  onCorrect: (candidate: Candidate) => void;
  onClose: () => void;
}

/** Replaces one quantity of the interpretation, or supplies a missing one. */
export function CorrectionSheet(props: CorrectionSheetProps): ReactNode {
  return (
    <BottomSheet title={props.title} isOpen={props.isOpen} onClose={props.onClose}>
      <CorrectionForm key={props.quantityIndex} {...props} />
    </BottomSheet>
  );
}

function CorrectionForm(props: CorrectionSheetProps): ReactNode {
  const { candidate, quantityIndex, questionContext, onCorrect, onClose } = props;
  const formatOptions = useFormatOptions();
  const quantity = candidate.quantities[quantityIndex];
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(null);
  }

  function applyCorrection(): void {
    const correction = correctQuantity(candidate, quantityIndex, text, questionContext);
    if (!correction.ok) {
      setErrorMessage(getFailureMessage(correction));
      return;
    }
    onCorrect(correction.candidate);
    onClose();
  }

  return (
    <>
      <ListGroup>
        {/* A value can have a sign, a unit or a month name, so it needs the full keyboard. */}
        <TextField
          label={quantity.label}
          placeholder={
            quantity.status === 'missing' ? undefined : formatQuantity(quantity, formatOptions)
          }
          autoFocus
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          value={text}
          errorMessage={errorMessage}
          onChangeText={changeText}
          onSubmitEditing={applyCorrection}
        />
      </ListGroup>
      <Button label="Use this value" isDisabled={text.trim() === ''} onPress={applyCorrection} />
    </>
  );
}
