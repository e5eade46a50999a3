import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { formatExpression } from '../../engine';
import { useFormatOptions } from '../../state/settings/useSettings';
import { useTheme } from '../../theme';
import { Text, type TextProps } from '../controls';

/** The capture group makes split() return each operator at an odd index. */
const OPERATOR_PATTERN = /( (?:[+−×÷]|mod) |\^)/;

interface ExpressionTextProps extends Omit<TextProps, 'children'> {
  /** Engine source text. */
  source: string;
  hasAccentOperators?: boolean;
}

/** An expression with true signs, digit grouping and raised exponents. */
export function ExpressionText({
  source,
  hasAccentOperators = true,
  ...textProps
}: ExpressionTextProps): ReactNode {
  const { colors } = useTheme();
  const text = formatExpression(source, useFormatOptions());
  if (!hasAccentOperators) return <Text {...textProps}>{text}</Text>;
  return (
    <Text {...textProps}>
      {text.split(OPERATOR_PATTERN).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <NativeText key={index} style={{ color: colors.accent }}>
            {part}
          </NativeText>
        ),
      )}
    </Text>
  );
}
