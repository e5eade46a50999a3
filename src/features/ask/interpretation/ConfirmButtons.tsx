import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { Button, ButtonRow } from '../../../components/controls';

interface ConfirmButtonsProps {
  onEdit: () => void;
  onConfirm: () => void;
  /** Replaces Confirm while a required value is missing. */
  onAddValue?: () => void;
}

export function ConfirmButtons({ onEdit, onConfirm, onAddValue }: ConfirmButtonsProps): ReactNode {
  return (
    <ButtonRow>
      <Button variant="secondary" label="Edit" icon={Pencil} onPress={onEdit} />
      {onAddValue ? (
        <Button label="Add the value" onPress={onAddValue} />
      ) : (
        <Button label="Confirm" icon={Check} onPress={onConfirm} />
      )}
    </ButtonRow>
  );
}
