import type { ReactNode } from 'react';

import { TextField } from '../../../components/controls';
import { fitFontSize, getFontSize, measureText } from '../../../components/numbers/textMetrics';
import { sizes, useLayout } from '../../../theme';
import { type FieldBinding, useNumberField } from './useToolField';

const MIN_FONT_SIZE = 14;
/** The margins and a typical label. */
const LABEL_WIDTH = 180;

interface NumberFieldProps extends FieldBinding {
  label: string;
  /** A unit after the value. */
  suffix?: string;
  placeholder?: string;
  autoFocus?: boolean;
  onBlur?: () => void;
}

/** Estimates the input's width at a font scale of 1, so that long text shrinks before it scrolls. */
function useInputWidth(): number {
  const { width, isLandscape, fontScale } = useLayout();
  return (
    (Math.min(isLandscape ? width / 2 : width, sizes.maxContentWidth) - LABEL_WIDTH) / fontScale
  );
}

/** A row of a ListGroup that accepts a number, pasted text or an expression. */
export function NumberField({
  label,
  suffix,
  placeholder = '0',
  autoFocus,
  onBlur,
  ...binding
}: NumberFieldProps): ReactNode {
  const { inputProps, visibleError } = useNumberField(binding);
  const fontSize = fitFontSize(
    measureText(inputProps.value ?? '', 'value'),
    useInputWidth(),
    MIN_FONT_SIZE,
    getFontSize('value'),
  );
  return (
    <TextField
      {...inputProps}
      label={label}
      size={fontSize}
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
