import type { ReactNode } from 'react';

import type { FormatOptions, Value } from '../../engine';
import { formatValue } from '../../engine';
import { useFormatOptions } from '../../state/settings/useSettings';
import { Text, type TextProps } from '../controls';

/** Returns the value as Settings formats it, after ≈ when it is rounded. */
export function formatValueWithRelation(value: Value, options: FormatOptions): string {
  const { text, isRounded } = formatValue(value, options);
  return isRounded ? `≈\u00a0${text}` : text;
}

export function ValueText({ value, ...textProps }: TextProps & { value: Value }): ReactNode {
  const text = formatValueWithRelation(value, useFormatOptions());
  return (
    <Text variant="value" {...textProps}>
      {text}
    </Text>
  );
}
