import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { useFormatOptions } from '../../state/settings/useSettings';
import { useTheme } from '../../theme';
import { Text, type TextProps } from '../controls';
import { getExpressionSegments } from './expressionSegments';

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
  const segments = getExpressionSegments(source, useFormatOptions());
  return (
    <Text {...textProps}>
      {segments.map(({ text, role, isSpaced, sourceEnd }) => {
        const spacedText = isSpaced ? ` ${text} ` : text;
        if (role !== 'operator' || !hasAccentOperators) return spacedText;
        return (
          <NativeText key={sourceEnd} style={{ color: colors.accent }}>
            {spacedText}
          </NativeText>
        );
      })}
    </Text>
  );
}
