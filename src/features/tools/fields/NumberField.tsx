import type { ReactNode } from 'react';

import { TextField } from '../../../components/controls';
import { type FieldBinding, useNumberField } from './useToolField';

interface NumberFieldProps extends FieldBinding {
  label: string;
  /** A unit after the value. */
  suffix?: string;
  placeholder?: string;
  autoFocus?: boolean;
  onBlur?: () => void;
}

/** A row of a ListGroup that accepts a number, pasted text or an expression. */
export function NumberField({
  label,
  suffix,
  placeholder,
  autoFocus,
  onBlur,
  ...binding
}: NumberFieldProps): ReactNode {
  const { inputProps, visibleError } = useNumberField(binding);
  return (
    <TextField
      {...inputProps}
      label={label}
      suffix={suffix}
      placeholder={placeholder}
      autoFocus={autoFocus}
      onBlur={(event) => {
        inputProps.onBlur?.(event);
        onBlur?.();
      }}
      errorMessage={visibleError}
    />
  );
}
